import {COMMAND_TIMEOUT_MS} from '@fobless/protocol';
import type {DriveFix} from '../car/CarMotion';
import {Rig} from '../rig/Rig';

/** Plays fixes through the unit, driven or else parked and armed. Times are the recording's own. */
export async function replayGps(
  fixes: DriveFix[],
  {armed, limitKmh}: {armed?: boolean; limitKmh?: number},
) {
  const rig = new Rig();
  const {car, clock} = rig;
  car.motion.stop();
  rig.configure({
    speedLimitKmh: limitKmh ?? rig.config.speedLimitKmh,
    smsWarnPhone: '+15555550100',
  });
  await clock.advance(0);
  if (armed) {
    rig.send({
      type: 'command',
      commandId: '0'.repeat(16),
      cmd: 'arm',
      keyId: null,
      deadlineUptimeMs: COMMAND_TIMEOUT_MS,
    });
  }
  const zero = clock.now() - fixes[0]!.tMs;
  car.body.set({ignitionOn: !armed});
  for (const {tMs, ...fix} of fixes) {
    await clock.advance(zero + tMs - clock.now());
    car.feed(fix);
  }
  car.body.set({ignitionOn: false});
  await clock.advance(0);
  return {
    events: rig
      .reportsOf('event')
      .map(({at, type}) => ({tMs: at - zero, type})),
    sms: car.sms.get().map(({at}) => ({tMs: at - zero})),
    trips: rig.reportsOf('trip_end').map(({trip, distanceM, maxSpeedKmh}) => ({
      distanceKm: Math.round(distanceM / 10) / 100,
      maxSpeedKmh,
      points: rig.reportsOf('point').filter(point => point.trip === trip)
        .length,
    })),
  };
}
