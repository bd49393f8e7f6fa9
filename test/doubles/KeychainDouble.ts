import type {System} from './system';

interface Options {
  service: string;
  accessible?: string;
  accessControl?: string;
  storage?: string;
}
type Item = Options & {username: string; password: string};

const refusal = (code: string) => Object.assign(new Error(code), {code});

/** The native half of react-native-keychain 11: RNKeychainManager.mm and KeychainModule.kt. */
export class KeychainDouble {
  readonly items = new Map<string, Item>();
  phone: 'unlocked' | 'locked' | 'never_unlocked' = 'unlocked';
  hasScreenLock = true;
  /** An error code, or null for an owner who passes the prompt. */
  promptAnswer: string | null = null;
  prompts = 0;
  /** The next write stops halfway, and never answers. */
  diesInNextWrite = false;
  /** Android asks no more for 5 s after a passed prompt. */
  recentlyPassed = false;

  constructor(private readonly system: System) {}

  async setGenericPasswordForOptions(
    options: Options,
    username: string,
    password: string,
  ) {
    const item = {...options, username, password};
    if (this.system === 'ios') {
      item.storage = 'keychain';
      this.items.delete(item.service);
      if (item.accessControl && !this.hasScreenLock) {
        throw refusal('E_PASSCODE_NOT_SET');
      }
      this.checkLock(item);
    } else {
      // Unless told, Android takes the strongest storage that the phone can give.
      const guarded = item.accessControl && this.hasScreenLock;
      item.storage ??= guarded ? 'KeystoreAESGCM' : 'KeystoreAESGCM_NoAuth';
      this.prompt(item);
    }
    if (this.diesInNextWrite) {
      this.diesInNextWrite = false;
      await new Promise(() => {});
    }
    this.items.set(item.service, item);
    return {service: item.service, storage: item.storage};
  }

  async getGenericPasswordForOptions({service}: Options) {
    const item = this.items.get(service);
    if (!item) {
      return false;
    }
    this.checkLock(item);
    this.prompt(item);
    return item;
  }

  async resetGenericPasswordForOptions({service}: Options) {
    this.items.delete(service);
    return true;
  }

  async getAllGenericPasswordServices(options?: {skipUIAuth?: boolean}) {
    const listed = [...this.items.values()].filter(
      item =>
        !(this.system === 'ios' && options?.skipUIAuth && item.accessControl),
    );
    listed.forEach(item => this.checkLock(item));
    return listed.map(item => item.service);
  }

  async isPasscodeAuthAvailable() {
    return this.hasScreenLock;
  }

  private checkLock({accessible = 'AccessibleAfterFirstUnlock'}: Item) {
    const open =
      this.phone === 'unlocked' ||
      (this.phone === 'locked' && accessible.includes('AfterFirstUnlock'));
    if (this.system === 'ios' && !open) {
      throw refusal('E_AUTH_INTERACTION_NOT_ALLOWED');
    }
  }

  private prompt(item: Item) {
    const asks =
      this.system === 'ios'
        ? item.accessControl
        : item.storage === 'KeystoreAESGCM' && !this.recentlyPassed;
    if (!asks) {
      return;
    }
    if (!this.hasScreenLock || this.phone !== 'unlocked') {
      throw refusal('E_INTERNAL_ERROR');
    }
    this.prompts += 1;
    if (this.promptAnswer) {
      throw refusal(this.promptAnswer);
    }
    this.recentlyPassed = true;
  }
}
