import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import requireDatabase from '../../support/requireDatabase';
import {findChromium} from './chromium';

/** Builds the preview once, for every test file to serve. */
export default function globalSetup() {
  requireDatabase();
  try {
    findChromium();
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }

  const folder = mkdtempSync(path.join(tmpdir(), 'fobless-preview-'));
  process.on('exit', () => rmSync(folder, {recursive: true, force: true}));
  // In a process of its own, because Jest cannot load Vite, an ES module.
  const script = require.resolve('../../../dev/preview/build.ts');
  execFileSync(process.execPath, ['--import', 'tsx', script, folder], {
    stdio: 'inherit',
  });
  process.env.PREVIEW_BUILD = folder;
}
