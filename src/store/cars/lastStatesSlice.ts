import type {VehicleState} from '@fobless/protocol';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The stored copy of each car's state. It trails the live one, which changes too often to write. */
export const lastStatesSlice = createSlice({
  name: 'lastStates',
  initialState: [] as VehicleState[],
  reducers: {
    statesKept: (_kept, {payload}: PayloadAction<VehicleState[]>) => payload,
  },
});

export const {statesKept} = lastStatesSlice.actions;
