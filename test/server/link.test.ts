import {
  fromBase64,
  MAX_LINK_MESSAGE_BYTES,
  openConfig,
} from '@fobless/protocol';
import {nodeCrypto} from '../../server/crypto/nodeCrypto';
import {mintUnit} from '../support/testClient';
import {until} from '../support/until';
import {withServer} from './support/fixtures';
import {event, hello, point, snapshot} from './support/messages';
import {ScriptedUnit} from './support/ScriptedUnit';

const {server, pairedCar, onlineCar, metric} = withServer();

describe('logging in', () => {
  it('sends the configuration only to a unit that lacks it', async () => {
    const {unit, vehicleId} = await pairedCar();
    const behind = new ScriptedUnit(server.url);
    await behind.greet(unit, 0);
    const {sealedConfig} = await behind.next('welcome');
    expect(
      openConfig(nodeCrypto, unit, fromBase64(sealedConfig!)),
    ).toMatchObject({version: 1, ownershipId: vehicleId});

    const current = new ScriptedUnit(server.url);
    await current.greet(unit, 1);
    expect((await current.next('welcome')).sealedConfig).toBeNull();
  });

  it.each([
    ['a wrong secret', {secret: new Uint8Array(32)}],
    [
      'a higher epoch under a wrong secret',
      {secret: new Uint8Array(32), epoch: 2},
    ],
    ['an unknown serial', {serial: 'FB-NONE'}],
  ])('refuses %s, and keeps the true link', async (_, change) => {
    const {unit, link} = await onlineCar();
    const other = new ScriptedUnit(server.url);
    await other.greet({...unit, ...change});
    expect(await other.closed).toEqual({code: 1008, reason: 'refused'});
    await link.ping();
  });

  it("refuses the answer to another link's challenge", async () => {
    const unit = await mintUnit(server);
    const {challenge} = await new ScriptedUnit(server.url).next('challenge');
    const second = new ScriptedUnit(server.url);
    await second.next('challenge');
    second.send(hello(unit, challenge));
    expect((await second.closed).reason).toBe('refused');
  });

  it('takes no report before the hello', async () => {
    const {api, vehicleId} = await pairedCar();
    const link = new ScriptedUnit(server.url);
    await link.next('challenge');
    await expect(link.report(vehicleId, [event(1, 'tow')])).rejects.toThrow(
      'closed',
    );
    expect((await api.listEvents({vehicleId})).items).toEqual([]);
  });

  it('refuses the old epoch once the unit has been wiped', async () => {
    const {unit, link} = await onlineCar();
    await ScriptedUnit.logIn(server.url, {...unit, epoch: 2});
    expect((await link.closed).reason).toBe('replaced');
    await expect(ScriptedUnit.logIn(server.url, unit)).rejects.toThrow(
      'closed',
    );
  });

  it('keeps exactly one of several logins at once', async () => {
    const {api, unit, vehicleId} = await pairedCar();
    const links = [1, 2, 3, 4, 5].map(() => new ScriptedUnit(server.url));
    const open = new Set(links);
    links.forEach(link => link.closed.then(() => open.delete(link)));
    await Promise.all(links.map(link => link.greet(unit)));
    await until(() => open.size === 1);
    await [...open][0]!.next('welcome');
    expect((await api.readStatus({vehicleId})).online).toBe(true);
  });
});

describe('a link', () => {
  it('is sent each new configuration', async () => {
    const {api, link, unit, vehicleId} = await onlineCar();
    await api.saveSettings({vehicleId, speedLimitKmh: 60});
    const {sealedConfig} = await link.next('config');
    expect(
      openConfig(nodeCrypto, unit, fromBase64(sealedConfig)),
    ).toMatchObject({version: 2, speedLimitKmh: 60});
  });

  it.each<[string, string | Buffer, number]>([
    ['text that is not JSON', 'lock', 1007],
    [
      'a state out of range',
      JSON.stringify({type: 'state', state: snapshot(1, {batteryV: -1})}),
      1007,
    ],
    ['a binary message', Buffer.from('{"type":"ping","uptimeMs":1}'), 1007],
    [
      'a message past the size limit',
      ' '.repeat(MAX_LINK_MESSAGE_BYTES + 1),
      1009,
    ],
  ])('is closed by %s, and no other is', async (_, data, code) => {
    const [bad, good] = [await onlineCar(), await onlineCar()];
    bad.link.socket.send(data);
    expect((await bad.link.closed).code).toBe(code);
    expect(await good.report(event(1, 'lock_auto'))).toBe(1);
  });

  it('takes 100 reports in a message, and not 101', async () => {
    const {report} = await onlineCar();
    const points = Array.from({length: 101}, (_, n) => point(n + 2));
    expect(await report(...points.slice(0, 100))).toBe(101);
    await expect(report(...points)).rejects.toThrow('closed');
  });

  it('is closed when it floods', async () => {
    const {link} = await onlineCar();
    const ping = {type: 'ping', uptimeMs: 1};
    await until(() => {
      Array.from({length: 3000}, () => link.send(ping));
      return metric('units_dropped_total{reason="too_fast"}');
    });
    expect(await link.closed).toEqual({code: 1008, reason: 'too_fast'});
  });
});

describe('metrics', () => {
  it('take the token, and do not exist without one', async () => {
    await onlineCar();
    expect(await metric('units_online')).toBeGreaterThan(0);
    expect((await fetch(`${server.url}/metrics`)).status).toBe(401);
    const usual = await server.startAnother({METRICS_TOKEN: undefined});
    expect((await fetch(`${usual.url}/metrics`)).status).toBe(404);
  });
});
