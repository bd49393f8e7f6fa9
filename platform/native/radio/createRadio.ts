import type {Clock} from '@fobless/protocol';
import {BleManager} from 'react-native-ble-plx';
import type {Radio} from '../../../src/services/Radio';
import type {Storage} from '../../../src/services/Storage';
import {AddressBook} from './AddressBook';
import {Hold, type RadioParts} from './Hold';
import {Power} from './Power';
import {Scanner} from './Scanner';

function createParts(clock: Clock, storage: Storage): RadioParts {
  // With both options, iOS keeps links and tries alive for an app that it has
  // evicted. Each hold picks its own up again by address.
  const manager = new BleManager({
    restoreStateIdentifier: 'app.fobless.key',
    restoreStateFunction: () => {},
  });
  const power = new Power(manager);
  const scanner = new Scanner(manager, power, clock);
  return {manager, clock, power, scanner, addresses: new AddressBook(storage)};
}

export function createRadio(clock: Clock, storage: Storage): Radio {
  let made: RadioParts | undefined;
  // Made at first use, because making a manager brings up iOS's permission prompt.
  const parts = () => (made ??= createParts(clock, storage));
  /** A hold waits for the serial's last one to let go, or it would inherit that drop. */
  const releases = new Map<string, Promise<unknown>>();

  return {
    onPower: listener => parts().power.watch(listener),

    scan: (onSighting, onError) =>
      parts().scanner.listen({
        eager: true,
        onError,
        onAdvert({serial, rssi}) {
          if (serial !== null && rssi < 0) {
            onSighting({serial, rssi});
          }
        },
      }),

    hold(serial, handlers) {
      const hold = new Hold(parts(), serial, handlers);
      void Promise.resolve(releases.get(serial)).then(() => hold.start());
      return () => {
        releases.set(serial, Promise.all([releases.get(serial), hold.stop()]));
      };
    },
  };
}
