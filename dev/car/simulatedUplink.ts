import {parseServerMessage} from '@fobless/protocol';
import type {Modem} from '@fobless/unit';
import type {Observable} from '../standins/Observable';
import type {PowerSupply} from './PowerSupply';

export type Uplink = Modem['connect'];

interface Conditions {
  mobileSignal: Observable<boolean>;
  hearsCommands: Observable<boolean>;
}

/** Puts a way to the server behind the car's mobile signal and the unit's power. */
export const simulatedUplink =
  (
    uplink: Uplink | undefined,
    {mobileSignal, hearsCommands}: Conditions,
    power: PowerSupply,
  ): Uplink =>
  handlers => {
    let open = true;
    let connection: ReturnType<Uplink> | undefined;
    const close = () => {
      open = false;
      unplug();
      unsubscribe();
      connection?.close();
    };
    const drop = () => {
      if (open) {
        close();
        handlers.onClose();
      }
    };
    // With no signal a modem keeps searching, and gets through as soon as there is some.
    const dial = () => {
      connection = uplink?.({
        onMessage: text => {
          if (
            open &&
            (hearsCommands.get() ||
              parseServerMessage(text)?.type !== 'command')
          ) {
            handlers.onMessage(text);
          }
        },
        onClose: drop,
      });
    };
    const unplug = power.plug(close);
    const unsubscribe = mobileSignal.subscribe(signal =>
      signal ? dial() : drop(),
    );
    if (mobileSignal.get()) {
      dial();
    }
    return {send: text => open && connection?.send(text), close};
  };
