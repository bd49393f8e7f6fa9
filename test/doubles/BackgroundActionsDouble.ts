import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {setImmediate} from 'node:timers';
import {EmitterDouble} from './system';

const RESOURCES = join(__dirname, '../../android/app/src/main/res');

interface Options {
  taskName: string;
  taskIcon: {type: string; name: string};
}

/** The native half of react-native-background-actions 4.1. */
export class BackgroundActionsDouble extends EmitterDouble {
  running: Options | null = null;
  starts = 0;
  /** Android 12 and later refuse the call, or else the service, which then ends without a word. */
  refuses: 'call' | 'service' | null = null;
  private onItsWay = false;

  async start(options: Options) {
    const {AppRegistry, Platform} = require('react-native');
    const {type, name} = options.taskIcon;
    if (!existsSync(join(RESOURCES, type, `${name}.xml`))) {
      throw new Error('Task icon not found');
    }
    if (this.refuses === 'call') {
      throw new Error('startForegroundService() not allowed');
    }
    this.starts += 1;
    if (Platform.OS === 'ios') {
      this.running = options;
      return;
    }
    // Android answers the call first, and makes the service afterwards.
    this.onItsWay = true;
    setImmediate(() => {
      this.onItsWay = false;
      if (!this.refuses) {
        this.running = options;
        AppRegistry.startHeadlessTask(this.starts, options.taskName, options);
      }
    });
  }

  async updateNotification(options: Options) {
    this.running &&= options;
  }

  async stop() {
    if (this.onItsWay) {
      throw new Error('Android kills an app that stops a service this early.');
    }
    this.running = null;
  }
}
