import {setImmediate as settle} from 'node:timers/promises';
import type {KeyVault} from '../../../src/services/KeyVault';
import type {SessionVault} from '../../../src/services/SessionVault';
import {KeychainDouble} from '../../../test/doubles/KeychainDouble';
import {StorageDouble} from '../../../test/doubles/StorageDouble';
import {launch, SYSTEMS, type System} from '../../../test/doubles/system';

const key = {vehicleId: 'car', keyId: 'k1', secret: 'c2VjcmV0', counter: 100};

function phone(system: System) {
  const keychain = new KeychainDouble(system);
  const installed = new StorageDouble();
  function start(storage = installed) {
    launch(system, {RNKeychainManager: keychain});
    const secrets = new (require('./Secrets').Secrets)(storage);
    const keys: KeyVault = require('./createKeyVault').createKeyVault(secrets);
    const session: SessionVault =
      require('./createSessionVault').createSessionVault(secrets);
    return {keys, session};
  }
  return {keychain, storage: installed, start, ...start()};
}

describe.each(SYSTEMS)('on %s', system => {
  it('reads and counts on a locked phone, with no prompt', async () => {
    const {keychain, keys, session, start} = phone(system);
    await keys.save(key);
    await session.save('token');
    keychain.phone = 'locked';

    const woken = start();
    await woken.keys.saveCounter('car', 200);
    expect(await woken.keys.read('car')).toEqual({...key, counter: 200});
    expect(await woken.keys.list()).toEqual(['car']);
    expect(await woken.session.read()).toBe('token');
    expect(keychain.prompts).toBe(0);
  });

  it('keeps key and counter through kills in the middle of counter writes', async () => {
    const {keychain, keys, start} = phone(system);
    await keys.save(key);
    for (const counter of [100, 200, 300, 400]) {
      for (let kills = 0; kills < 2; kills += 1) {
        keychain.diesInNextWrite = true;
        void start().keys.saveCounter('car', counter + 100);
        await settle();
        expect(keychain.diesInNextWrite).toBe(false);
        expect(await start().keys.read('car')).toEqual({...key, counter});
      }
      await start().keys.saveCounter('car', counter + 100);
    }
  });

  it("does not give a new key the old key's counter", async () => {
    const {keys} = phone(system);
    await keys.save(key);
    await keys.saveCounter('car', 5000);
    await keys.save({...key, keyId: 'k2'});
    expect(await keys.read('car')).toEqual({...key, keyId: 'k2'});
  });

  it('leaves nothing after a removal, even with a counter write behind it', async () => {
    const {keychain, keys, session} = phone(system);
    await Promise.all([
      session.save('token'),
      session.remove(),
      keys.save(key),
      keys.saveCounter('car', 200),
      keys.remove('car'),
      keys.saveCounter('car', 300),
    ]);
    expect(await keys.read('car')).toBeNull();
    expect(keychain.items.size).toBe(0);
  });
});

describe('on iOS', () => {
  it('binds every item to this phone', async () => {
    const {keychain, keys, session} = phone('ios');
    await keys.save(key);
    await keys.saveCounter('car', 200);
    await session.save('token');
    expect([...keychain.items.values()].map(item => item.accessible)).toEqual(
      Array(3).fill(expect.stringMatching(/ThisDeviceOnly$/)),
    );
  });

  it('rejects before the first unlock, and has lost nothing after it', async () => {
    const {keychain, storage, keys, start} = phone('ios');
    await keys.save(key);
    keychain.phone = 'never_unlocked';
    storage.readable = false;
    const woken = start();
    await expect(woken.keys.read('car')).rejects.toThrow('database');
    storage.readable = true;
    await expect(woken.keys.read('car')).rejects.toThrow('NOT_ALLOWED');
    await expect(woken.keys.list()).rejects.toThrow('NOT_ALLOWED');

    keychain.phone = 'locked';
    expect(await woken.keys.read('car')).toEqual(key);
  });

  it("forgets an earlier install's secrets, once", async () => {
    const {keys, session, start} = phone('ios');
    await keys.save(key);
    await session.save('old');

    const emptied = new StorageDouble();
    const reinstalled = start(emptied);
    expect(await reinstalled.session.read()).toBeNull();
    expect(await reinstalled.keys.list()).toEqual([]);
    await reinstalled.session.save('new');
    expect(await start(emptied).session.read()).toBe('new');
  });
});
