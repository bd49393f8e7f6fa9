import BackgroundTask from 'react-native-background-actions';
import type {Background} from '../../../src/services/Background';
import {taskOptions, untilStopped} from './taskOptions';

export function createIosBackground(): Background {
  let unfinished = 0;

  function settle() {
    unfinished -= 1;
    if (unfinished === 0) {
      void BackgroundTask.stop();
    }
  }

  return {
    // The bluetooth-central mode wakes the app for each link and packet, so there is nothing to start.
    start: async () => {},
    stop: async () => {},

    finish(work) {
      unfinished += 1;
      // The library holds one task, which this renews. iOS shows no notice.
      void BackgroundTask.start(
        untilStopped,
        taskOptions({title: '', text: ''}),
      );
      work.then(settle, settle);
    },
  };
}
