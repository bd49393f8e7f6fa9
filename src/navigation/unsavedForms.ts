import {createContext, useContext} from 'react';

export const UnsavedFormsContext = createContext<Set<string> | null>(null);

/** The ids of the open forms that hold unsaved changes. */
export function useUnsavedForms(): Set<string> {
  const forms = useContext(UnsavedFormsContext);
  if (!forms) {
    throw new Error('useUnsavedForms needs an UnsavedFormsContext.');
  }
  return forms;
}
