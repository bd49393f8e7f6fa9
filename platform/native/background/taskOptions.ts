import type {BackgroundNotice} from '../../../src/services/Background';
import {NOTIFICATION_LOOK} from '../notificationLook';

/** The key runs on its own events. The task only keeps the process alive until stopped. */
export const untilStopped = () => new Promise<void>(() => {});

export const taskOptions = ({title, text}: BackgroundNotice) => ({
  taskName: 'PhoneKey',
  taskTitle: title,
  taskDesc: text,
  taskIcon: {name: NOTIFICATION_LOOK.icon, type: 'drawable'},
  color: NOTIFICATION_LOOK.color,
  foregroundServiceType: ['connectedDevice' as const],
});
