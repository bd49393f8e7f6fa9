import {useTranslation} from 'react-i18next';
import {useToast} from '../components/toast/useToast';
import {errorText} from '../i18n/errorText';

interface Words {
  /** Left out where the screen itself shows the success. */
  done?: string;
  failed: string;
}

/** Waits for a mutation, toasts how it went, and gives whether it succeeded. */
export function useOutcomeToast() {
  const {t} = useTranslation();
  const toast = useToast();
  return async (
    mutation: Promise<{error?: unknown}>,
    {done, failed}: Words,
  ) => {
    const {error} = await mutation;
    if (error) {
      toast({tone: 'danger', text: failed, detail: errorText(t, error)});
    } else if (done) {
      toast({text: done});
    }
    return !error;
  };
}
