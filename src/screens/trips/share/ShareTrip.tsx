import type {Trip, TripPoint} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {useServices} from '../../../hooks/useServices';
import {useVehicle} from '../../../hooks/useVehicle';
import {localStamp} from './localStamp';
import {ShareButton} from './ShareButton';
import {tripGpx} from './tripGpx';

export function ShareTrip({trip, points}: {trip: Trip; points: TripPoint[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {device} = useServices();
  const {nickname} = useVehicle();

  const makeFile = () => {
    const start = localStamp(format, device.locale().timeZone)(trip.startAt);
    return {
      name: `fobless-trip-${start.replace(/\D/g, '-')}.gpx`,
      mimeType: 'application/gpx+xml',
      text: tripGpx(`${nickname}, ${start}`, points),
    };
  };

  return (
    <ShareButton
      label={t('playback.share')}
      variant="floating"
      makeFile={makeFile}
    />
  );
}
