import type {InputOf} from '@fobless/protocol';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type Sos = InputOf<'logSos'>;

/** SOS events that the server does not have yet. */
export const sosSlice = createSlice({
  name: 'sos',
  initialState: [] as Sos[],
  reducers: {
    sosQueued: (waiting, {payload}: PayloadAction<Sos>) => [
      ...waiting.filter(({id}) => id !== payload.id),
      payload,
    ],
    sosSettled: (waiting, {payload}: PayloadAction<string>) =>
      waiting.filter(({id}) => id !== payload),
  },
});

export const {sosQueued, sosSettled} = sosSlice.actions;
