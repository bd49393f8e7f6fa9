import {fromBase64} from '@fobless/protocol';
import type {UnitLabel} from '../../backend/ServerControls';
import {SimulatedCar} from '../../car/SimulatedCar';
import {PARKING_PLACE} from '../../map/plan';
import {erase, folder, stored} from '../../phone/stored';
import type {Disk} from '../../standins/Disk';
import {realClock} from '../../standins/realClock';
import type {Backend} from './Backend';

/** One of the preview's cars, with the code that is printed on its unit. */
export class FittedCar extends SimulatedCar {
  readonly code: string;

  constructor(
    readonly name: string,
    {serial, code, secret}: UnitLabel,
    {uplink}: Backend,
    disk: Disk,
  ) {
    super({
      serial,
      secret: fromBase64(secret),
      clock: realClock,
      uplink,
      disk: folder(disk, name),
      home: PARKING_PLACE,
    });
    this.code = code;
  }
}

/** A world whose units the backend does not know is of no use, so the disk is erased. */
export async function openCars(
  backend: Backend,
  disk: Disk,
): Promise<[FittedCar, FittedCar]> {
  const kept = stored<[UnitLabel, UnitLabel] | null>(disk, 'units', null);
  let units = kept.get();
  if (units && !(await backend.knowsUnit(units[0]))) {
    erase(disk);
    units = null;
  }
  units ??= [await backend.mintUnit(), await backend.mintUnit()];
  kept.set(units);
  return [
    new FittedCar('Car 1', units[0], backend, disk),
    new FittedCar('Car 2', units[1], backend, disk),
  ];
}
