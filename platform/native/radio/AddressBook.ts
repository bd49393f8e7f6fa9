import type {Storage} from '../../../src/services/Storage';

const nameOf = (serial: string) => `unit-address.v1.${serial}`;

/**
 * Where each unit was last reached, so that it can be awaited with no scan.
 * A storage fault costs only that: the next advert gives the address again.
 */
export class AddressBook {
  private readonly saved = new Map<string, string | null>();

  constructor(private readonly storage: Storage) {}

  async find(serial: string): Promise<string | null> {
    const address =
      this.saved.get(serial) ??
      (await this.storage.getItem(nameOf(serial)).catch(() => null));
    this.saved.set(serial, address);
    return address;
  }

  note(serial: string, address: string): void {
    if (this.saved.get(serial) !== address) {
      this.saved.set(serial, address);
      this.storage
        .setItem(nameOf(serial), address)
        .catch(() => this.saved.delete(serial));
    }
  }
}
