import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/confirm/useConfirm';
import {useBackGuard} from './useBackGuard';

/** Asks before the owner goes back from a screen with unsaved changes. */
export function useDiscardGuard(dirty: boolean): void {
  const {t} = useTranslation();
  const confirm = useConfirm();
  useBackGuard(dirty, () =>
    confirm({
      icon: 'pencil-off-outline',
      tone: 'caution',
      title: t('common.discardTitle'),
      body: t('common.discardBody'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
    }),
  );
}
