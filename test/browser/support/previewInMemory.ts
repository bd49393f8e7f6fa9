import type {Browser} from 'playwright-core';
import {launchChromium} from './chromium';
import {Preview} from './Preview';
import {serveBuild} from './serveBuild';

const STORY_LIMIT_MS = 300_000;

/** Sets a test file up to open previews. A test fails if one of them met a problem. */
export function previewInMemory() {
  let browser: Browser;
  let site: Awaited<ReturnType<typeof serveBuild>>;
  const opened: Preview[] = [];

  jest.setTimeout(STORY_LIMIT_MS);

  beforeAll(async () => {
    site = await serveBuild(process.env.PREVIEW_BUILD ?? '');
    browser = await launchChromium();
  });

  afterEach(async () => {
    const previews = opened.splice(0);
    const problems = previews.flatMap(preview => preview.problems);
    await Promise.all(previews.map(({page}) => page.close()));
    expect(problems).toEqual([]);
  });

  afterAll(async () => {
    await browser?.close();
    await site?.close();
  });

  return {
    site: () => site,
    async open() {
      const preview = await Preview.open(browser, site.url);
      opened.push(preview);
      return preview;
    },
  };
}
