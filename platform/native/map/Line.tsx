import {LineLayer as Layer, ShapeSource} from '@rnmapbox/maps';
import {memo} from 'react';
import type {LineLayer} from '../../../src/services/MapView';

const ROUND = {lineCap: 'round', lineJoin: 'round'} as const;

/** Memoised, because each render of a source turns its whole shape into JSON. */
export const Line = memo(({id, shape, color, width}: LineLayer) => (
  // Mapbox's own thinning would drop a short red stretch from a long trip.
  <ShapeSource id={id} shape={shape} tolerance={0}>
    <Layer
      id={`fobless-${id}`}
      style={{...ROUND, lineColor: color, lineWidth: width}}
    />
  </ShapeSource>
));
