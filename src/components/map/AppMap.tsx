import {useServices} from '../../hooks/useServices';
import type {LineLayer, MapViewProps} from '../../services/MapView';
import {useTheme} from '../../theme';
import {PlainMap} from './PlainMap';

/** What a screen needs to steer a map. */
export type MapControl = Pick<MapViewProps, 'camera' | 'onGesture' | 'onTiles'>;

type Props = MapControl &
  Pick<MapViewProps, 'markers'> &
  Partial<Pick<MapViewProps, 'lines' | 'interactive'>>;

const NO_LINES: LineLayer[] = [];

export function AppMap({lines = NO_LINES, interactive = true, ...rest}: Props) {
  const MapView = useServices().MapView ?? PlainMap;
  const {dark} = useTheme();
  return (
    <MapView {...rest} dark={dark} lines={lines} interactive={interactive} />
  );
}
