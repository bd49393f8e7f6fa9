import {HEARTBEAT_MS, type EventType, type Thresholds} from '@fobless/protocol';
import {calibrate, CALIBRATION_MS} from '../../src/key/calibration';
import {Rig} from '../rig/Rig';
import {RigPhone} from '../rig/RigPhone';
import {NO_READING, type RssiRow} from '../standins/FakeRadio';

const AFTERWARDS_MS = 30_000;
const DOOR_MS = 1000;

export interface ReplayedEvent {
  tMs: number;
  type: EventType;
}

/** A connected phone that has had no reading yet, with the next heartbeat about to come. */
async function connect(thresholds?: Thresholds) {
  const rig = new Rig();
  const phone = new RigPhone(rig, thresholds);
  rig.car.motion.stop();
  phone.setSignal(NO_READING);
  await rig.clock.advance(4 * HEARTBEAT_MS - 1);
  return {rig, phone};
}

export async function calibrateOn(rows: RssiRow[]): Promise<Thresholds> {
  const {rig, phone} = await connect();
  const readings: number[] = [];
  phone.key.onSignal(rig.vehicleId, ({rssi}) => readings.push(rssi));
  phone.radio.playRecording(rows, 1);
  await rig.clock.advance(CALIBRATION_MS);
  const thresholds = calibrate(readings);
  if (!thresholds) {
    throw new Error(
      `The first ${CALIBRATION_MS / 1000} s hold too few readings to calibrate on.`,
    );
  }
  return thresholds;
}

/** Plays signal strengths through the key, its frames and the unit. Times are the recording's own. */
export async function replayRssi(
  rows: RssiRow[],
  {unlocked, thresholds}: {unlocked?: boolean; thresholds?: Thresholds},
): Promise<{events: ReplayedEvent[]}> {
  const {rig, phone} = await connect(thresholds);
  const {car, clock} = rig;
  if (unlocked) {
    for (const step of [
      {locked: false, ignitionOn: true},
      {ignitionOn: false, doorOpen: true},
      {doorOpen: false},
    ]) {
      car.body.set(step);
      await clock.advance(0);
    }
  }
  car.body.onActuation = actuation => {
    if (actuation === 'unlock') {
      clock.after(DOOR_MS, () => car.body.set({doorOpen: true}));
      clock.after(2 * DOOR_MS, () => car.body.set({doorOpen: false}));
    }
  };
  rig.reports.length = 0;
  const zero = clock.now() + 1 - rows[0]!.tMs;
  phone.radio.playRecording(rows, 1);
  await clock.advance(zero + rows.at(-1)!.tMs + AFTERWARDS_MS - clock.now());
  return {
    events: rig
      .reportsOf('event')
      .map(({at, type}) => ({tMs: at - zero, type})),
  };
}
