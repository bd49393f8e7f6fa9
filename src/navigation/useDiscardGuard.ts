import {useCallback, useEffect, useId} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/confirm/useConfirm';
import {useUnsavedForms} from './unsavedForms';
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

/** Asks before a screen with unsaved changes is left, by going back or for another car. */
export function useDiscardGuard(dirty: boolean): void {
  const unsaved = useUnsavedForms();
  const id = useId();
  useBackGuard(dirty, useDiscardQuestion());
  useEffect(() => {
    if (dirty) {
      unsaved.add(id);
      return () => {
        unsaved.delete(id);
      };
    }
  }, [dirty, id, unsaved]);
}

/** Gives the check to make before all open screens are closed at once. */
export function useMayCloseScreens(): () => Promise<boolean> {
  const unsaved = useUnsavedForms();
  const mayDiscard = useDiscardQuestion();
  return async () => unsaved.size === 0 || mayDiscard();
}
