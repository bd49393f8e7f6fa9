import {useMemo, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {MapCamera, MapFrame} from '../../services/MapView';
import {space, TARGET} from '../../theme';
import type {MapControl} from './AppMap';

/** Room for half a marker at the edge of a frame. */
const MARGIN = 36;

/** The camera of a full-screen map. It keeps `frame` clear of the sheet until the owner moves the map. */
export function useMapStage(frame: MapFrame, moveMs = 400) {
  const {top} = useSafeAreaInsets();
  const durationMs = useReducedMotion() ? 0 : moveMs;
  const [sheetHeight, setSheetHeight] = useState(0);
  const [tiles, setTiles] = useState(true);
  const [held, setHeld] = useState<MapCamera | null>(null);

  // The map moves when the camera's identity changes: never while held, and once on release.
  const camera = useMemo(() => {
    const padding = {
      top: top + space.sm + TARGET + MARGIN,
      right: MARGIN,
      bottom: sheetHeight + MARGIN,
      left: MARGIN,
    };
    return held ?? {frame, padding, durationMs};
  }, [held, frame, top, sheetHeight, durationMs]);

  const control: MapControl = {
    camera,
    onGesture: () => setHeld(camera),
    onTiles: setTiles,
  };
  return {
    control,
    tiles,
    movedByHand: held !== null,
    recentre: () => setHeld(null),
    sheetHeight,
    setSheetHeight,
  };
}

export type Stage = ReturnType<typeof useMapStage>;
