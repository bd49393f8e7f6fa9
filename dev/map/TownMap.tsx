import {LngLat, LngLatBounds, Map as MapLibre, setWorkerUrl} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {MapViewProps} from '../../src/services/MapView';
import {GRID_IMAGE, gridImage} from './grid';
import {mapStyle} from './mapStyle';
import {moveCamera} from './moveCamera';
import {EXTENT_M, PARKING_PLACE} from './plan';
import {TownMarker} from './TownMarker';

setWorkerUrl(workerUrl);

const TOWN_BOUNDS = LngLatBounds.fromLngLat(
  LngLat.convert(PARKING_PLACE),
  EXTENT_M,
);
const FILL = {position: 'absolute', inset: 0, isolation: 'isolate'} as const;

export function TownMap(props: MapViewProps & {tiles: boolean}) {
  const {dark, camera, lines, markers, interactive, tiles} = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | null>(null);
  const movedByHand = useRef(false);

  const reportTiles = useEffectEvent((of: MapLibre) =>
    props.onTiles?.(tiles && of.getBounds().intersects(TOWN_BOUNDS)),
  );
  const reportGesture = useEffectEvent(() => {
    movedByHand.current = true;
    props.onGesture?.();
  });
  const reframe = useEffectEvent((of: MapLibre) => {
    if (!movedByHand.current) {
      moveCamera(of, {...camera, durationMs: 0});
    }
  });

  useEffect(() => {
    const created = new MapLibre({
      container: container.current!,
      interactive,
      attributionControl: false,
      dragRotate: false,
      maxPitch: 0,
      maxZoom: 19,
      zoom: 15,
      fadeDuration: 0,
    });
    created.on('style.load', () => {
      if (!created.hasImage(GRID_IMAGE)) {
        created.addImage(GRID_IMAGE, gridImage());
      }
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    created.on('movestart', event => event.originalEvent && reportGesture());
    // A single notch of the wheel starts a move that names no cause.
    created.on('wheel', () => reportGesture());
    created.on('moveend', () => reportTiles(created));
    created.on('resize', () => reframe(created));
    reframe(created);
    setMap(created);
    return () => created.remove();
  }, [interactive]);

  useEffect(() => {
    if (map) {
      map.setStyle(mapStyle(dark, tiles, lines));
      reportTiles(map);
    }
  }, [map, dark, tiles, lines]);

  useEffect(() => {
    if (map) {
      movedByHand.current = false;
      moveCamera(map, camera);
    }
  }, [map, camera]);

  return (
    <div ref={container} style={FILL}>
      {map &&
        markers.map((marker, level) => (
          <TownMarker key={marker.id} map={map} marker={marker} level={level} />
        ))}
    </div>
  );
}
