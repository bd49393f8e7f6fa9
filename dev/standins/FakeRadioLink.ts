import {PACKET_BYTES} from '@fobless/protocol';
import type {HoldHandlers, RadioLink} from '../../src/services/Radio';
import type {Antenna} from '../car/Antenna';

export interface Air {
  carry(
    direction: 'toUnit' | 'toPhone',
    packet: Uint8Array,
    deliver: (packet: Uint8Array) => void,
  ): void;
  read(serial: string): number;
  onDrop(): void;
}

/** One connection of the fake radio. Like a real one, it never calls back from within a call. */
export class FakeRadioLink implements RadioLink {
  connected = true;
  private abandoned = false;
  private readonly unit;

  constructor(
    private readonly antenna: Antenna,
    private readonly air: Air,
    private readonly handlers: HoldHandlers,
  ) {
    this.unit = antenna.connect({
      onMessage: sent =>
        air.carry('toPhone', sent, packet =>
          this.later(() => this.connected && handlers.onPacket(packet)),
        ),
      onClose: () => this.reset(),
    });
    handlers.onConnect(this);
  }

  async write(packet: Uint8Array): Promise<void> {
    await this.whenConnected();
    if (packet.length > PACKET_BYTES) {
      throw new Error(`A packet holds at most ${PACKET_BYTES} bytes.`);
    }
    this.air.carry('toUnit', packet, carried => this.unit?.send(carried));
  }

  async readRssi(): Promise<number> {
    await this.whenConnected();
    return this.air.read(this.antenna.serial);
  }

  reset(): void {
    if (this.connected) {
      this.connected = false;
      this.unit?.close();
      this.air.onDrop();
      this.later(() => this.handlers.onDisconnect());
    }
  }

  /** Disconnects without telling the holder, who has let go. */
  abandon(): void {
    this.abandoned = true;
    this.reset();
  }

  private async whenConnected(): Promise<void> {
    if (!this.connected) {
      throw new Error('The unit is not connected.');
    }
  }

  private later(task: () => void): void {
    void Promise.resolve().then(() => this.abandoned || task());
  }
}
