import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/confirm/useConfirm';
import {useToast} from '../../components/toast/useToast';
import {usePermissions} from '../../hooks/usePermissions';
import type {PhoneWhereabouts} from '../../hooks/usePhonePosition';

/** Gives a check that the phone can be shown. It explains the permission before the system asks. */
export function useLocationConsent(status: PhoneWhereabouts['status']) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const {statuses, allow} = usePermissions();

  return async (): Promise<boolean> => {
    if (status === 'failed') {
      toast({
        tone: 'caution',
        text: t('map.phone.failedTitle'),
        detail: t('map.phone.failedBody'),
      });
      return false;
    }
    if (status !== 'no_permission') {
      return true;
    }
    const blocked = statuses.location === 'blocked';
    const agreed = await confirm({
      icon: 'map-marker-account-outline',
      title: t('map.phone.askTitle'),
      body: t('map.phone.askBody'),
      confirmLabel: t(blocked ? 'common.openSettings' : 'common.continue'),
      cancelLabel: t('common.notNow'),
    });
    if (agreed) {
      await allow('location');
    }
    return agreed;
  };
}
