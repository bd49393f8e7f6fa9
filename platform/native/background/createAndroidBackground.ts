import type {Clock, Stop} from '@fobless/protocol';
import {Mutex} from 'async-mutex';
import {AppRegistry} from 'react-native';
import BackgroundTask from 'react-native-background-actions';
import type {
  Background,
  BackgroundNotice,
} from '../../../src/services/Background';
import type {Permissions} from '../../../src/services/Permissions';
import Phone from '../spec/NativeFoblessPhone';
import {taskOptions, untilStopped} from './taskOptions';

const START_LIMIT_MS = 15_000;

/**
 * The library answers before its service exists, so this waits for the task.
 * Until then a stop crashes the app, and the end of any other task stops the service.
 */
async function startService(clock: Clock, notice: BackgroundNotice) {
  let cancelLimit: Stop | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      cancelLimit = clock.after(START_LIMIT_MS, () =>
        reject(new Error('Android did not start the key service.')),
      );
      const task = () => {
        resolve();
        return untilStopped();
      };
      BackgroundTask.start(task, taskOptions(notice)).catch(reject);
    });
  } catch (error) {
    // Or the library would go on calling itself running.
    await BackgroundTask.stop();
    throw error;
  } finally {
    cancelLimit?.();
  }
}

/** Runs a `connectedDevice` foreground service. */
export function createAndroidBackground(
  clock: Clock,
  permissions: Pick<Permissions, 'check'>,
): Background {
  const turn = new Mutex();
  let onStarted: () => void;
  const started = new Promise<void>(resolve => {
    onStarted = resolve;
  });
  // With no screen, only an app that has a foreground service may start one.
  // WakeService.kt is that first service, and lasts as long as this task.
  AppRegistry.registerHeadlessTask('Wake', () => () => started);

  return {
    start: notice =>
      turn.runExclusive(async () => {
        // The library would let Android's refusal crash the app.
        if ((await permissions.check('bluetooth')) !== 'granted') {
          throw new Error('The key service needs the Bluetooth permission.');
        }
        await (BackgroundTask.isRunning()
          ? BackgroundTask.updateNotification({
              taskTitle: notice.title,
              taskDesc: notice.text,
            })
          : startService(clock, notice));
        Phone.setStartsByItself(true);
        onStarted();
      }),

    stop: () =>
      turn.runExclusive(() => {
        Phone.setStartsByItself(false);
        return BackgroundTask.stop();
      }),

    // Android has no such grant: the service keeps the app running.
    finish: () => {},
  };
}
