import type {Stop} from '@fobless/protocol';
import {languageOf} from '../../i18n/createI18n';
import {accountApi} from '../api/accountApi';
import {selectConnection, selectLiveSession} from '../connection/selectors';
import {follow} from '../follow';
import type {State} from '../slices';
import type {AppStore} from '../types';

const selectLocaleInUse = (state: State) =>
  state.phone.foreground &&
  selectLiveSession(state) !== null &&
  selectConnection(state) === 'online'
    ? state.phone.locale
    : null;

/**
 * Has mail and SMS follow the phone that was last opened. It does not react to
 * the account, or two phones in different languages would overrule each other forever.
 */
export const keepPreferences = (store: AppStore): Stop =>
  follow(store, selectLocaleInUse, locale => {
    const {user} = store.getState().session;
    if (!locale || !user) {
      return;
    }
    const wanted = {language: languageOf(locale), timeZone: locale.timeZone};
    if (
      user.language !== wanted.language ||
      user.timeZone !== wanted.timeZone
    ) {
      void store.dispatch(
        accountApi.endpoints.savePreferences.initiate(wanted, {track: false}),
      );
    }
  });
