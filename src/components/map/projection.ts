import {wrapDegrees, type LatLon} from '@fobless/protocol';
import type {MapCamera} from '../../services/MapView';
import {cornersOf, STREET_ZOOM} from './frames';

const WORLD_AT_ZOOM_0 = 512;
const MAX_LAT = 85;

/** Web Mercator's northing, in degrees of longitude. */
function northing(lat: number): number {
  const radians = (Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)) * Math.PI) / 180;
  return (Math.asinh(Math.tan(radians)) * 180) / Math.PI;
}

/** Where a camera puts each place in a view of this size. */
export function projection(
  {frame, padding}: Pick<MapCamera, 'frame' | 'padding'>,
  size: {width: number; height: number},
): (place: LatLon) => {x: number; y: number} {
  const width = Math.max(1, size.width - padding.left - padding.right);
  const height = Math.max(1, size.height - padding.top - padding.bottom);
  const [from, to] = cornersOf(frame);
  const [south, north] = [northing(from.lat), northing(to.lat)];
  const scale =
    'center' in frame
      ? (WORLD_AT_ZOOM_0 * 2 ** (frame.zoom ?? STREET_ZOOM)) / 360
      : Math.min(width / (to.lon - from.lon), height / (north - south));
  const middleLon = (from.lon + to.lon) / 2;
  return ({lat, lon}) => ({
    x: padding.left + width / 2 + wrapDegrees(lon - middleLon) * scale,
    y: padding.top + height / 2 + ((south + north) / 2 - northing(lat)) * scale,
  });
}
