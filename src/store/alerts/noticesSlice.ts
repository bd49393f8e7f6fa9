import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {vehicleRemoved} from '../vehicles/vehiclesSlice';
import type {NoticeTarget} from './noticeTarget';

/** Something to tell the owner, as a banner or as a notification. */
export interface Notice {
  /** A later one with the same id replaces it. */
  id: string;
  title: string;
  body: string;
  urgent: boolean;
  target: NoticeTarget;
}

/** The banners that wait to be seen. The first is on screen, and urgent ones go first. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [] as Notice[],
  reducers: {
    noticeRaised(notices, {payload}: PayloadAction<Notice>) {
      const all = [...notices.filter(({id}) => id !== payload.id), payload];
      return [
        ...all.filter(({urgent}) => urgent),
        ...all.filter(({urgent}) => !urgent),
      ];
    },
    noticeDismissed: (notices, {payload}: PayloadAction<string>) =>
      notices.filter(({id}) => id !== payload),
  },
  extraReducers: builder =>
    builder.addCase(vehicleRemoved, (notices, {payload}) =>
      notices.filter(({target}) => target.vehicleId !== payload),
    ),
});

export const {noticeRaised, noticeDismissed} = noticesSlice.actions;
