import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {Chip} from '../Chip';
import type {CarPosition} from './position';
import {useFreshness} from './useFreshness';

interface Props {
  vehicleId: string;
  position: CarPosition;
  /** Without map tiles the badge always says "last known". */
  tiles?: boolean;
}

export function PositionBadge({vehicleId, position, tiles = true}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {now, current} = useFreshness(vehicleId, position);
  return current && tiles ? (
    <Chip tone="good" icon="access-point" label={t('map.live')} />
  ) : (
    <Chip
      tone="caution"
      icon="history"
      label={t('map.lastKnown', {ago: format.ago(position.fixAt, now)})}
    />
  );
}
