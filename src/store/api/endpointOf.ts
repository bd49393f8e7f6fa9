import {ApiError} from '@fobless/protocol';
import type {BaseQueryApi} from '@reduxjs/toolkit/query';
import {KeyError} from '../../key/KeyError';
import type {Api} from '../../services/Api';
import {callServer} from '../connection/callServer';
import {toFailure, type Failure} from '../failure';
import type {State} from '../slices';
import type {AppContext, AppDispatch} from '../types';

export interface Tools extends AppContext {
  api: Api;
  dispatch: AppDispatch;
  getState(): State;
}

type Work<Input, Result> = (input: Input, tools: Tools) => Promise<Result>;

/** Makes an endpoint of an async function. Whatever it throws becomes a `Failure`. */
export const endpointOf = <Input, Result>(work: Work<Input, Result>) => ({
  async queryFn(
    input: Input,
    {dispatch, getState, extra}: BaseQueryApi,
  ): Promise<{data: Result} | {error: Failure}> {
    const context = extra as AppContext;
    const {api, crashes} = context.services;
    const tools = {
      ...context,
      api,
      dispatch,
      getState: getState as () => State,
    };
    try {
      // RTK Query takes undefined for a mistake, so work without a result gives null.
      return {data: (await work(input, tools)) ?? (null as Result)};
    } catch (error) {
      if (!(error instanceof ApiError || error instanceof KeyError)) {
        crashes.capture(error);
      }
      return {error: toFailure(error)};
    }
  },
});

/** The same for work that takes the session. Offline, it is refused at once. */
export const inSession = <Input, Result>(work: Work<Input, Result>) =>
  endpointOf<Input, Result>((input, tools) =>
    tools.dispatch(callServer(() => work(input, tools))),
  );
