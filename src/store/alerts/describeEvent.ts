import {
  ALARM_CAUSES,
  speedText,
  type DistanceUnit,
  type VehicleEvent,
} from '@fobless/protocol';
import type {TFunction} from 'i18next';

type Facts = Pick<VehicleEvent, 'type' | 'value'>;

function detailOf(t: TFunction, {type, value}: Facts, unit: DistanceUnit) {
  if (type === 'tow' && value === null) {
    return t('events.tow.tilted');
  }
  if (type === 'speeding' && value !== null) {
    return t('events.speeding.at', {speed: speedText(value, unit)});
  }
  const cause = type === 'alarm' && value !== null && ALARM_CAUSES[value];
  return cause ? t(`events.alarm.${cause}`) : t(`events.${type}.detail`);
}

export const describeEvent = (
  t: TFunction,
  event: Facts,
  unit: DistanceUnit,
): {title: string; detail: string} => ({
  title: t(`events.${event.type}.title`),
  detail: detailOf(t, event, unit),
});
