import type {Bluetooth, Connection, ConnectionHandlers} from '@fobless/unit';
import {Observable} from '../standins/Observable';

type Accept = Parameters<Bluetooth['listen']>[0];

/** A command frame's first packet: index 0, version 1, type 4. */
const startsCommand = (packet: Uint8Array) =>
  packet[0] === 0 && packet[2] === 0x04;

/** The unit's Bluetooth radio, as phones find it. */
export class Antenna {
  /** Null while the unit has no power. */
  readonly accept = new Observable<Accept | null>(null);

  constructor(
    readonly serial: string,
    private readonly hearsCommands: Observable<boolean>,
  ) {}

  /** The phone's end of a new connection, or null when the unit is off. Packets cross at once. */
  connect(
    phone: ConnectionHandlers<Uint8Array>,
  ): Connection<Uint8Array> | null {
    const accept = this.accept.get();
    if (!accept) {
      return null;
    }
    let open = true;
    const endWith = (tell: () => void) => () => {
      if (open) {
        open = false;
        unsubscribe();
        tell();
      }
    };
    const dropPhone = endWith(() => phone.onClose());
    const unsubscribe = this.accept.subscribe(dropPhone);
    const unit = accept({
      send: packet => open && phone.onMessage(packet),
      close: dropPhone,
    });
    return {
      send: packet => {
        if (open && (this.hearsCommands.get() || !startsCommand(packet))) {
          unit.onMessage(packet);
        }
      },
      close: endWith(() => unit.onClose()),
    };
  }
}
