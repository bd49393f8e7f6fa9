import type {InputOf, KeyHolder, Vehicle} from '@fobless/protocol';
import {selectLiveSession} from '../connection/selectors';
import {takeSavedVehicle, takeVehicleList} from '../vehicles/takeVehicles';
import {vehiclePaired, vehicleRemoved} from '../vehicles/vehiclesSlice';
import {cloudApi, tagOf, type OfVehicle} from './cloudApi';
import {inSession, type Tools} from './endpointOf';

async function listVehicles({api, dispatch, getState}: Tools): Promise<null> {
  const session = selectLiveSession(getState());
  for (;;) {
    const known = getState().vehicles.all;
    const list = await api.listVehicles({});
    if (selectLiveSession(getState()) !== session) {
      return null;
    }
    // If a pairing or a save came in between, this list would undo it, so it is asked for again.
    if (getState().vehicles.all === known) {
      dispatch(takeVehicleList(list));
      return null;
    }
  }
}

const saving = <Input>(
  save: (input: Input, tools: Tools) => Promise<Vehicle>,
) =>
  inSession<Input, Vehicle>(async (input, tools) =>
    tools.dispatch(takeSavedVehicle(await save(input, tools))),
  );

/** Vehicles land in their own slice, which is stored: the key needs them with no connection. */
export const vehicleApi = cloudApi.injectEndpoints({
  endpoints: build => ({
    vehicles: build.query<null, void>({
      ...inSession((_input, tools) => listVehicles(tools)),
      providesTags: ['vehicles'],
    }),

    pair: build.mutation<Vehicle, {serial: string; code: string}>({
      ...inSession(async ({serial, code}, {key, dispatch, flush}) => {
        const vehicle = await key.pair(serial, code);
        dispatch(vehiclePaired(vehicle));
        await flush();
        return vehicle;
      }),
      invalidatesTags: ['vehicles', 'keys'],
    }),

    unpair: build.mutation<void, OfVehicle>({
      ...inSession(async ({vehicleId}, {key, dispatch, flush}) => {
        await key.unpair(vehicleId);
        dispatch(vehicleRemoved(vehicleId));
        await flush();
      }),
      // A call that got no answer may have been carried out.
      invalidatesTags: ['vehicles'],
    }),

    saveSettings: build.mutation<Vehicle, InputOf<'saveSettings'>>(
      saving((input, {api}) => api.saveSettings(input)),
    ),

    startServiceMode: build.mutation<Vehicle, OfVehicle & {minutes: number}>(
      saving(async ({vehicleId, minutes}, {api, key}) => {
        const proof = await key.prove(vehicleId, `service/${minutes}`);
        return api.startServiceMode({vehicleId, minutes, proof});
      }),
    ),

    endServiceMode: build.mutation<Vehicle, OfVehicle>(
      saving((input, {api}) => api.endServiceMode(input)),
    ),

    keyHolders: build.query<KeyHolder[], OfVehicle>({
      ...inSession(
        async (input, {api}) => (await api.listKeyHolders(input)).holders,
      ),
      providesTags: tagOf('keys'),
    }),

    removePhone: build.mutation<void, {phoneId: string}>({
      ...inSession(async (input, {api}) => {
        await api.removePhone(input);
      }),
      invalidatesTags: ['vehicles', 'keys'],
    }),
  }),
});

export const {
  usePairMutation,
  useUnpairMutation,
  useSaveSettingsMutation,
  useStartServiceModeMutation,
  useEndServiceModeMutation,
  useKeyHoldersQuery,
  useRemovePhoneMutation,
} = vehicleApi;
