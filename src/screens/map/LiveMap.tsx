import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {frameAround} from '../../components/map/frames';
import {MapStage} from '../../components/map/MapStage';
import type {CarPosition} from '../../components/map/position';
import {useMapStage} from '../../components/map/useMapStage';
import {useInView} from '../../hooks/useInView';
import {usePhonePosition} from '../../hooks/usePhonePosition';
import {LiveDetails} from './LiveDetails';
import {LiveMarkers} from './LiveMarkers';
import {LiveSummary} from './LiveSummary';
import {useLocationConsent} from './useLocationConsent';

/** A moving car reports about this often, so each move ends as the next begins. */
const FIX_INTERVAL_MS = 1000;

export function LiveMap({position}: {position: CarPosition}) {
  const {t} = useTranslation();
  const phone = usePhonePosition();
  const canShowPhone = useLocationConsent(phone.status);
  const [subject, setSubject] = useState<'car' | 'both'>('car');

  const {lat, lon} = position;
  const companion = subject === 'both' ? phone.position : undefined;
  const frame = useMemo(
    () => frameAround(companion ? [{lat, lon}, companion] : [{lat, lon}]),
    [lat, lon, companion],
  );
  const stage = useMapStage(frame, useInView() ? FIX_INTERVAL_MS : 0);

  const follow = (next: typeof subject) => {
    setSubject(next);
    stage.recentre();
  };
  const look = (of: typeof subject) =>
    subject === of && !stage.movedByHand ? 'filled' : 'floating';

  return (
    <MapStage
      tab
      stage={stage}
      map={
        <LiveMarkers {...stage.control} car={position} phone={phone.position} />
      }
      controls={
        <>
          <IconButton
            variant={look('both')}
            icon="map-marker-distance"
            label={t('map.showMe')}
            onPress={async () => (await canShowPhone()) && follow('both')}
          />
          <IconButton
            variant={look('car')}
            icon={look('car') === 'filled' ? 'crosshairs-gps' : 'crosshairs'}
            label={t('map.follow')}
            onPress={() => follow('car')}
          />
        </>
      }
      summary={
        <LiveSummary
          car={position}
          phone={phone.position}
          tiles={stage.tiles}
        />
      }>
      <LiveDetails car={position} />
    </MapStage>
  );
}
