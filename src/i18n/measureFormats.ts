import {fromKm, speedText, type DistanceUnit} from '@fobless/protocol';

/** What a short way is measured in, and up to how many of them. */
const SHORT_UNITS = {
  km: {symbol: 'm', metres: 1},
  mi: {symbol: 'ft', metres: 0.3048},
} as const;
const SHORT_BELOW = 1000;

/** Numbers, distances and speeds. The units' symbols are the same in every language. */
export function measureFormats(tag: string, distanceUnit: DistanceUnit) {
  const byDigits: Intl.NumberFormat[] = [];
  const number = (value: number, digits = 0) =>
    (byDigits[digits] ??= new Intl.NumberFormat(tag, {
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    })).format(value);

  const distance = (km: number) => {
    const value = fromKm(km, distanceUnit);
    return `${number(value, value < 99.95 ? 1 : 0)} ${distanceUnit}`;
  };

  return {
    distanceUnit,
    number,
    distance,
    speed: (kmh: number) => speedText(kmh, distanceUnit),
    /** A way on foot: metres or feet while it is short. */
    range(metres: number) {
      const short = SHORT_UNITS[distanceUnit];
      const value = Math.round(metres / short.metres);
      return value < SHORT_BELOW
        ? `${number(value)} ${short.symbol}`
        : distance(metres / 1000);
    },
  };
}
