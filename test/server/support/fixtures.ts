import {sql} from 'kysely';
import WebSocket from 'ws';
import {SimulatedCar, type CarOptions} from '../../../dev/car/SimulatedCar';
import {webSocketUplink} from '../../../dev/car/webSocketUplink';
import {realClock} from '../../../dev/standins/realClock';
import {pair, signIn, type TestUnit} from '../../support/testClient';
import {startTestServer, type TestServer} from '../../support/testServer';
import {ScriptedUnit} from './ScriptedUnit';
import {freePort, startServerProcess} from './serverProcess';

const METRICS_TOKEN = 'a-token-for-reading-metrics';

/** Gives a test file a server, from before its first test, and ways to put cars on it. */
export function withServer(overrides: Record<string, string> = {}) {
  const server = {} as TestServer;
  const cleanUps: (() => unknown)[] = [];
  beforeAll(async () => {
    Object.assign(server, await startTestServer({METRICS_TOKEN, ...overrides}));
  });
  afterEach(() => Promise.all(cleanUps.splice(0).map(cleanUp => cleanUp())));
  afterAll(() => server.stop());

  /** A new account's new vehicle, whose unit is offline. */
  async function pairedCar(unit?: TestUnit) {
    const owner = await signIn(server);
    return {...owner, ...(await pair(server, owner.api, unit))};
  }

  return {
    server,
    pairedCar,

    async onlineCar(url = server.url) {
      const car = await pairedCar();
      const link = await ScriptedUnit.logIn(url, car.unit);
      const report = (...reports: object[]) =>
        link.report(car.vehicleId, reports);
      return {...car, link, report};
    },

    /** The reference controller in a simulated car. */
    simulate(
      unit: TestUnit,
      options: Partial<CarOptions> & {url?: string} = {},
    ) {
      const uplink = webSocketUplink(options.url ?? server.url, WebSocket);
      const car = new SimulatedCar({
        ...unit,
        clock: realClock,
        uplink,
        ...options,
      });
      cleanUps.push(() => car.stop());
      return car;
    },

    /** One more server on the database, in a process that can be killed. */
    async startProcess(port?: string) {
      const started = await startServerProcess(
        ['--import', 'tsx', require.resolve('../../../server/main.ts')],
        {...process.env, ...server.env, PORT: port ?? (await freePort())},
      );
      cleanUps.push(() => started.end());
      return started;
    },

    async query(text: string) {
      return (await sql.raw<any>(text).execute(server.context.db)).rows;
    },

    /** The value of one line of `/metrics`, named as it is written there. */
    async metric(name: string) {
      const response = await fetch(`${server.url}/metrics`, {
        headers: {authorization: `Bearer ${METRICS_TOKEN}`},
      });
      const lines = (await response.text()).split('\n');
      const line = lines.find(each => each.startsWith(`fobless_${name} `));
      return Number(line?.split(' ')[1] ?? 0);
    },
  };
}
