// Loaded here first, so that compiling it counts against no test's time.
import '../../src/store/startApp';
import type {Clock} from '@fobless/protocol';
import type {CloudServices} from '../../src/services/Services';
import type {Runtime} from '../../src/store/startApp';
import {BackgroundActionsDouble} from './BackgroundActionsDouble';
import {BlePlxDouble} from './BlePlxDouble';
import {GeolocationDouble} from './GeolocationDouble';
import {KeychainDouble} from './KeychainDouble';
import {NotifeeDouble} from './NotifeeDouble';
import {mockPermissions, PermissionsDouble} from './PermissionsDouble';
import {PhoneDouble} from './PhoneDouble';
import {StorageDouble} from './StorageDouble';
import {EmitterDouble, launch, type System} from './system';

// The app's timers must not outlive a test.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});
afterEach(() => {
  jest.useRealTimers();
});

/** Every native module that index.js needs. */
export class WholePhone {
  readonly modules;
  readonly onCrash = jest.fn();
  private readonly storage = new StorageDouble();

  constructor(
    private readonly system: System,
    clock: Clock,
  ) {
    this.modules = {
      BlePlx: new BlePlxDouble(system, clock),
      FoblessPhone: new PhoneDouble(clock),
      NotifeeApiModule: new NotifeeDouble(),
      RNBackgroundActions: new BackgroundActionsDouble(),
      RNCConfigModule: {
        getConfig: () => ({config: {SERVER_URL: 'http://127.0.0.1'}}),
      },
      RNCGeolocation: new GeolocationDouble(),
      RNCNetInfo: Object.assign(new EmitterDouble(), {
        configure() {},
        getCurrentState: async () => ({type: 'wifi', isConnected: true}),
      }),
      RNHapticFeedback: {trigger() {}},
      RNKeychainManager: new KeychainDouble(system),
      RNPermissions: new PermissionsDouble(system, 36),
      RNShare: {getConstants: () => ({})},
    };
  }

  /** Loads index.js in a new process, and mounts no screen. */
  launch(appState: 'active' | 'background', cloud: CloudServices): Runtime {
    jest.clearAllTimers();
    this.modules.BlePlx.endProcess();
    this.modules.RNBackgroundActions.running = null;
    const {AppRegistry, AppState} = launch(this.system, this.modules);
    AppState.currentState = appState;
    jest.spyOn(AppRegistry, 'registerComponent');

    mockPermissions(this.system);
    const replaced = {
      '@react-native-async-storage/async-storage': {
        createAsyncStorage: () => this.storage,
      },
      '@rnmapbox/maps': require('./mapbox'),
      '@sentry/react-native': {captureException: this.onCrash, setTag() {}},
      'react-native-device-info': require('react-native-device-info/jest/react-native-device-info-mock'),
      'react-native-localize': {...require('react-native-localize/mock')},
      'react-native-quick-crypto': require('node:crypto'),
      '../../platform/cloud/createCloud': {createCloud: () => cloud},
      '../../src/App': {App: () => null},
    };
    for (const [name, exports] of Object.entries(replaced)) {
      jest.doMock(name, () => exports);
    }

    const started = jest.spyOn(require('../../src/store/startApp'), 'startApp');
    require('../../index');
    return started.mock.results[0]!.value;
  }
}
