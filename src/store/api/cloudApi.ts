import {changeSchema, type Change} from '@fobless/protocol';
import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import type {Failure} from '../failure';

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
