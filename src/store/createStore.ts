import {combineReducers, configureStore} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';
import {cloudApi} from './api/cloudApi';
import {sessionApi} from './api/sessionApi';
import {persistConfig} from './persistence';
import {signedOut} from './session/sessionSlice';
import {accountReducers, phoneReducers} from './slices';
import type {AppContext} from './types';

const combined = combineReducers({
  ...phoneReducers,
  ...accountReducers,
  [cloudApi.reducerPath]: cloudApi.reducer,
  [sessionApi.reducerPath]: sessionApi.reducer,
});

const emptyAccount = Object.fromEntries(
  Object.keys(accountReducers).map(name => [name, undefined]),
);

const rootReducer: typeof combined = (state, action) =>
  combined(
    signedOut.match(action) ? {...state, ...emptyAccount} : state,
    action,
  );

export const createStore = (context: AppContext) =>
  configureStore({
    reducer: persistReducer<ReturnType<typeof combined>>(
      persistConfig(context.services),
      rootReducer,
    ),
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: context},
        // These two checks would walk every cached trip point on each reading.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(cloudApi.middleware, sessionApi.middleware),
    // By default subscribers are told at the next frame, and an app with no screen draws none.
    enhancers: defaults => defaults({autoBatch: {type: 'tick'}}),
    devTools: false,
  });
