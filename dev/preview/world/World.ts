import {erase, folder, stored} from '../../phone/stored';
import type {Disk} from '../../standins/Disk';
import {Observable} from '../../standins/Observable';
import type {Backend} from './Backend';
import {browserDisk} from './browserDisk';
import {control} from './control';
import {createHandset} from './createHandset';
import {openDisplay, type Display} from './Display';
import {openCars, type FittedCar} from './FittedCar';
import type {Handset} from './Handset';
import {memoryBackend} from './memoryBackend';
import {serverBackend} from './serverBackend';

/** Everything around the app: a backend, two cars and two phones. */
export interface World {
  backend: Backend;
  display: Display;
  cars: FittedCar[];
  /** The car that the panel works. */
  inView: Observable<FittedCar>;
  handsets: Handset[];
  inHand: Observable<Handset>;
  startOver(): Promise<void>;
}

/** The world, with the car in view and the phone in hand. */
export interface Scene {
  world: World;
  car: FittedCar;
  handset: Handset;
}

declare global {
  interface Window {
    /** Where each phone's frame finds the world. */
    world: World;
  }
}

function oneOf<T extends {name: string}>(
  pair: [T, T],
  disk: Disk,
  key: string,
) {
  const chosen = new Observable(
    pair.find(({name}) => name === disk.get(key)) ?? pair[0],
  );
  chosen.subscribe(({name}) => disk.set(key, name));
  return chosen;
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
    ? serverBackend(serverUrl)
    : memoryBackend(folder(disk, 'api'));
  const cars = await openCars(backend, disk);
  const display = openDisplay(folder(disk, 'display'));
  const handsets: [Handset, Handset] = [
    createHandset('Phone 1', 'ios', {cars, disk, display}),
    createHandset('Phone 2', 'android', {cars, disk, display}),
  ];
  const inHand = oneOf(handsets, disk, 'inHand');
  inHand.follow(handset => handset.pickUp());

  return {
    backend,
    display,
    cars,
    inView: oneOf(cars, disk, 'inView'),
    handsets,
    inHand,
    async startOver() {
      await backend.startOver(cars.map(({serial}) => serial));
      discarded.set(true);
      location.reload();
    },
  };
}
