import type {Stop} from '@fobless/protocol';

export interface LocalNotification {
  /** A later one with the same id replaces it. */
  id: string;
  title: string;
  body: string;
  /** Urgent ones break through a Focus. `name` labels the kind in Android's settings. */
  channel: {id: 'urgent' | 'activity'; name: string};
  /** The `fobless://` address that a tap opens. */
  link: string;
}

export interface Notifier {
  show(notification: LocalNotification): Promise<void>;
  /** Removes these notifications, or else all. */
  clear(ids?: string[]): Promise<void>;
  /** Gives the link of each tapped notification, including one that launched the app. */
  onOpen(listener: (link: string) => void): Stop;
}
