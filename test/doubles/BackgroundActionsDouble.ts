import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {EmitterDouble} from './system';

const RESOURCES = join(__dirname, '../../android/app/src/main/res');

interface Options {
  taskIcon: {type: string; name: string};
}

/** The native half of react-native-background-actions 4.1. */
export class BackgroundActionsDouble extends EmitterDouble {
  running: Options | null = null;
  starts = 0;
  /** As Android 12 and later do for an app that is out of sight. */
  refuses = false;

  async start(options: Options) {
    const {type, name} = options.taskIcon;
    if (!existsSync(join(RESOURCES, type, `${name}.xml`))) {
      throw new Error('Task icon not found');
    }
    if (this.refuses) {
      throw new Error('startForegroundService() not allowed');
    }
    this.starts += 1;
    this.running = options;
  }

  async updateNotification(options: Options) {
    this.running &&= options;
  }

  async stop() {
    this.running = null;
  }
}
