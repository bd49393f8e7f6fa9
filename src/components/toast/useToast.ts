import {createContext, useContext} from 'react';
import type {Tone} from '../../theme';
import type {IconName} from '../Icon';

export interface ToastMessage {
  text: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
}

export const ToastContext = createContext<(message: ToastMessage) => void>(
  () => {
    throw new Error('useToast needs a ToastProvider.');
  },
);

/** Shows a result for a few seconds, in place of any earlier one. */
export const useToast = () => useContext(ToastContext);
