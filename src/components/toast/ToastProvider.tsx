import {useCallback, useState, type ReactNode} from 'react';
import {useServices} from '../../hooks/useServices';
import type {HapticKind} from '../../services/Haptics';
import type {Tone} from '../../theme';
import {Toast} from './Toast';
import {ToastContext, type ToastMessage} from './useToast';

const HAPTICS: Partial<Record<Tone, HapticKind>> = {
  good: 'success',
  caution: 'warning',
  danger: 'error',
};

export function ToastProvider({children}: {children: ReactNode}) {
  const {haptics} = useServices();
  const [shown, setShown] = useState<ToastMessage & {id: number; tone: Tone}>();

  const show = useCallback(
    ({tone = 'good', ...message}: ToastMessage) => {
      haptics.play(HAPTICS[tone] ?? 'tap');
      setShown(last => ({...message, tone, id: (last?.id ?? 0) + 1}));
    },
    [haptics],
  );
  const hide = useCallback(() => setShown(undefined), []);

  return (
    <ToastContext value={show}>
      {children}
      {shown && <Toast key={shown.id} {...shown} onDone={hide} />}
    </ToastContext>
  );
}
