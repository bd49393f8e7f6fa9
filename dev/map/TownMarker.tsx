import {Marker, type Map as MapLibre} from 'maplibre-gl';
import {useLayoutEffect, useState} from 'react';
import {createPortal} from 'react-dom';
import type {MapMarker} from '../../src/services/MapView';

function createPin(): Marker {
  const element = document.createElement('div');
  element.style.pointerEvents = 'none';
  return new Marker({element, subpixelPositioning: true});
}

export function TownMarker({map, marker}: {map: MapLibre; marker: MapMarker}) {
  const [pin] = useState(createPin);
  const {lat, lon} = marker.at;

  useLayoutEffect(() => {
    pin.setLngLat({lat, lon});
  }, [pin, lat, lon]);

  useLayoutEffect(() => {
    pin.addTo(map);
    return () => {
      pin.remove();
    };
  }, [pin, map]);

  return createPortal(marker.view, pin.getElement());
}
