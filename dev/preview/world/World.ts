import {fromBase64} from '@fobless/protocol';
import {SimulatedCar} from '../../car/SimulatedCar';
import {PARKING_PLACE} from '../../map/plan';
import {erase, folder, stored} from '../../phone/stored';
import {Observable} from '../../standins/Observable';
import {realClock} from '../../standins/realClock';
import type {Backend} from './Backend';
import {browserDisk} from './browserDisk';
import {control} from './control';
import {createHandset} from './createHandset';
import {openDisplay, type Display} from './Display';
import type {Handset} from './Handset';
import {memoryBackend} from './memoryBackend';
import {serverBackend} from './serverBackend';

/** Everything around the app: a backend, a car and two phones. */
export interface World {
  backend: Backend;
  car: SimulatedCar;
  display: Display;
  handsets: Handset[];
  inHand: Observable<Handset>;
  startOver(): Promise<void>;
}

export interface InHand {
  world: World;
  handset: Handset;
}

declare global {
  interface Window {
    /** Where each phone's frame finds the world. */
    world: World;
  }
}

export async function openWorld(): Promise<World> {
  const serverUrl = await control('url');
  const disk = folder(browserDisk, serverUrl ? 'server' : 'memory');
  // Erased only at the next load, because the running world writes until the last.
  const discarded = stored(disk, 'discarded', false);
  if (discarded.get()) {
    erase(disk);
    discarded.set(false);
  }

  const backend = serverUrl
    ? await serverBackend(serverUrl, disk)
    : memoryBackend(disk);
  const car = new SimulatedCar({
    serial: backend.unit.serial,
    secret: fromBase64(backend.unit.secret),
    clock: realClock,
    uplink: backend.uplink,
    disk: folder(disk, 'car'),
    home: PARKING_PLACE,
  });
  const display = openDisplay(folder(disk, 'display'));
  const first = createHandset('Phone 1', 'ios', {car, disk, display});
  const second = createHandset('Phone 2', 'android', {car, disk, display});

  const held = stored(disk, 'inHand', first.name);
  const inHand = new Observable(held.get() === first.name ? first : second);
  inHand.follow(handset => {
    held.set(handset.name);
    handset.pickUp();
  });

  return {
    backend,
    car,
    display,
    handsets: [first, second],
    inHand,
    async startOver() {
      await backend.forgetWorld();
      discarded.set(true);
      location.reload();
    },
  };
}
