import {openConfig, unownedConfig, type UnitConfig} from '@fobless/protocol';
import type {Hardware} from '../Hardware';
import {Durable} from './Durable';

/** What the server has told this unit, by its link or through a phone. */
export class Configuration {
  onChange = (): void => {};
  private readonly record;

  constructor(
    private readonly hardware: Pick<Hardware, 'crypto' | 'flash' | 'identity'>,
  ) {
    this.record = new Durable(hardware.flash, 'config', unownedConfig(0));
  }

  get value(): UnitConfig {
    return this.record.value;
  }

  knowsKey(keyId: string): boolean {
    return this.value.keyIds.includes(keyId);
  }

  /** Takes a higher version sealed for this unit, and ignores anything else. */
  offer(sealed: Uint8Array): void {
    const offered = openConfig(
      this.hardware.crypto,
      this.hardware.identity,
      sealed,
    );
    if (offered && offered.version > this.value.version) {
      this.record.update(offered);
      this.onChange();
    }
  }
}
