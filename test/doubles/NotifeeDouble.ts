import {EmitterDouble} from './system';

const PRESS = 1;

/** The native half of react-native-notify-kit 10.7. */
export class NotifeeDouble extends EmitterDouble {
  readonly channels = new Map<string, any>();
  readonly shown = new Map<string, any>();
  launchedBy: object | null = null;

  tap(notification: object, where: '' | '-background' = '') {
    this.emit(`app.notifee.notification-event${where}`, {
      type: PRESS,
      detail: {notification},
    });
  }

  getConstants = () => ({ANDROID_API_LEVEL: 36});

  async createChannel(channel: {id: string}) {
    this.channels.set(channel.id, channel);
  }

  async displayNotification(notification: any) {
    // Android silently drops one whose channel it does not know.
    const {android} = notification;
    const onIos = require('react-native').Platform.OS === 'ios';
    if (onIos || this.channels.has(android.channelId)) {
      this.shown.set(notification.id, notification);
    }
  }

  async cancelDisplayedNotifications() {
    this.shown.clear();
  }

  async cancelDisplayedNotificationsWithIds(ids: string[]) {
    ids.forEach(id => this.shown.delete(id));
  }

  /** Android's name for the same call. */
  cancelAllNotificationsWithIds(ids: string[]) {
    return this.cancelDisplayedNotificationsWithIds(ids);
  }

  async getInitialNotification() {
    return this.launchedBy && {notification: this.launchedBy};
  }
}
