import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {signedIn, signedOut} from '../session/sessionSlice';

interface ConnectionState {
  network: boolean;
  /** Whether the server answered when last asked on this network. Null until it is. */
  reached: boolean | null;
  /** Rises each time the Api's token changes: 0 until the keychain has answered. */
  sessionNo: number;
}

const initialState: ConnectionState = {
  network: true,
  reached: null,
  sessionNo: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(connection, {payload}: PayloadAction<boolean>) {
      if (connection.network !== payload) {
        connection.network = payload;
        connection.reached = null;
      }
    },
    serverReached(connection, {payload}: PayloadAction<boolean>) {
      connection.reached = payload;
    },
    tokenRestored(connection) {
      connection.sessionNo += 1;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, connection => {
        connection.sessionNo += 1;
        connection.reached = true;
      })
      .addCase(signedOut, connection => {
        connection.sessionNo += 1;
      }),
});

export const {networkChanged, serverReached, tokenRestored} =
  connectionSlice.actions;
