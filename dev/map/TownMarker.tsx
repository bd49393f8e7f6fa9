import {Marker, type Map as MapLibre} from 'maplibre-gl';
import {useLayoutEffect, useState} from 'react';
import {createPortal} from 'react-dom';
import type {MapMarker} from '../../src/services/MapView';

function createPin(): Marker {
  const element = document.createElement('div');
  element.style.pointerEvents = 'none';
  return new Marker({element, subpixelPositioning: true});
}

interface Props {
  map: MapLibre;
  marker: MapMarker;
  /** Higher ones lie on top. */
  level: number;
}

export function TownMarker({map, marker, level}: Props) {
  const [pin] = useState(createPin);
  const {lat, lon} = marker.at;

  useLayoutEffect(() => {
    pin.setLngLat({lat, lon});
    pin.getElement().style.zIndex = String(level);
  }, [pin, lat, lon, level]);

  useLayoutEffect(() => {
    pin.addTo(map);
    return () => {
      pin.remove();
    };
  }, [pin, map]);

  return createPortal(marker.view, pin.getElement());
}
