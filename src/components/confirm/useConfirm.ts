import {createContext, useContext} from 'react';
import type {IconName} from '../Icon';

export interface Question {
  icon: IconName;
  title: string;
  body: string;
  /** A further risk, set apart. */
  warning?: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: 'primary' | 'caution' | 'danger';
}

export const ConfirmContext = createContext<
  (question: Question) => Promise<boolean>
>(() => Promise.reject(new Error('useConfirm needs a ConfirmProvider.')));

/** Asks in a centred card. Only a press on the confirming button gives true. */
export const useConfirm = () => useContext(ConfirmContext);
