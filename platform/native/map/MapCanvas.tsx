import {Camera, MapView, MarkerView} from '@rnmapbox/maps';
import {useEffect, useRef, useState, type ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import type {MapViewProps} from '../../../src/services/MapView';
import {cameraStop, toPosition} from './cameraStop';
import {Line} from './Line';

const CREDIT_MARGIN = 8;
const LOGO_WIDTH = 88;

type Props = Omit<MapViewProps, 'dark' | 'onTiles'> &
  Pick<
    ComponentProps<typeof MapView>,
    'styleURL' | 'styleJSON' | 'onDidFinishLoadingStyle' | 'onMapLoadingError'
  >;

export function MapCanvas({
  camera,
  lines,
  markers,
  interactive,
  onGesture,
  ...loading
}: Props) {
  const cameraRef = useRef<Camera>(null);
  const [firstStop] = useState(() => cameraStop({...camera, durationMs: 0}));
  const shown = useRef(camera);

  // By call and not by props, which would ignore a return to the same place.
  useEffect(() => {
    if (shown.current !== camera) {
      shown.current = camera;
      cameraRef.current?.setCamera(cameraStop(camera));
    }
  }, [camera]);

  const bottom = camera.padding.bottom + CREDIT_MARGIN;
  return (
    <MapView
      {...loading}
      style={StyleSheet.absoluteFill}
      projection="mercator"
      // Android neither clips a surface to a card's corners nor slides it with a screen.
      surfaceView={false}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{bottom, left: CREDIT_MARGIN}}
      attributionPosition={{bottom, left: CREDIT_MARGIN + LOGO_WIDTH}}
      onCameraChanged={
        onGesture && (({gestures}) => gestures.isGestureActive && onGesture())
      }>
      <Camera ref={cameraRef} defaultSettings={firstStop} />
      {lines.map(line => (
        <Line key={line.id} {...line} />
      ))}
      {markers.map(({id, at, view}) => (
        <MarkerView
          key={id}
          coordinate={toPosition(at)}
          allowOverlap
          pointerEvents="none">
          {view}
        </MarkerView>
      ))}
    </MapView>
  );
}
