import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/confirm/useConfirm';
import {useLocationRequest} from '../../components/map/useLocationRequest';
import {useToast} from '../../components/toast/useToast';
import type {PhoneWhereabouts} from '../../hooks/usePhonePosition';

/** Gives a check that the phone can be shown. It explains the permission before the system asks. */
export function useLocationConsent(status: PhoneWhereabouts['status']) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const {action, ...request} = useLocationRequest();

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
    const agreed = await confirm({
      ...request,
      confirmLabel: action.label,
      cancelLabel: t('common.notNow'),
    });
    if (agreed) {
      await action.onPress();
    }
    return agreed;
  };
}
