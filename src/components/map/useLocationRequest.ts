import {useTranslation} from 'react-i18next';
import {usePermissions} from '../../hooks/usePermissions';

/** Why the app wants the phone's location, and the action that asks for it. */
export function useLocationRequest() {
  const {t} = useTranslation();
  const {statuses, allow} = usePermissions();
  const blocked = statuses.location === 'blocked';
  return {
    icon: 'map-marker-account-outline' as const,
    title: t('map.phone.askTitle'),
    body: t('map.phone.askBody'),
    action: {
      label: t(blocked ? 'common.openSettings' : 'common.continue'),
      onPress: () => allow('location'),
    },
  };
}
