import {useTranslation} from 'react-i18next';
import {Text} from '../Text';
import type {CarPosition} from './position';
import {useFreshness} from './useFreshness';

interface Props {
  vehicleId: string;
  position: CarPosition;
}

/** With no streets the badge says "last known" even of a car that is reporting. This says why. */
export function StillUpdating({vehicleId, position}: Props) {
  const {t} = useTranslation();
  return useFreshness(vehicleId, position).current ? (
    <Text variant="caption" tone="neutral">
      {t('map.stillUpdating')}
    </Text>
  ) : null;
}
