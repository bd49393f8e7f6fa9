import type {LatLon} from '@fobless/protocol';
import type {FeatureCollection, LineString} from 'geojson';
import type {ComponentType, ReactElement} from 'react';

/** Lines of one colour, with round joins and caps. Later layers lie on top. */
export interface LineLayer {
  id: string;
  /** Sent to the map again only when its identity changes. */
  shape: FeatureCollection<LineString>;
  color: string;
  width: number;
}

/** A view of the app's own, centred on a place. */
export interface MapMarker {
  id: string;
  at: LatLon;
  view: ReactElement;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Without a zoom, the map keeps its own. Bounds across the antimeridian have an east beyond 180. */
export type MapFrame =
  {center: LatLon; zoom?: number} | {southWest: LatLon; northEast: LatLon};

export interface MapCamera {
  frame: MapFrame;
  /** The edges that the app's own views cover. */
  padding: MapPadding;
  durationMs: number;
}

export interface MapViewProps {
  dark: boolean;
  /** The map starts here, and moves each time this object's identity changes. North stays up. */
  camera: MapCamera;
  lines: LineLayer[];
  markers: MapMarker[];
  interactive: boolean;
  /** The owner dragged or pinched the map. */
  onGesture?(): void;
  /** Whether streets can be drawn. Lines and markers are drawn either way. */
  onTiles?(available: boolean): void;
}

/** Fills its parent. */
export type MapView = ComponentType<MapViewProps>;
