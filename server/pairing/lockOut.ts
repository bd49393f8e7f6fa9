import {secondsFromNow} from '../database/database';
import type {Tx} from '../database/transaction';
import type {LockedUnit} from '../units/lockUnit';

const WRONG_CODES_BEFORE_LOCK = 5;
const FIRST_LOCK_S = 60;
const LONGEST_LOCK_S = 24 * 3600;

/** The fifth wrong code locks pairing for a minute, and each one after it doubles the time. */
function lockOutS(wrongCodes: number): number {
  const beyond = wrongCodes - WRONG_CODES_BEFORE_LOCK;
  return beyond < 0 ? 0 : Math.min(FIRST_LOCK_S * 2 ** beyond, LONGEST_LOCK_S);
}

/** The count is the unit's, so a fresh account brings no fresh tries. */
async function setWrongCodes({db}: Tx, serial: string, wrongCodes: number) {
  const seconds = lockOutS(wrongCodes);
  await db
    .updateTable('units')
    .set({
      wrongCodes,
      pairingLockedUntil: seconds > 0 ? secondsFromNow(seconds) : null,
    })
    .where('serial', '=', serial)
    .execute();
}

export const countWrongCode = (tx: Tx, {serial, wrongCodes}: LockedUnit) =>
  setWrongCodes(tx, serial, wrongCodes + 1);

export async function clearWrongCodes(tx: Tx, unit: LockedUnit) {
  if (unit.wrongCodes > 0) {
    await setWrongCodes(tx, unit.serial, 0);
  }
}
