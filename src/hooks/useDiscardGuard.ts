import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/confirm/useConfirm';
import {useBackGuard} from './useBackGuard';

/** Asks whether unsaved changes may be thrown away. */
export function useDiscardQuestion(): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        icon: 'pencil-off-outline',
        tone: 'caution',
        title: t('common.discardTitle'),
        body: t('common.discardBody'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
      }),
    [confirm, t],
  );
}

/** Asks before the owner goes back from a screen with unsaved changes. */
export function useDiscardGuard(dirty: boolean): void {
  useBackGuard(dirty, useDiscardQuestion());
}
