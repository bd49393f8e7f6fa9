import type {Preferences} from '@fobless/protocol';

const METRES_PER_FOOT = 0.3048;

/** Names the zone, which is UTC when the phone gave one that is not known here. */
export function timeText(at: number, {language, timeZone}: Preferences) {
  const inZone = (zone: string) =>
    new Date(at).toLocaleString(language, {
      dateStyle: 'long',
      timeStyle: 'long',
      timeZone: zone,
    });
  try {
    return inZone(timeZone);
  } catch {
    return inZone('UTC');
  }
}

export function shortDistanceText(
  metres: number,
  {language, distanceUnit}: Preferences,
) {
  const [amount, unit] =
    distanceUnit === 'mi'
      ? [metres / METRES_PER_FOOT, 'foot']
      : [metres, 'meter'];
  return Math.round(amount).toLocaleString(language, {style: 'unit', unit});
}
