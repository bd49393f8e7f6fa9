import {readFile} from 'node:fs/promises';
import {XMLParser} from 'fast-xml-parser';
import {parse, unparse} from 'papaparse';
import {townDrive} from '../../dev/map/townDrive';
import {until} from '../support/until';
import {bluetoothIs, openSetting, walkUpAndOpen} from './support/journeys';
import type {Preview} from './support/Preview';
import {previewOnServer} from './support/previewOnServer';

const {openAsOwner} = previewOnServer();

const PARKED_AT = '48.00000, 11.00000';

/** 0.67 km due north in 34 s. Only its middle is over the default limit of 110 km/h. */
function sprint() {
  const rising = Array.from({length: 15}, (_, second) => second * 8.5);
  const speeds = [...rising, 126, 126, 126, 126, 126, ...rising.toReversed()];
  let metres = 0;
  return unparse(
    speeds.map((kmh, second) => {
      metres += (kmh + (speeds[second - 1] ?? 0)) / 2 / 3.6;
      return {
        t_ms: second * 1000,
        lat: 48 + metres / 111_195,
        lon: 11,
        speed_kmh: kmh,
        hdop: 0.9,
      };
    }),
  );
}

async function markerCentre(preview: Preview, name: string) {
  const {x, y, width, height} = await preview.get('img', name).boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** The colour that the screen shows at each share of the way from the start marker to the end marker. */
async function coloursAlongRoute(preview: Preview, shares: number[]) {
  const start = await markerCentre(preview, 'Start');
  const end = await markerCentre(preview, 'End');
  const spots = shares.map(share => [
    start.x + (end.x - start.x) * share,
    start.y + (end.y - start.y) * share,
  ]);
  const picture = (await preview.page.screenshot()).toString('base64');
  return preview.page.evaluate(
    async given => {
      const image = Object.assign(new Image(), {
        src: `data:image/png;base64,${given.picture}`,
      });
      await image.decode();
      const canvas = new OffscreenCanvas(image.width, image.height).getContext(
        '2d',
      );
      canvas.drawImage(image, 0, 0);
      return given.spots.map(([x, y]) => {
        const [red, , blue] = canvas.getImageData(x, y, 1, 1).data;
        return red > 2 * blue ? 'red' : blue > 3 * red ? 'blue' : 'neither';
      });
    },
    {picture, spots},
  );
}

async function scrubTo(preview: Preview, share: number) {
  const graph = preview.get('slider', 'Position in the trip');
  const {width} = await graph.boundingBox();
  await graph.click({position: {x: share * width, y: 20}});
}

async function sharedFile(preview: Preview, button: string, name: RegExp) {
  await preview.tap(button);
  const saved = preview.page.waitForEvent('download');
  await preview.panel.sent
    .getByRole('listitem')
    .filter({hasText: name})
    .getByRole('button')
    .click();
  return readFile(await (await saved).path(), 'utf8');
}

test('acceptance 11: a drive moves the marker, becomes a trip, and plays back with red over the limit', async () => {
  const preview = await openAsOwner();
  const {panel} = preview;
  const trip = preview.app.getByTestId('trip');
  const carY = async () => (await markerCentre(preview, 'Your car')).y;
  await panel.choose('Appearance', 'Light');
  await walkUpAndOpen(preview);
  await preview.tap('Trips', 'tab');
  await preview.sees('No trips recorded');

  // A drag ends following, so the marker then moves over a map that stands still.
  await preview.tap('Map', 'tab');
  const centred = await markerCentre(preview, 'Your car');
  const {mouse} = preview.page;
  await mouse.move(centred.x, centred.y);
  await mouse.down();
  await mouse.move(centred.x + 20, centred.y, {steps: 10});
  await mouse.up();
  await panel.load('Drive a CSV or GPX file', 'sprint.csv', sprint());
  await preview.sees(/^[1-9]\d+\skm\/h$/);
  await preview.sees('N');
  await until(async () => (await carY()) < centred.y - 40);

  await preview.tap('Trips', 'tab');
  await trip
    .filter({hasText: /0\.7\skm.*126\skm\/h/, hasNotText: 'In progress'})
    .click();

  // It plays by itself, from the start marker to the end marker.
  const isUnderWay = async () =>
    (await carY()) < (await markerCentre(preview, 'Start')).y - 30;
  await until(isUnderWay);
  await preview.tap('Pause');
  const end = await markerCentre(preview, 'End');
  expect(await carY()).toBeGreaterThan(end.y + 5);
  await preview.tap('Play');
  await preview.tap('5×', 'radio');
  await preview.get('button', 'Play').waitFor();
  expect(await carY()).toBeCloseTo(end.y, 0);

  const hasRedMiddle = async () =>
    (await coloursAlongRoute(preview, [0.12, 0.5, 0.88])).join() ===
    'blue,red,blue';
  await until(hasRedMiddle);
  await scrubTo(preview, 0.48);
  await preview.sees(/^Over 110\skm\/h$/);
  await scrubTo(preview, 0.15);
  await preview.sees(/^Limit 110\skm\/h$/);

  // A build with no map token draws the same route on a plain ground.
  await panel.set('Map token', false);
  await preview.tap('Trips', 'tab');
  await trip.click();
  await preview.sees('No map');
  await until(isUnderWay);
  await scrubTo(preview, 0.99);
  await until(hasRedMiddle);
});

test('trips are shared as CSV and GPX, and one in progress shows as such', async () => {
  const nickname = '=Van, <"R&D">';
  const preview = await openAsOwner({nickname});
  const trips = preview.app.getByTestId('trip');
  await walkUpAndOpen(preview);
  await preview.panel.choose('Drives play', 'At once');
  await preview.panel.press('Drive round town');
  await openSetting(preview, /^Account/);
  await preview.tap('Miles', 'radio');
  await preview.tap('Back');
  await preview.tap('Trips', 'tab');
  await trips
    .filter({hasText: /1\.4\smi.*77\smph/, hasNotText: 'In progress'})
    .waitFor();

  const csv = await sharedFile(preview, 'Share all trips as CSV', /\.csv/);
  expect(parse(csv, {header: true}).data).toMatchObject([
    {
      Vehicle: `'${nickname}`,
      'Distance (mi)': expect.stringMatching(/^1\.4/),
      'Top speed (mph)': '77',
    },
  ]);

  await trips.click();
  const gpx = await sharedFile(preview, 'Share this trip as GPX', /\.gpx/);
  const {trk} = new XMLParser({ignoreAttributes: false}).parse(gpx).gpx;
  const northmost = Math.max(
    ...trk.trkseg.trkpt.map(point => Number(point['@_lat'])),
  );
  expect(trk.name).toContain(nickname);
  expect(northmost).toBeCloseTo(
    Math.max(...townDrive().map(fix => fix.lat)),
    3,
  );

  await preview.tap('Back');
  await preview.panel.driveAt(50);
  await trips.filter({hasText: /In progress.*31\smph/}).waitFor();
});

test('Find Car gives the way to the car, and sounds the horn over either channel', async () => {
  const preview = await openAsOwner();
  const {panel} = preview;
  await preview.tap('Find car');
  await preview.sees('Too close for GPS to give a direction');

  await panel.set('Internet', false);
  await preview.sees('Reaches the car over Bluetooth');
  await preview.tap('Horn and lights');
  await panel.carIs('Horn × 1');

  await panel.walkTo(200);
  await preview.sees(/^200\sm$/);
  await preview.sees('North of you (0°)');
  await preview.sees(/^No connection\. /);
  expect(await preview.get('button', 'Horn and lights').isDisabled()).toBe(
    true,
  );

  await panel.set('Internet', true);
  await preview.sees('Reaches the car over the internet');
  await preview.tap('Horn and lights');
  await panel.carIs('Horn × 2');
});

test('the position is "last known" with no tiles, and a minute after the last fix of a car that is online', async () => {
  const preview = await openAsOwner();
  const {panel} = preview;
  const onMap = (text: string | RegExp) =>
    preview.app.getByTestId('map-sheet').filter({hasText: text}).waitFor();
  await panel.walkTo(200);
  await bluetoothIs(preview, 'Out of range');
  await preview.tap('Map', 'tab');
  await onMap('Live');

  await panel.set('Map tiles', false);
  await onMap('Last known');
  await onMap(PARKED_AT);
  expect(await preview.get('img', 'Your car').isVisible()).toBe(true);
  await panel.set('Map tiles', true);
  await onMap('Live');

  await panel.set('GPS', false);
  preview.page.setDefaultTimeout(120_000);
  await onMap(
    /Last known, 1\smin ago.*Car online.*Last GPS fix1\smin ago.*Last contactjust now/,
  );
});
