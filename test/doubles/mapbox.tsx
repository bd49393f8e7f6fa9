import {useImperativeHandle} from 'react';
import {View} from 'react-native';

/** What @rnmapbox/maps would have sent to its native half. */
export const calls: [string, unknown][] = [];

export async function setAccessToken(token: string) {
  await Promise.resolve();
  calls.push(['token', token]);
}

export function setTelemetryEnabled(enabled: boolean) {
  calls.push(['telemetry', enabled]);
}

export const MapView = (props: object) => <View testID="map" {...props} />;

export const MarkerView = (props: object) => (
  <View testID="marker" {...props} />
);

export const LineLayer = () => null;

/** The real one turns its shape into JSON at each render. */
export function ShapeSource({id, children}: any) {
  calls.push(['shape', id]);
  return children;
}

export function Camera({ref}: any) {
  useImperativeHandle(ref, () => ({
    setCamera: (stop: object) => calls.push(['camera', stop]),
  }));
  return null;
}
