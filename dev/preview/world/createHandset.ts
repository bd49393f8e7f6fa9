import type {Device} from '../../../src/services/Device';
import type {SimulatedCar} from '../../car/SimulatedCar';
import {awayFrom} from '../../phone/fakeLocation';
import {SimulatedPhone} from '../../phone/SimulatedPhone';
import {folder, keepOn} from '../../phone/stored';
import type {Disk} from '../../standins/Disk';
import {realClock} from '../../standins/realClock';
import type {Display} from './Display';
import {Handset} from './Handset';
import {localeOf} from './locales';
import {MeteredRadio} from './MeteredRadio';

/** "Lying still" starts this far back, so that nobody waits minutes to see its effect. */
const STILL_FOR_MS = 10 * 60_000;

/** The second car starts out of range, so that a newcomer finds one unit to pair. */
const OUT_OF_THE_WAY_M = 500;

interface Surroundings {
  cars: [SimulatedCar, SimulatedCar];
  disk: Disk;
  display: Display;
}

export function createHandset(
  name: string,
  platform: Device['platform'],
  {cars, disk: worldDisk, display}: Surroundings,
): Handset {
  const disk = folder(worldDisk, name);
  const radio = new MeteredRadio(
    realClock,
    cars.map(car => car.antenna),
  );
  const [first, second] = cars;
  const distanceTo = ({serial}: SimulatedCar) => radio.distanceTo(serial);
  distanceTo(second).set(OUT_OF_THE_WAY_M);
  cars.forEach(car => keepOn(disk, car.serial, distanceTo(car)));
  keepOn(disk, 'bluetooth', radio.powered);

  const phone = new SimulatedPhone({
    name,
    platform,
    clock: realClock,
    disk,
    radio,
    position() {
      const nearer =
        distanceTo(second).get() < distanceTo(first).get() ? second : first;
      return awayFrom(nearer.motion.place.get(), distanceTo(nearer).get());
    },
  });
  phone.motion.handling.subscribe(
    handling => handling === 'still' && phone.motion.putDown(STILL_FOR_MS),
  );
  phone.crashes.subscribe(reports =>
    console.error('Crash report:', reports.at(-1)?.error),
  );
  display.language.follow(tag => phone.locale.set(localeOf(tag)));

  const handset = new Handset(name, phone, radio);
  // As on an iPhone, a new language restarts the app.
  display.language.subscribe(() => handset.relaunch());
  display.mapToken.subscribe(() => handset.relaunch());
  return handset;
}
