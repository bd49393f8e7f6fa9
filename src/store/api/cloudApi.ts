import {changeSchema, type Change} from '@fobless/protocol';
import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import type {Failure} from '../failure';
import type {AppThunk} from '../types';

/** The cache's tags are the subjects of the server's `changed` messages. */
export const SUBJECTS = changeSchema.shape.subject.options;

/** The account's data on the server. The files beside this one add its endpoints. */
export const cloudApi = createApi({
  reducerPath: 'cloudApi',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: SUBJECTS,
  endpoints: () => ({}),
});

export type CloudState = Parameters<
  typeof cloudApi.util.selectInvalidatedBy
>[0];

/** A thunk that needs nothing but this cache. */
export type CloudThunk<Result = Promise<void>> = ThunkAction<
  Result,
  CloudState,
  unknown,
  UnknownAction
>;

export interface OfVehicle {
  vehicleId: string;
}

export const tagOf =
  (type: Change['subject']) =>
  (_result: unknown, _error: unknown, {vehicleId}: OfVehicle) => [
    {type, id: vehicleId},
  ];

/** Resolves once each fetch that is under way has come or failed. */
export const fetchesSettled =
  (): ThunkAction<Promise<void>, unknown, unknown, UnknownAction> =>
  async dispatch => {
    await Promise.all(dispatch(cloudApi.util.getRunningQueriesThunk()));
  };

/** Fetches again all that is on show. */
export const refreshEverything = (): AppThunk => async dispatch => {
  // The cache holds an invalidation back for as long as a call is under way.
  await dispatch(fetchesSettled());
  dispatch(cloudApi.util.invalidateTags(SUBJECTS));
  await dispatch(fetchesSettled());
};
