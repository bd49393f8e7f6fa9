import type {Flash} from '../Hardware';

const FORMAT_VERSION = 1;

/** A small record that outlasts a restart. Fields that an earlier release did not store take their defaults. */
export class Durable<T extends object> {
  private current: T;
  private written: string;

  constructor(
    private readonly flash: Flash,
    private readonly name: string,
    defaults: T,
  ) {
    this.current = {
      ...defaults,
      ...(JSON.parse(flash.read(name) ?? '{}') as Partial<T>),
    };
    this.written = JSON.stringify(this.current);
  }

  get value(): Readonly<T> {
    return this.current;
  }

  /** Writes only on a change, to spare the flash. */
  update(changes: Partial<T>): void {
    const next = {...this.current, ...changes};
    const text = JSON.stringify(next);
    if (text !== this.written) {
      this.flash.write(this.name, text);
      this.written = text;
    }
    this.current = next;
  }
}

/** Marks a blank flash with the format of its records, and refuses one that a later release wrote. */
export function checkFormat(flash: Flash): void {
  const format = new Durable(flash, 'format', {version: 0});
  if (format.value.version > FORMAT_VERSION) {
    throw new Error(
      `The flash holds format ${format.value.version}; this release reads up to ${FORMAT_VERSION}.`,
    );
  }
  format.update({version: FORMAT_VERSION});
}
