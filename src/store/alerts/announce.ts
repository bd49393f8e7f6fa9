import type {AppThunk} from '../types';
import {noticeRaised, type Notice} from './noticesSlice';
import {linkTo} from './noticeTarget';

/** Shows a banner while the app is on screen, and a notification otherwise. */
export const announce =
  (notice: Notice): AppThunk =>
  async (dispatch, getState, {services, i18n}) => {
    if (getState().phone.foreground) {
      dispatch(noticeRaised(notice));
      return;
    }
    const {urgent, target, ...text} = notice;
    const id = urgent ? 'urgent' : 'activity';
    await services.notifier
      .show({
        ...text,
        channel: {id, name: i18n.t(`notices.channels.${id}`)},
        link: linkTo(target),
      })
      .catch(error => services.crashes.capture(error, target.vehicleId));
  };
