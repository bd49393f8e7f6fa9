import {SHORT_ID_BYTES, toHex, type LatLon} from '@fobless/protocol';
import type {Services} from '../../services/Services';
import {selectCar} from '../cars/selectors';
import {stopAll} from '../follow';
import type {AppThunk} from '../types';
import {sendWaitingSos} from './deliverSos';
import {sosQueued} from './sosSlice';

const POSITION_WAIT_MS = 3000;

function locatePhone({clock, location}: Services): Promise<LatLon | null> {
  let stop = () => {};
  return new Promise<LatLon | null>(resolve => {
    const giveUp = () => resolve(null);
    stop = stopAll(
      location.watch(resolve, giveUp),
      clock.after(POSITION_WAIT_MS, giveUp),
    );
  }).finally(() => stop());
}

/** The event says where the owner is, so the car's position serves only while they are at the car. */
const logSos =
  (vehicleId: string): AppThunk =>
  async (dispatch, getState, {services, flush}) => {
    const {link, state} = selectCar(getState(), vehicleId);
    const car = link === 'connected' ? state?.position : null;
    const sos = {
      vehicleId,
      id: toHex(services.crypto.randomBytes(SHORT_ID_BYTES)),
      at: services.clock.now(),
      lat: car?.lat ?? null,
      lon: car?.lon ?? null,
    };
    dispatch(sosQueued(sos));
    const mayLocate = getState().phone.permissions.location === 'granted';
    const [phone] = await Promise.all([
      !car && mayLocate ? locatePhone(services) : null,
      flush(),
    ]);
    if (phone && getState().sos.some(({id}) => id === sos.id)) {
      dispatch(sosQueued({...sos, lat: phone.lat, lon: phone.lon}));
    }
    await dispatch(sendWaitingSos());
  };

/** Resolves to whether the dialer opened. Placing the call is up to the owner. */
export const raiseSos =
  (vehicleId: string, phone: string): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {services: {background, dialer}}) => {
    const opened = dialer.open(phone).then(
      () => true,
      () => false,
    );
    background.finish(dispatch(logSos(vehicleId)));
    return opened;
  };
