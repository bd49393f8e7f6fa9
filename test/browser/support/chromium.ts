import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium, type Browser} from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export function findChromium(): string {
  const {CHROMIUM, PATH = ''} = process.env;
  const found = (CHROMIUM ? [CHROMIUM] : NAMES)
    .flatMap(name =>
      PATH.split(path.delimiter).map(folder => path.resolve(folder, name)),
    )
    .find(existsSync);
  if (!found) {
    throw new Error(
      'Chromium was not found. Put it on PATH, or set CHROMIUM to the path of Chromium or Chrome.',
    );
  }
  return found;
}

export const launchChromium = (): Promise<Browser> =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--no-first-run',
    ],
  });
