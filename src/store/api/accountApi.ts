import type {Preferences} from '@fobless/protocol';
import {accountRead} from '../session/sessionSlice';
import {cloudApi} from './cloudApi';
import {inSession} from './endpointOf';

/** The user lands in the session's slice, which is stored. */
export const accountApi = cloudApi.injectEndpoints({
  endpoints: build => ({
    account: build.query<null, void>({
      ...inSession(async (_input, {api, dispatch}) => {
        dispatch(accountRead(await api.readAccount({})));
        return null;
      }),
      providesTags: ['account'],
    }),

    savePreferences: build.mutation<void, Partial<Preferences>>(
      inSession(async (input, {api, dispatch}) => {
        dispatch(accountRead(await api.savePreferences(input)));
      }),
    ),

    setPassword: build.mutation<void, {password: string}>(
      inSession(async (input, {api, dispatch}) => {
        dispatch(accountRead(await api.setPassword(input)));
      }),
    ),
  }),
});

export const {useSavePreferencesMutation, useSetPasswordMutation} = accountApi;
