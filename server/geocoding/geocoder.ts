import type {LatLon} from '@fobless/protocol';
import type {Context} from '../context';
import {askNominatim} from './nominatim';
import {loadTowns, type NearestTown} from './towns';

type Geocoder = (place: LatLon) => Promise<string | null>;

/** Names a place by its street if a Nominatim server is set and answers, or else by the nearest town. */
export function createGeocoder({settings, log}: Context): Geocoder {
  const {nominatimUrl} = settings;
  let towns: Promise<NearestTown> | undefined;
  const loadedTowns = () =>
    (towns ??= loadTowns().catch((error: unknown) => {
      towns = undefined;
      throw error;
    }));

  return async place => {
    const street =
      nominatimUrl &&
      (await askNominatim(nominatimUrl, place).catch((err: unknown) =>
        log.warn({err}, 'no answer from Nominatim'),
      ));
    return street || (await loadedTowns())(place);
  };
}
