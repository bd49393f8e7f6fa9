import type {Stop} from '@fobless/protocol';
import type {Links} from '../../src/services/Links';

/** Hands an address to the running app, or keeps it for the launch that it causes. */
export class FakeLinks implements Links {
  private readonly listeners = new Set<(url: string) => void>();
  private waiting: string | null = null;

  open(url: string): void {
    this.waiting = this.listeners.size === 0 ? url : null;
    this.listeners.forEach(listener => listener(url));
  }

  async initial(): Promise<string | null> {
    const url = this.waiting;
    this.waiting = null;
    return url;
  }

  onOpen = (listener: (url: string) => void): Stop => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
