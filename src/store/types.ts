import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {i18n} from 'i18next';
import type {PhoneKey} from '../key/PhoneKey';
import type {Services} from '../services/Services';
import type {State} from './slices';

/** What every thunk and endpoint is handed. */
export interface AppContext {
  services: Services;
  key: PhoneKey;
  i18n: i18n;
  /** Writes the cache now, rather than on a timer that a suspended app never runs. */
  flush(): Promise<unknown>;
}

export type AppDispatch = ThunkDispatch<State, AppContext, UnknownAction>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  State,
  AppContext,
  UnknownAction
>;

export interface AppStore {
  dispatch: AppDispatch;
  getState(): State;
  subscribe(listener: () => void): () => void;
}
