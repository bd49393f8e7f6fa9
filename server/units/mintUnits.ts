import {randomBytes, randomInt} from 'node:crypto';
import {FACTORY_SECRET_BYTES} from '@fobless/protocol';
import type {Context} from '../context';
import {randomCode} from '../crypto/tokens';
import {addUnits} from './addUnits';
import type {FactoryUnit} from './factorySecrets';

/** Without the letters and digits that are misread for each other on a label. */
const SERIAL_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

const randomGroup = () =>
  Array.from({length: 5}, () =>
    SERIAL_ALPHABET.charAt(randomInt(SERIAL_ALPHABET.length)),
  ).join('');

export async function mintUnits(
  context: Context,
  count: number,
): Promise<FactoryUnit[]> {
  const serials = new Set<string>();
  while (serials.size < count) {
    serials.add(`FB-${randomGroup()}-${randomGroup()}`);
  }
  const units = [...serials].map(serial => ({
    serial,
    code: randomCode(),
    secret: randomBytes(FACTORY_SECRET_BYTES),
  }));
  await addUnits(context, units);
  return units;
}
