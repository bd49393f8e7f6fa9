import type {Stop} from '@fobless/protocol';
import {State, type BleManager} from 'react-native-ble-plx';
import {Listeners} from '../Listeners';

/** Whether Bluetooth is switched on. */
export class Power {
  private known: boolean | null = null;
  private readonly listeners = new Listeners<(on: boolean) => void>();

  constructor(manager: BleManager) {
    manager.onStateChange(state => {
      const on = state === State.PoweredOn;
      // Every iOS launch begins with Unknown.
      if (state !== State.Unknown && on !== this.known) {
        this.known = on;
        this.listeners.tell(listener => listener(on));
      }
    }, true);
  }

  get on(): boolean {
    return this.known === true;
  }

  watch(listener: (on: boolean) => void): Stop {
    const stop = this.listeners.add(listener);
    if (this.known !== null) {
      listener(this.known);
    }
    return stop;
  }
}
