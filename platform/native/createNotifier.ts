import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import {Platform} from 'react-native';
import type {LocalNotification, Notifier} from '../../src/services/Notifier';
import {Listeners} from './Listeners';
import {NOTIFICATION_LOOK} from './notificationLook';

/** On Android the library reads text as HTML, and a car's nickname is the owner's to choose. */
const asText = (text: string) =>
  Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;

async function display({id, title, body, channel, link}: LocalNotification) {
  const urgent = channel.id === 'urgent';
  // Making a channel again only renames it, which keeps it in the phone's language.
  await notifee.createChannel({
    ...channel,
    importance: urgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: asText(title),
    body: asText(body),
    data: {link},
    android: {
      channelId: channel.id,
      smallIcon: NOTIFICATION_LOOK.icon,
      color: NOTIFICATION_LOOK.color,
      showTimestamp: true,
      pressAction: {id: 'default'},
      ...(body && {style: {type: AndroidStyle.BIGTEXT, text: asText(body)}}),
    },
    ios: {
      sound: 'default',
      interruptionLevel: urgent ? 'timeSensitive' : 'active',
    },
  });
}

export function createNotifier(): Notifier {
  let unheard: string | null = null;
  /** A tap that launches the app may come both as an event and as the initial notification. */
  let lastTapped: string | undefined;
  const listeners = new Listeners<(link: string) => void>(deliver);

  function deliver() {
    const link = unheard;
    if (link !== null && listeners.all.length > 0) {
      unheard = null;
      listeners.tell(listener => listener(link));
    }
  }

  function onTap({id, data}: Notification = {}) {
    if (typeof data?.link === 'string' && id !== lastTapped) {
      lastTapped = id;
      unheard = data.link;
      deliver();
    }
  }

  async function onEvent({type, detail}: Event) {
    if (type === EventType.PRESS) {
      onTap(detail.notification);
    }
  }

  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
  void notifee
    .getInitialNotification()
    .then(initial => onTap(initial?.notification));

  return {
    show(notification) {
      if (notification.id === lastTapped) {
        lastTapped = undefined;
      }
      return display(notification);
    },
    clear: ids => notifee.cancelDisplayedNotifications(ids),
    onOpen: listener => listeners.add(listener),
  };
}
