import type {LatLon} from '@fobless/protocol';
import {AppMap, type MapControl} from '../../components/map/AppMap';
import {CarMarker} from '../../components/map/CarMarker';
import {PhoneDot} from '../../components/map/PhoneDot';
import {headingOf, type CarPosition} from '../../components/map/position';
import {useFreshness} from '../../components/map/useFreshness';
import {useCarMotion} from '../../hooks/useCarState';
import {useVehicle} from '../../hooks/useVehicle';
import {useGlide} from './useGlide';

interface Props extends MapControl {
  car: CarPosition;
  phone?: LatLon;
}

const PHONE_DOT = <PhoneDot />;

export function LiveMarkers({car, phone, ...control}: Props) {
  const {id} = useVehicle();
  const heading = useCarMotion(id, headingOf);
  const {current} = useFreshness(id, car);
  const at = useGlide(car, control.camera.durationMs);
  const view = (
    <CarMarker heading={heading} tone={current ? 'primary' : 'neutral'} />
  );
  const others = phone ? [{id: 'phone', at: phone, view: PHONE_DOT}] : [];
  return <AppMap {...control} markers={[...others, {id: 'car', at, view}]} />;
}
