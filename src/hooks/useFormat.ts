import {createContext, useContext} from 'react';
import type {Format} from '../i18n/createFormat';

/** One `Format` serves the whole app, so that a list's rows share its Intl objects. */
export const FormatContext = createContext<Format | null>(null);

export function useFormat(): Format {
  const format = useContext(FormatContext);
  if (!format) {
    throw new Error('useFormat needs a FormatContext.');
  }
  return format;
}
