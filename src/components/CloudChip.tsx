import {useTranslation} from 'react-i18next';
import {useCloudLink} from '../hooks/useCarState';
import {Chip} from './Chip';

const LOOKS = {
  online: {icon: 'cloud-check', tone: 'good'},
  connecting: {icon: 'cloud-sync', tone: 'neutral'},
  car_offline: {icon: 'cloud-alert', tone: 'caution'},
  no_connection: {icon: 'cloud-off-outline', tone: 'caution'},
  session_expired: {icon: 'cloud-lock', tone: 'caution'},
} as const;

interface Props {
  vehicleId: string;
  testID?: string;
}

/** Whether the car can be reached over the internet, and if not, why. */
export function CloudChip({vehicleId, testID}: Props) {
  const {t} = useTranslation();
  const link = useCloudLink(vehicleId);
  const state = t(`cloud.${link}`);
  return (
    <Chip
      {...LOOKS[link]}
      accessible
      role="group"
      testID={testID}
      aria-label={t('cloud.label', {state})}
      label={state}
    />
  );
}
