import {KeychainDouble} from '../../../test/doubles/KeychainDouble';
import {launch, SYSTEMS} from '../../../test/doubles/system';

describe.each(SYSTEMS)('on %s', system => {
  let keychain: KeychainDouble;
  const confirm = () =>
    require('./ownerCheck').ownerCheck.confirm({title: 'Sure?', cancel: 'No'});

  beforeEach(() => {
    keychain = new KeychainDouble(system);
    launch(system, {RNKeychainManager: keychain});
  });

  it('prompts once each time, and leaves no item behind', async () => {
    expect(await confirm()).toBe('confirmed');
    keychain.recentlyPassed = false;
    expect(await confirm()).toBe('confirmed');
    expect(keychain.prompts).toBe(2);
    expect(keychain.items.size).toBe(0);
  });

  it.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_PASSCODE_NOT_SET', 'no_screen_lock'],
    ['E_BIOMETRIC_LOCKOUT', 'failed'],
    ['E_UNHEARD_OF', 'failed'],
  ])('takes %s as %s', async (code, result) => {
    keychain.promptAnswer = code;
    expect(await confirm()).toBe(result);
  });

  it('fails closed with no screen lock', async () => {
    keychain.hasScreenLock = false;
    expect(await confirm()).toBe('no_screen_lock');
  });

  it.each([false, {storage: 'KeystoreAESGCM_NoAuth'}])(
    'does not take the unprompted answer %j for approval',
    async answer => {
      keychain.getGenericPasswordForOptions = async () => answer as any;
      expect(await confirm()).toBe('failed');
    },
  );
});
