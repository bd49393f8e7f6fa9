import {isUrgent, type Vehicle, type VehicleEvent} from '@fobless/protocol';
import type {TFunction} from 'i18next';
import type {Format} from '../../i18n/createFormat';
import {describeEvent} from './describeEvent';
import type {Notice} from './noticesSlice';

/** Above this many at once, alerts that are not urgent become one notice with their count. */
const MOST_TOLD_SINGLY = 2;
/** An alert older than this says when it happened. */
const NEWS_FOR_MS = 2 * 60_000;

interface Wording {
  t: TFunction;
  format: Format;
  now: number;
}

/** What to tell of one car's alerts, oldest first, so that a long catch-up neither floods nor buries a tow. */
export function digest(
  {id: vehicleId, nickname}: Pick<Vehicle, 'id' | 'nickname'>,
  alerts: VehicleEvent[],
  {t, format, now}: Wording,
): Notice[] {
  const tell = (event: VehicleEvent): Notice => {
    const {title, detail} = describeEvent(t, event, format.distanceUnit);
    return {
      id: `${vehicleId}/${event.type}`,
      title: t('notices.event', {title, nickname}),
      body:
        now - event.at < NEWS_FOR_MS
          ? detail
          : t('notices.earlier', {
              detail,
              when: format.dateTime(event.at, now),
            }),
      urgent: isUrgent(event.type),
      target: {vehicleId, opens: event},
    };
  };

  const everyday = alerts.filter(({type}) => !isUrgent(type));
  const count: Notice = {
    id: `${vehicleId}/count`,
    title: t('notices.many.title', {count: everyday.length, nickname}),
    body: t('notices.many.body'),
    urgent: false,
    target: {vehicleId, opens: 'Alerts'},
  };
  const latestUrgent = new Map(
    alerts.filter(({type}) => isUrgent(type)).map(event => [event.type, event]),
  );
  // The last to be shown lies on top of the phone's tray.
  return [
    ...(everyday.length > MOST_TOLD_SINGLY ? [count] : everyday.map(tell)),
    ...[...latestUrgent.values()].map(tell),
  ];
}
