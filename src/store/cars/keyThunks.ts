import type {Command, CommandType, Stop} from '@fobless/protocol';
import type {PhoneKey} from '../../key/PhoneKey';
import type {AppThunk} from '../types';
import {selectPending} from './selectors';

export type SignalListener = Parameters<PhoneKey['onSignal']>[1];

/** Resolves to null for a second tap while the first is pending. */
export const sendCommand =
  (vehicleId: string, type: CommandType): AppThunk<Promise<Command | null>> =>
  async (_dispatch, getState, {services, key}) => {
    if (selectPending(getState(), vehicleId, type)) {
      return null;
    }
    const outcome = key.send(vehicleId, type);
    // The phone often goes into a pocket straight after the tap.
    services.background.finish(outcome);
    return outcome;
  };

/** Readings come twice a second, and go to their listener without passing through the store. */
export const listenToSignal =
  (vehicleId: string, listener: SignalListener): AppThunk<Stop> =>
  (_dispatch, _getState, {key}) =>
    key.onSignal(vehicleId, listener);
