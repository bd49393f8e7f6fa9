import {useTranslation} from 'react-i18next';
import {useLocationRequest} from '../../components/map/useLocationRequest';
import {Notice} from '../../components/Notice';

/** Says what keeps the phone from knowing where it is. */
export function PhoneNotice({status}: {status: 'no_permission' | 'failed'}) {
  const {t} = useTranslation();
  const request = useLocationRequest();
  return status === 'no_permission' ? (
    <Notice {...request} />
  ) : (
    <Notice
      tone="caution"
      icon="crosshairs-off"
      title={t('map.phone.failedTitle')}
      body={t('map.phone.failedBody')}
    />
  );
}
