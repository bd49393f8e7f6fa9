import {useTranslation} from 'react-i18next';
import {Pin} from './Pin';

export function PhoneDot() {
  const {t} = useTranslation();
  return <Pin label={t('map.phoneMarker')} tone="accent" size={20} />;
}
