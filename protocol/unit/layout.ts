import {fromHex, toHex} from '../bytes';

/** A fixed-width, big-endian field. Reading throws a RangeError on a value it does not allow. */
export interface Field<T> {
  size: number;
  write(view: DataView, offset: number, value: T): void;
  read(view: DataView, offset: number): T;
}

export type ValueOf<F> = F extends Field<infer T> ? T : never;

const integer = (
  size: number,
  kind: 'Uint8' | 'Uint16' | 'Uint32' | 'Int32',
): Field<number> => ({
  size,
  write: (view, offset, value) => view[`set${kind}`](offset, value),
  read: (view, offset) => view[`get${kind}`](offset),
});

export const u8 = integer(1, 'Uint8');
export const u16 = integer(2, 'Uint16');
export const u32 = integer(4, 'Uint32');
export const i32 = integer(4, 'Int32');

export const bytes = (size: number): Field<Uint8Array> => {
  const window = (view: DataView, offset: number) =>
    new Uint8Array(view.buffer, view.byteOffset + offset, size);
  return {
    size,
    write: (view, offset, value) => window(view, offset).set(value),
    read: (view, offset) => window(view, offset).slice(),
  };
};

export const mapped = <Wire, T>(
  field: Field<Wire>,
  toWire: (value: T) => Wire,
  fromWire: (wire: Wire) => T,
): Field<T> => ({
  size: field.size,
  write: (view, offset, value) => field.write(view, offset, toWire(value)),
  read: (view, offset) => fromWire(field.read(view, offset)),
});

export const hexBytes = (size: number) =>
  mapped<Uint8Array, string>(bytes(size), fromHex, toHex);

/** A decimal, sent as a whole number of 1/`scale` steps. */
export const scaled = (field: Field<number>, scale: number) =>
  mapped(
    field,
    (value: number) => Math.round(value * scale),
    wire => wire / scale,
  );

/** One byte: the value's place in `values`. */
export const oneOf = <const T>(values: readonly T[]) =>
  mapped(
    u8,
    (value: T) => values.indexOf(value),
    code => {
      const value = values[code];
      if (value === undefined) {
        throw new RangeError(`Unknown code ${code}.`);
      }
      return value;
    },
  );

/** Fields one after another, in the order written. */
export function struct<T extends object>(shape: {
  [Name in keyof T]: Field<T[Name]>;
}): Field<T> {
  const names = Object.keys(shape) as (keyof T)[];
  return {
    size: names.reduce((sum, name) => sum + shape[name].size, 0),
    write(view, offset, value) {
      for (const name of names) {
        shape[name].write(view, offset, value[name]);
        offset += shape[name].size;
      }
    },
    read(view, offset) {
      const value = {} as T;
      for (const name of names) {
        value[name] = shape[name].read(view, offset);
        offset += shape[name].size;
      }
      return value;
    },
  };
}
