import type {LatLon} from '@fobless/protocol';
import type {CameraStop} from '@rnmapbox/maps';
import type {MapCamera} from '../../../src/services/MapView';

export const toPosition = ({lat, lon}: LatLon): [number, number] => [lon, lat];

export function cameraStop({
  frame,
  padding,
  durationMs,
}: MapCamera): CameraStop {
  // Following moves at an even pace, so that one fix runs into the next.
  const glide = 'center' in frame ? 'linearTo' : 'easeTo';
  return {
    ...('center' in frame
      ? {centerCoordinate: toPosition(frame.center), zoomLevel: frame.zoom}
      : {
          bounds: {
            sw: toPosition(frame.southWest),
            ne: toPosition(frame.northEast),
          },
        }),
    padding: {
      paddingTop: padding.top,
      paddingRight: padding.right,
      paddingBottom: padding.bottom,
      paddingLeft: padding.left,
    },
    animationDuration: durationMs,
    animationMode: durationMs > 0 ? glide : 'none',
  };
}
