import {useCallback, useState, type ReactNode} from 'react';
import {useServices} from '../../hooks/useServices';
import type {HapticKind} from '../../services/Haptics';
import type {Tone} from '../../theme';
import {Toast} from './Toast';
import {
  ToastClearanceContext,
  ToastContext,
  type ToastMessage,
} from './useToast';

const HAPTICS: Partial<Record<Tone, HapticKind>> = {
  good: 'success',
  caution: 'warning',
  danger: 'error',
};

export function ToastProvider({children}: {children: ReactNode}) {
  const {haptics} = useServices();
  const [shown, setShown] = useState<ToastMessage & {id: number; tone: Tone}>();

  const [clearance, setClearance] = useState(0);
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
      <ToastClearanceContext value={setClearance}>
        {children}
      </ToastClearanceContext>
      {shown && (
        <Toast key={shown.id} {...shown} clearance={clearance} onDone={hide} />
      )}
    </ToastContext>
  );
}
