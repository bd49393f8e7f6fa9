import type {Storage} from '../../src/services/Storage';

export class StorageDouble implements Storage {
  readable = true;
  private readonly items = new Map<string, string>();

  async getItem(name: string) {
    return this.open().get(name) ?? null;
  }

  async setItem(name: string, value: string) {
    this.open().set(name, value);
  }

  async removeItem(name: string) {
    this.open().delete(name);
  }

  private open() {
    if (!this.readable) {
      throw new Error('unable to open database file');
    }
    return this.items;
  }
}
