import {Platform} from 'react-native';
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Storage} from '../../../src/services/Storage';

/** Holds the version of the items' names and contents. */
const PREFIX = 'fobless.v1.';
const INSTALL_MARKER = 'installed.v1';

async function storedServices(): Promise<string[]> {
  const services = await getAllGenericPasswordServices({skipUIAuth: true});
  return services.filter(service => service.startsWith(PREFIX));
}

/** Named keychain items that a locked phone can read, and that no backup carries to another. */
export class Secrets {
  private opening: Promise<void> | null = null;

  constructor(private readonly storage: Storage) {}

  async read(name: string): Promise<string | null> {
    await this.open();
    const item = await getGenericPassword({service: PREFIX + name});
    return item ? item.password : null;
  }

  /** iOS deletes the old item before it adds the new, so a kill here can lose both. */
  async write(name: string, value: string): Promise<void> {
    await this.open();
    const saved = await setGenericPassword('fobless', value, {
      service: PREFIX + name,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error('The keychain did not save the item.');
    }
  }

  async remove(name: string): Promise<void> {
    await this.open();
    await resetGenericPassword({service: PREFIX + name});
  }

  async names(): Promise<string[]> {
    await this.open();
    const services = await storedServices();
    return services.map(service => service.slice(PREFIX.length));
  }

  private open(): Promise<void> {
    this.opening ??= this.forgetEarlierInstall().catch(error => {
      this.opening = null;
      throw error;
    });
    return this.opening;
  }

  /**
   * The iOS keychain outlives an uninstall, and plain storage does not.
   * Storage that cannot be read rejects, which deletes nothing.
   */
  private async forgetEarlierInstall(): Promise<void> {
    if (Platform.OS !== 'ios' || (await this.storage.getItem(INSTALL_MARKER))) {
      return;
    }
    for (const service of await storedServices()) {
      await resetGenericPassword({service});
    }
    await this.storage.setItem(INSTALL_MARKER, 'yes');
  }
}
