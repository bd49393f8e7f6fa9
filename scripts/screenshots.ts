// Makes the README's screenshots from a production build of the preview.
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {buildPreview} from '../test/browser/support/buildPreview';
import {launchChromium} from '../test/browser/support/chromium';
import {becomeOwner, openSetting} from '../test/browser/support/journeys';
import {Preview} from '../test/browser/support/Preview';
import {serveBuild} from '../test/browser/support/serveBuild';

const FOLDER = path.join(__dirname, '../docs/screenshots');
/** Sharp at the size that a README shows, and small as a file. */
const PIXEL_RATIO = 1.2;
/** Time for a map to draw . */
const SETTLE_MS = 2000;
/** Square corners, and a hairline that sets a white screen off from a white page. */
const FRAME = `
  .screen { border-radius: 0 !important }
  .screen::after { content: ''; position: absolute; inset: 0; border: 1px solid #8793a666; pointer-events: none }`;

type Shoot = (name: string) => Promise<void>;

async function cameraOn({page, app, phone}: Preview): Promise<Shoot> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setDeviceMetricsOverride', {
    ...page.viewportSize()!,
    deviceScaleFactor: PIXEL_RATIO,
    mobile: false,
  });
  await page.addStyleTag({content: FRAME});
  await mkdir(FOLDER, {recursive: true});

  return async name => {
    const toastOrBanner = app.getByRole('status').or(app.getByRole('alert'));
    await toastOrBanner.first().waitFor({state: 'hidden'});
    await page.evaluate(() => scrollTo(0, 0));
    await page.waitForTimeout(SETTLE_MS);
    const box = (await phone.boundingBox())!;
    const {data} = await devTools.send('Page.captureScreenshot', {
      clip: {...box, scale: 1},
    });
    await writeFile(path.join(FOLDER, `${name}.png`), data, 'base64');
  };
}

/** With the bare mouse: a locator's click may scroll the sheet out of its place. */
async function seekMiddle(preview: Preview) {
  const scrubber = preview.get('slider', 'Position in the trip');
  await scrubber.waitFor();
  await preview.page.waitForTimeout(SETTLE_MS);
  const {x, y, width, height} = (await scrubber.boundingBox())!;
  await preview.page.mouse.click(x + width / 2, y + height / 2);
  await preview.sees(/^Over \d/);
}

async function chooseAppearance(preview: Preview, name: 'Light' | 'Dark') {
  await openSetting(preview, /^Account/);
  await preview.tap(name, 'radio');
  await preview.tap('Back');
}

async function tour(preview: Preview, shoot: Shoot) {
  const {app, panel} = preview;
  await becomeOwner(preview);
  await preview.tap('Dismiss');
  await panel.press('Add sample history');
  await panel.choose('Drives play', 'At once');
  await panel.press('Drive round town');

  await preview.tap('Trips', 'tab');
  await app
    .getByTestId('trip')
    .filter({hasText: /Distance3\smin/})
    .first()
    .click();
  await seekMiddle(preview);
  await shoot('playback');
  await preview.tap('Back');

  await preview.tap('Home', 'tab');
  await preview.tap('Arm');
  await preview.sees('Alarm armed');
  await shoot('home');

  await panel.set('Tilted', true);
  await preview.tap('Dismiss');
  await panel.set('Tilted', false);
  await preview.tap(/^Alerts/, 'tab');
  await preview.sees('Possible tow');
  await shoot('alerts');

  await chooseAppearance(preview, 'Dark');
  await preview.tap('Home', 'tab');
  await preview.tap('Unlock');
  await preview.sees('Car unlocked');
  await shoot('home-dark');

  await chooseAppearance(preview, 'Light');
  await preview.tap('Map', 'tab');
  await panel.choose('Drives play', 'Live');
  await panel.press('Drive round town');
  await panel.walkTo(100);
  await preview.sees(/^[4-9]\d\skm\/h$/);
  await shoot('map');
}

async function main() {
  const site = await serveBuild(buildPreview());
  const browser = await launchChromium();
  try {
    const preview = await Preview.open(browser, site.url);
    // An afternoon, whenever this runs.
    await preview.page.clock.setSystemTime(new Date().setUTCHours(17, 40));
    await preview.page.emulateMedia({
      reducedMotion: 'reduce',
      colorScheme: 'light',
    });
    await preview.page.reload();
    await tour(preview, await cameraOn(preview));
  } finally {
    await browser.close();
    await site.close();
  }
}

void main();
