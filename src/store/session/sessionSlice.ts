import type {Session, User} from '@fobless/protocol';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

interface SessionState {
  user: User | null;
  /** The server no longer takes the token. Cache and keys go on working. */
  expired: boolean;
  /** The `seq` of the last alert that this phone announced. */
  alertCursor: number;
  /** Where this phone last had a sign-in link sent. */
  mailedTo: string | null;
}

const initialState: SessionState = {
  user: null,
  expired: false,
  alertCursor: 0,
  mailedTo: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signInMailed(session, {payload}: PayloadAction<string>) {
      session.mailedTo = payload;
    },
    signedIn: (session, {payload}: PayloadAction<Omit<Session, 'token'>>) => ({
      ...initialState,
      user: payload.user,
      // What happened while the session was expired is still to be announced.
      alertCursor: session.user ? session.alertCursor : payload.alertCursor,
    }),
    sessionRecovered: (
      _lost,
      {payload}: PayloadAction<Omit<Session, 'token'>>,
    ) => ({...initialState, ...payload}),
    accountRead(session, {payload}: PayloadAction<User>) {
      if (session.user?.id === payload.id) {
        session.user = copyWithStructuralSharing(session.user, payload);
      }
    },
    alertsAnnounced(session, {payload}: PayloadAction<number>) {
      session.alertCursor = Math.max(session.alertCursor, payload);
    },
    sessionExpired(session) {
      session.expired = session.user !== null;
    },
    signedOut: () => initialState,
  },
});

export const {
  signInMailed,
  signedIn,
  sessionRecovered,
  accountRead,
  alertsAnnounced,
  sessionExpired,
  signedOut,
} = sessionSlice.actions;
