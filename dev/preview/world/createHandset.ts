import type {Device} from '../../../src/services/Device';
import type {SimulatedCar} from '../../car/SimulatedCar';
import {awayFrom} from '../../phone/fakeLocation';
import {SimulatedPhone} from '../../phone/SimulatedPhone';
import {folder, keepOn} from '../../phone/stored';
import type {Disk} from '../../standins/Disk';
import {FakeRadio} from '../../standins/FakeRadio';
import {realClock} from '../../standins/realClock';
import type {Display} from './Display';
import {Handset} from './Handset';
import {localeOf} from './locales';

/** "Lying still" starts this far back, so that nobody waits minutes to see its effect. */
const STILL_FOR_MS = 10 * 60_000;

interface Surroundings {
  car: SimulatedCar;
  disk: Disk;
  display: Display;
}

export function createHandset(
  name: string,
  platform: Device['platform'],
  {car, disk: worldDisk, display}: Surroundings,
): Handset {
  const disk = folder(worldDisk, name);
  const radio = new FakeRadio(realClock, [car.antenna]);
  const distance = keepOn(disk, 'distance', radio.distanceTo(car.serial));
  keepOn(disk, 'bluetooth', radio.powered);

  const phone = new SimulatedPhone({
    name,
    platform,
    clock: realClock,
    disk,
    radio,
    position: () => awayFrom(car.motion.place.get(), distance.get()),
  });
  phone.motion.handling.subscribe(
    handling => handling === 'still' && phone.motion.putDown(STILL_FOR_MS),
  );
  phone.crashes.subscribe(reports =>
    console.error('Crash report:', reports.at(-1)?.error),
  );
  display.language.follow(tag => phone.locale.set(localeOf(tag)));

  const handset = new Handset(name, phone, radio, distance);
  // As on an iPhone, a new language restarts the app.
  display.language.subscribe(() => handset.relaunch());
  display.mapToken.subscribe(() => handset.relaunch());
  return handset;
}
