import type {Disk} from '../standins/Disk';
import {Observable} from '../standins/Observable';

/** The part of a disk whose names begin with `name/`. */
export function folder(disk: Disk, name: string): Disk {
  const prefix = `${name}/`;
  return {
    get: key => disk.get(prefix + key),
    set: (key, value) => disk.set(prefix + key, value),
    delete: key => disk.delete(prefix + key),
    keys: () =>
      [...disk.keys()]
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

/** Sets a value to what the disk holds, if anything, and writes each change back. */
export function keepOn<T>(disk: Disk, name: string, value: Observable<T>) {
  const text = disk.get(name);
  if (text !== undefined) {
    value.set(JSON.parse(text) as T);
  }
  value.subscribe(next => disk.set(name, JSON.stringify(next)));
  return value;
}

export const stored = <T>(disk: Disk, name: string, initial: T) =>
  keepOn(disk, name, new Observable(initial));

export const erase = (disk: Disk): void =>
  [...disk.keys()].forEach(name => disk.delete(name));
