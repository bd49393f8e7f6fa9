import type {Language, Stop} from '@fobless/protocol';
import {languageOf} from '../../i18n/createI18n';
import {selectCar} from '../cars/selectors';
import {follow} from '../follow';
import type {State} from '../slices';
import type {AppContext, AppStore} from '../types';

/** Null until vehicles and keys are known: a stop would cancel Android's start after a reboot. */
function selectWanted(state: State): boolean | null {
  const {bluetooth, background} = state.phone.permissions;
  if (bluetooth !== 'granted' || background !== 'granted') {
    return false;
  }
  const keys = state.vehicles.all.map(({id}) => selectCar(state, id).key);
  if (keys.includes('held') || keys.includes('not_recognised')) {
    return true;
  }
  const listed = state.session.user
    ? state.vehicles.loaded
    : state.phone.started;
  return listed && !keys.includes('unread') ? false : null;
}

const selectLanguage = ({phone}: State) => languageOf(phone.locale);

/** Keeps the app running out of sight for as long as this phone is a key. */
export function keepAlive(store: AppStore, {services, i18n}: AppContext): Stop {
  const {background, crashes} = services;

  function startUntilAllowed(lng: Language): Stop {
    let due = true;
    let tried = false;
    return follow(
      store,
      state => state.phone.foreground,
      foreground => {
        // Android may refuse a start from the background, and allow it on screen.
        if (due && (foreground || !tried)) {
          due = false;
          tried = true;
          background
            .start({
              title: i18n.t('notices.running.title', {lng}),
              text: i18n.t('notices.running.text', {lng}),
            })
            .catch(error => {
              due = true;
              crashes.capture(error);
            });
        }
      },
    );
  }

  return follow(store, selectWanted, wanted => {
    if (wanted === false) {
      background.stop().catch(error => crashes.capture(error));
    }
    // Starting again rewords Android's lasting notification.
    return wanted
      ? follow(store, selectLanguage, startUntilAllowed)
      : undefined;
  });
}
