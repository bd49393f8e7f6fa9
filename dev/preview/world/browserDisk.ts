import type {Disk} from '../../standins/Disk';

export const browserDisk: Disk = {
  get: name => localStorage.getItem(name) ?? undefined,
  set: (name, value) => localStorage.setItem(name, value),
  delete: name => localStorage.removeItem(name),
  keys: () => Object.keys(localStorage),
};
