import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {useServices} from '../../../hooks/useServices';
import {useVehicle} from '../../../hooks/useVehicle';
import {useLazyAllTripsQuery} from '../../../store/api/tripApi';
import {ShareButton} from './ShareButton';
import {tripsCsv} from './tripsCsv';

export function ShareTrips() {
  const {t} = useTranslation();
  const format = useFormat();
  const {clock, device} = useServices();
  const {id: vehicleId, nickname} = useVehicle();
  const [readAllTrips] = useLazyAllTripsQuery();

  const makeFile = async () => {
    const trips = await readAllTrips({vehicleId}).unwrap();
    const {timeZone} = device.locale();
    return {
      name: `fobless-trips-${format.dayKey(clock.now())}.csv`,
      mimeType: 'text/csv',
      text: tripsCsv(trips, {t, format, timeZone, nickname}),
    };
  };

  return (
    <ShareButton
      label={t('trips.share')}
      variant="outlined"
      makeFile={makeFile}
    />
  );
}
