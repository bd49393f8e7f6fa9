import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type Appearance = 'system' | 'light' | 'dark';

interface Install {
  /** The server knows this phone by it. Empty until the first sign-in. */
  id: string;
  appearance: Appearance;
}

const initialState: Install = {id: '', appearance: 'system'};

/** All that stays on the phone from one account to the next. */
export const installSlice = createSlice({
  name: 'install',
  initialState,
  reducers: {
    installed(install, {payload}: PayloadAction<string>) {
      install.id = payload;
    },
    appearanceChosen(install, {payload}: PayloadAction<Appearance>) {
      install.appearance = payload;
    },
  },
});

export const {installed, appearanceChosen} = installSlice.actions;
