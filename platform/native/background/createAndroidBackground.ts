import {Mutex} from 'async-mutex';
import {AppRegistry} from 'react-native';
import BackgroundTask from 'react-native-background-actions';
import type {Background} from '../../../src/services/Background';
import type {Permissions} from '../../../src/services/Permissions';
import Phone from '../spec/NativeFoblessPhone';
import {taskOptions, untilStopped} from './taskOptions';

/** Runs a `connectedDevice` foreground service. */
export function createAndroidBackground(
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
          : BackgroundTask.start(untilStopped, taskOptions(notice)));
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
