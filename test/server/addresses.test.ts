import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {LatLon} from '@fobless/protocol';
import {until} from '../support/until';
import {withServer} from './support/fixtures';
import {point, tripEnd, tripStart} from './support/messages';

const settings: Record<string, string> = {};
let answer: RequestListener;
const nominatim = createServer((request, response) =>
  answer(request, response),
);
beforeAll(async () => {
  await once(nominatim.listen(0, '127.0.0.1'), 'listening');
  const {port} = nominatim.address() as AddressInfo;
  settings.NOMINATIM_URL = `http://127.0.0.1:${port}/nominatim/`;
});
afterAll(() => nominatim.close().closeAllConnections());
const {server, onlineCar} = withServer(settings);

const MUNICH = {lat: 48.1374, lon: 11.5755};
const AUGSBURG = {lat: 48.3715, lon: 10.8985};

async function drive(from: LatLon, to: LatLon) {
  const {api, vehicleId, report} = await onlineCar();
  await report(tripStart(1), point(2, from), point(3, to), tripEnd(4));
  const list = async () => (await api.listTrips({vehicleId})).items;
  return {
    list,
    named: () =>
      until(async () => (await list()).find(trip => trip.endAddress)),
  };
}

it("names streets from the operator's Nominatim", async () => {
  answer = ({url}, response) => {
    const {pathname, searchParams} = new URL(url!, settings.NOMINATIM_URL);
    const road = `${pathname} ${searchParams.get('lat')}\u0000`;
    response.end(JSON.stringify({address: {road, town: "O'Town"}}));
  };
  expect(await (await drive(MUNICH, AUGSBURG)).named()).toMatchObject({
    startAddress: "/nominatim/reverse 48.137400, O'Town",
    endAddress: "/nominatim/reverse 48.371500, O'Town",
  });
});

it('saves and lists a trip while the geocoder hangs, and then names the nearest towns', async () => {
  answer = () => {};
  const {list, named} = await drive(MUNICH, AUGSBURG);
  expect(await list()).toMatchObject([{distanceKm: 0.111, endAddress: null}]);
  expect(await named()).toMatchObject({
    startAddress: 'Munich',
    endAddress: 'Augsburg',
  });
});

it('names no town for a place far from any', async () => {
  answer = (_, response) => response.end('{"error":"Unable to geocode"}');
  const {named} = await drive({lat: -45, lon: -130}, MUNICH);
  expect(await named()).toMatchObject({
    startAddress: null,
    endAddress: 'Munich',
  });
});

it('shortens a long street name between characters', async () => {
  const road = 'a'.repeat(99) + '𠮷𠮷';
  answer = (_, response) => response.end(JSON.stringify({address: {road}}));
  const {named} = await drive(MUNICH, AUGSBURG);
  expect((await named()).endAddress).toBe('a'.repeat(99) + '𠮷');
});

it('logs nothing of an answer that it cannot read, which may quote the position', async () => {
  const warned = jest.spyOn(server.context.log, 'warn');
  answer = (_, response) => response.end('at 48.137400');
  await (await drive(MUNICH, MUNICH)).named();
  const logged = warned.mock.calls.map(([{err}]: any) => err?.message).join();
  expect(logged).toContain('Nominatim');
  expect(logged).not.toContain('48.13');
});
