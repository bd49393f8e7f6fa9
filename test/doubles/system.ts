export type System = 'ios' | 'android';
export const SYSTEMS: System[] = ['ios', 'android'];

/**
 * Starts a new JavaScript runtime on these native modules. Whatever is required
 * afterwards, each library's own JavaScript included, loads afresh against them.
 */
export function launch(
  system: System,
  nativeModules: Record<string, object> = {},
  version = 36,
): typeof import('react-native') {
  jest.resetModules();
  const reactNative = require('react-native');
  reactNative.Platform.OS = system;
  Object.defineProperty(reactNative.Platform, 'Version', {value: version});
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
}

/** A native module that sends events. As on a phone, they arrive after the call that caused them. */
export class EmitterDouble {
  addListener() {}

  removeListeners() {}

  protected emit(event: string, body: unknown) {
    const {DeviceEventEmitter} = require('react-native');
    void Promise.resolve().then(() => DeviceEventEmitter.emit(event, body));
  }
}
