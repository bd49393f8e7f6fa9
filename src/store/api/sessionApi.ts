import {ApiError, emailSchema, toHex} from '@fobless/protocol';
import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import {languageOf} from '../../i18n/createI18n';
import type {Failure} from '../failure';
import {installed} from '../phone/installSlice';
import {closeSession, openSession, revokeSession} from '../session/lifecycle';
import {signInMailed} from '../session/sessionSlice';
import {endpointOf, inSession, type Tools} from './endpointOf';

const INSTALL_ID_BYTES = 16;

/** What a sign-in tells the server of this phone. */
function introduce({dispatch, getState, services: {crypto, device}}: Tools) {
  if (!getState().install.id) {
    dispatch(installed(toHex(crypto.randomBytes(INSTALL_ID_BYTES))));
  }
  const {install, phone} = getState();
  const {distanceUnit, timeZone} = phone.locale;
  return {
    phone: {
      installId: install.id,
      name: device.name,
      platform: device.platform,
    },
    preferences: {language: languageOf(phone.locale), distanceUnit, timeZone},
  };
}

/** Not part of `cloudApi`: these calls empty its cache, which aborts every call that it has under way. */
export const sessionApi = createApi({
  reducerPath: 'sessionApi',
  baseQuery: fakeBaseQuery<Failure>(),
  endpoints: build => ({
    signInWithPassword: build.mutation<void, {email: string; password: string}>(
      endpointOf(async (input, tools) => {
        const session = await tools.api.signInWithPassword({
          ...input,
          ...introduce(tools),
        });
        await tools.dispatch(openSession(session));
      }),
    ),

    requestSignInMail: build.mutation<void, {email: string}>(
      endpointOf(async ({email}, tools) => {
        const language = languageOf(tools.getState().phone.locale);
        await tools.api.requestSignInMail({email, language});
        tools.dispatch(signInMailed(emailSchema.parse(email)));
      }),
    ),

    signInWithCode: build.mutation<void, {email: string; code: string}>(
      endpointOf(async (input, tools) => {
        const session = await tools.api.signInWithCode({
          ...input,
          ...introduce(tools),
        });
        await tools.dispatch(openSession(session));
      }),
    ),

    signInWithLink: build.mutation<void, {token: string}>(
      endpointOf(async (input, tools) => {
        const session = await tools.api.signInWithLink({
          ...input,
          ...introduce(tools),
        });
        // Changing accounts deletes this phone's keys, so a stranger's link must not do it.
        const {user, mailedTo} = tools.getState().session;
        if (user && ![user.email, mailedTo].includes(session.user.email)) {
          throw new ApiError('code_expired');
        }
        await tools.dispatch(openSession(session));
      }),
    ),

    signOut: build.mutation<void, void>(
      endpointOf(async (_input, {dispatch}) => {
        await dispatch(revokeSession());
        await dispatch(closeSession());
      }),
    ),

    deleteAccount: build.mutation<void, void>(
      inSession(async (_input, {api, key, dispatch, getState}) => {
        const proofs = await Promise.all(
          getState().vehicles.all.map(async ({id}) => ({
            vehicleId: id,
            proof: await key.prove(id, 'unpair'),
          })),
        );
        await api.deleteAccount({proofs});
        await dispatch(closeSession());
      }),
    ),
  }),
});

export const {
  useSignInWithPasswordMutation,
  useRequestSignInMailMutation,
  useSignInWithCodeMutation,
  useSignInWithLinkMutation,
  useSignOutMutation,
  useDeleteAccountMutation,
} = sessionApi;
