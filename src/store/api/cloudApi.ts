import {changeSchema, type Change} from '@fobless/protocol';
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

export interface OfVehicle {
  vehicleId: string;
}

export const tagOf =
  (type: Change['subject']) =>
  (_result: unknown, _error: unknown, {vehicleId}: OfVehicle) => [
    {type, id: vehicleId},
  ];

/** Fetches again all that is on show, and resolves once it has come or failed. */
export const refreshEverything = (): AppThunk => async dispatch => {
  const settle = () =>
    Promise.all(dispatch(cloudApi.util.getRunningQueriesThunk()));
  // The cache holds an invalidation back for as long as a call is under way.
  await settle();
  dispatch(cloudApi.util.invalidateTags(SUBJECTS));
  await settle();
};
