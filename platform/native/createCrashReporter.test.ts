// Loaded here first, so that compiling it counts against no test's time.
import '@sentry/react-native';
import {launch} from '../../test/doubles/system';

const DSN = 'http://public@127.0.0.1/1';

/** The real Sentry JavaScript, over a native half that keeps what it is given to send. */
function reporter(dsn?: string) {
  const sent: string[] = [];
  const native = {
    initNativeSdk: jest.fn(async () => true),
    fetchNativeDeviceContexts: async () => ({
      breadcrumbs: [{message: 'opened tel:+14155550100'}],
    }),
    async captureEnvelope(base64: string) {
      sent.push(Buffer.from(base64, 'base64').toString());
      return true;
    },
  };
  const RNSentry = new Proxy(native, {
    get: (known: any, method) => known[method] ?? (() => null),
  });
  launch('ios', {RNSentry});
  const crashes = require('./createCrashReporter').createCrashReporter(dsn);
  return {sent, native, crashes};
}

const flush = () => require('@sentry/react-native').flush();
afterEach(() => require('@sentry/react-native').close());

it('names the vehicle, and sends no key, token, number or position', async () => {
  const {sent, crashes} = reporter(DSN);
  const secrets = [
    'q83vEjRWeJCrze8SNFZ4kKvN7xI0VniQq83vEjRWeJA=',
    '+14155550100',
    '(415) 555-0199',
    '48.137154',
    '171,205,239,18,52,86',
    'someone@example.com',
  ];
  const token = 'c2Vzc2lvbi10b2tlbi1mb3ItdGhlLXRlc3QtMDAwMDAw';
  crashes.setVehicle('selected-car');
  crashes.capture(
    new Error(`Refused: ${secrets.join(' and ')}`, {
      cause: new Error(`Bearer ${token}`),
    }),
    'other-car',
  );
  crashes.capture({config: {headers: {authorization: token}}});
  await flush();

  expect(sent).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/Refused: .*"vehicleId":"other-car"/),
      expect.stringContaining('"vehicleId":"selected-car"'),
    ]),
  );
  for (const secret of [...secrets, token]) {
    expect(sent.join()).not.toContain(secret);
  }
});

it('tells the native SDK to keep no trail', async () => {
  const {native} = reporter(DSN);
  await flush();
  expect(native.initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({maxBreadcrumbs: 0, sendDefaultPii: false}),
  );
});

it('starts and sends nothing without a DSN', async () => {
  const {sent, native, crashes} = reporter();
  crashes.capture(new Error('Lost'), 'car');
  await flush();
  expect(native.initNativeSdk).not.toHaveBeenCalled();
  expect(sent).toEqual([]);
});
