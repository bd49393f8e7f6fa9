import {linkAnswer, type UnitMessage} from '@fobless/protocol';
import {Batcher} from '../batching/Batcher';
import type {Context} from '../context';
import {nodeCrypto} from '../crypto/nodeCrypto';
import {acceptEpoch} from '../units/epoch';
import {findUnits} from '../units/unitRecords';

export type Hello = Extract<UnitMessage, {type: 'hello'}>;

/** Hellos gathered here go through every later query of a login together. */
const GATHER_MS = 50;

/** Gives the check that a hello answers the challenge, in the unit's present epoch or a later one. */
export function helloChecker(context: Context) {
  const lookups = new Batcher(
    (serials: string[]) => findUnits(context, serials),
    GATHER_MS,
  );

  return async ({serial, epoch, answer}: Hello, challenge: Uint8Array) => {
    const unit = (await lookups.add(serial)).get(serial);
    if (!unit || epoch < unit.epoch) {
      return false;
    }
    const expected = linkAnswer(nodeCrypto, {...unit, epoch}, challenge);
    if (!nodeCrypto.equal(expected, Buffer.from(answer, 'base64'))) {
      return false;
    }
    if (epoch > unit.epoch) {
      await acceptEpoch(context, serial, epoch);
    }
    return true;
  };
}
