import {useTranslation} from 'react-i18next';
import {useCloudLink} from '../../hooks/useCarState';
import {EmptyState} from '../page/EmptyState';
import {MapSkeleton} from './MapSkeleton';

/** Says why a car has no position to show. */
export function NoPosition({vehicleId}: {vehicleId: string}) {
  const {t} = useTranslation();
  const link = useCloudLink(vehicleId);
  if (link === 'connecting') {
    return <MapSkeleton />;
  }
  const offline = link === 'no_connection' || link === 'session_expired';
  return (
    <EmptyState
      icon={offline ? 'cloud-off-outline' : 'map-marker-question-outline'}
      title={t('map.noPosition.title')}
      body={t(offline ? 'map.noPosition.offline' : 'map.noPosition.body')}
    />
  );
}
