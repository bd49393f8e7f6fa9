import {useTranslation} from 'react-i18next';
import {useLocationRequest} from '../../components/map/useLocationRequest';
import {Notice} from '../../components/Notice';
import type {PhoneWhereabouts} from '../../hooks/usePhonePosition';

/** Says what keeps the phone from knowing where it is. */
export function PhoneNotice({status}: Pick<PhoneWhereabouts, 'status'>) {
  const {t} = useTranslation();
  const request = useLocationRequest();
  if (status === 'no_permission') {
    return <Notice {...request} />;
  }
  return (
    status === 'failed' && (
      <Notice
        tone="caution"
        icon="crosshairs-off"
        title={t('map.phone.failedTitle')}
        body={t('map.phone.failedBody')}
      />
    )
  );
}
