import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {usePermissions} from '../../hooks/usePermissions';
import type {PhoneWhereabouts} from '../../hooks/usePhonePosition';

/** Says what keeps the phone from knowing where it is. */
export function PhoneNotice({status}: Pick<PhoneWhereabouts, 'status'>) {
  const {t} = useTranslation();
  const {statuses, allow} = usePermissions();
  if (status === 'no_permission') {
    const blocked = statuses.location === 'blocked';
    return (
      <Notice
        icon="map-marker-account-outline"
        title={t('map.phone.askTitle')}
        body={t('map.phone.askBody')}
        action={{
          label: t(blocked ? 'common.openSettings' : 'common.continue'),
          onPress: () => allow('location'),
        }}
      />
    );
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
