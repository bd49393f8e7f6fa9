import type {System} from './system';

const FIRST_API: Record<string, number> = {
  BLUETOOTH_SCAN: 31,
  BLUETOOTH_CONNECT: 31,
};

const shortName = (permission: string) => permission.replace(/.*\./, '');

/** The native half of react-native-permissions 5.6. */
export class PermissionsDouble {
  /** What the owner will answer, where it is not `granted`. */
  answers: Record<string, 'denied' | 'blocked'> = {};
  readonly asked: string[] = [];
  radioOn = true;
  whileAsking = () => {};

  constructor(
    private readonly system: System,
    private readonly api: number,
  ) {}

  check = async (permission: string) => {
    const name = shortName(permission);
    if (this.api < (FIRST_API[name] ?? 0)) {
      return 'unavailable';
    }
    const status = this.asked.includes(name)
      ? (this.answers[name] ?? 'granted')
      : 'denied';
    return this.system === 'android' && status === 'blocked'
      ? 'denied'
      : status;
  };

  request = async (permission: string) => {
    const name = shortName(permission);
    if ((await this.check(permission)) === 'unavailable') {
      return 'unavailable';
    }
    this.asked.push(name);
    this.whileAsking();
    return name === 'BLUETOOTH' && !this.radioOn
      ? 'unavailable'
      : (this.answers[name] ?? 'granted');
  };

  checkMultiple = (permissions: string[]) => each(permissions, this.check);

  requestMultiple = (permissions: string[]) => each(permissions, this.request);

  checkNotifications = async () => ({
    status: await this.check('NOTIFICATIONS'),
  });

  requestNotifications = async () => ({
    status: await this.request('NOTIFICATIONS'),
  });
}

const each = async (names: string[], ask: (name: string) => Promise<string>) =>
  Object.fromEntries(
    await Promise.all(names.map(async name => [name, await ask(name)])),
  );

/** Jest would pick the library's iOS files for both systems. */
export function mockPermissions(system: System) {
  const library = '../../node_modules/react-native-permissions/src';
  jest.doMock('react-native-permissions', () => ({
    ...require(`${library}/methods.${system}`).methods,
    ...require(`${library}/permissions.${system}`),
  }));
}
