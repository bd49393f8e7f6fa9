import type {LatLon, VehicleEvent} from '@fobless/protocol';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EVENT_LOOKS} from '../../components/eventLooks';
import {AppMap} from '../../components/map/AppMap';
import {Fact} from '../../components/map/Fact';
import {frameOn} from '../../components/map/frames';
import {MapStage} from '../../components/map/MapStage';
import {NoStreets} from '../../components/map/NoStreets';
import {Pin} from '../../components/map/Pin';
import {coordinatesText} from '../../components/map/position';
import {useMapStage} from '../../components/map/useMapStage';
import {useVehicle} from '../../hooks/useVehicle';
import {EventHeading} from './EventHeading';

interface Props extends LatLon {
  event: VehicleEvent;
  action: ReactNode;
}

/** The event's own sign marks the place, and not the car's: the car may have moved on. */
export function EventPlace({event, lat, lon, action}: Props) {
  const {t} = useTranslation();
  const {nickname} = useVehicle();
  const stage = useMapStage(useMemo(() => frameOn({lat, lon}), [lat, lon]));
  const at = {lat, lon};
  const title = t('map.event.place');
  const view = <Pin {...EVENT_LOOKS[event.type]} label={title} size={46} />;
  return (
    <MapStage
      stage={stage}
      title={title}
      map={<AppMap {...stage.control} markers={[{id: 'event', at, view}]} />}
      summary={
        <>
          <EventHeading event={event} />
          {!stage.tiles && <NoStreets at={at} />}
          {action}
        </>
      }>
      <Fact label={t('map.event.car')} value={nickname} />
      <Fact label={t('map.coordinates')} value={coordinatesText(at)} />
    </MapStage>
  );
}
