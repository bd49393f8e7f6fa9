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

/** Takes the height of a banner at the top of the screen, which toasts then keep below. */
export const ToastClearanceContext = createContext<(height: number) => void>(
  () => {},
);

/** Shows a result for a few seconds, in place of any earlier one. */
export const useToast = () => useContext(ToastContext);
