import type {Stop} from '@fobless/protocol';
import type {Radio} from '../../src/services/Radio';
import type {FakePermissions} from './FakePermissions';

/** The radio as an app gets it: deaf without the Bluetooth permission. */
export function permittedRadio(
  radio: Radio,
  permissions: FakePermissions,
): Radio {
  function whilePermitted(start: () => Stop, onRefusal: () => void): Stop {
    let stop: Stop | null = null;
    const unfollow = permissions.status.bluetooth.follow(status => {
      stop?.();
      stop = status === 'granted' ? start() : null;
      if (!stop) {
        onRefusal();
      }
    });
    return () => {
      unfollow();
      stop?.();
    };
  }

  return {
    onPower: listener =>
      whilePermitted(
        () => radio.onPower(listener),
        () => {},
      ),
    scan: (onSighting, onError) =>
      whilePermitted(
        () => radio.scan(onSighting, onError),
        () => onError(new Error('The app may not use Bluetooth.')),
      ),
    hold(serial, handlers) {
      let connected = false;
      const onDisconnect = () => {
        if (connected) {
          connected = false;
          handlers.onDisconnect();
        }
      };
      return whilePermitted(
        () =>
          radio.hold(serial, {
            onSighting: () => handlers.onSighting(),
            onPacket: packet => handlers.onPacket(packet),
            onConnect(link) {
              connected = true;
              handlers.onConnect(link);
            },
            onDisconnect,
          }),
        onDisconnect,
      );
    },
  };
}
