import requireDatabase from '../../support/requireDatabase';
import {buildPreview} from './buildPreview';
import {findChromium} from './chromium';

/** Builds the preview once, for every test file to serve. */
export default async function globalSetup() {
  await requireDatabase();
  try {
    findChromium();
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
  process.env.PREVIEW_BUILD = buildPreview();
}
