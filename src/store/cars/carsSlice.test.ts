import type {CloudStatus, VehicleState} from '@fobless/protocol';
import type {UnknownAction} from '@reduxjs/toolkit';
import {carsSlice, stateHeard, statusHeard} from './carsSlice';

const NOW = 1_800_000_000_000;
const HOUR = 3_600_000;

const state = (facts: Partial<VehicleState>) =>
  ({
    vehicleId: 'car',
    epoch: 1,
    seq: 1,
    updatedAt: NOW,
    position: null,
    remoteStartEndsAt: null,
    ...facts,
  }) as VehicleState;
const status = (facts: Partial<CloudStatus>): CloudStatus => ({
  vehicleId: 'car',
  online: true,
  state: null,
  serverTime: NOW,
  ...facts,
});
const after = (...actions: UnknownAction[]) =>
  actions.reduce(carsSlice.reducer, {}).car;

test('an older state loses, whatever its channel, date or time of arrival', () => {
  const newer = stateHeard(state({seq: 8, locked: true}));
  const older = statusHeard(
    status({
      online: false,
      state: state({seq: 7, locked: false, updatedAt: NOW + HOUR}),
    }),
    NOW,
  );

  expect(after(newer, older)).toMatchObject({
    online: false,
    state: {locked: true},
  });
  expect(after(older, newer)).toEqual(after(newer, older));
});

test("a wiped unit's first state beats the last of its old epoch", () => {
  const car = after(
    stateHeard(state({seq: 900})),
    stateHeard(state({epoch: 2, seq: 1})),
  );
  expect(car.state?.epoch).toBe(2);
});

test('a server that has not heard from the car does not erase what Bluetooth has', () => {
  const car = after(
    stateHeard(state({locked: true})),
    statusHeard(status({}), NOW),
  );
  expect(car.state?.locked).toBe(true);
});

test('cloud times keep their ages on a phone whose clock is an hour fast', () => {
  const position = {
    lat: 48,
    lon: 11,
    speedKmh: 0,
    heading: 0,
    fixAt: NOW - 30_000,
  };
  const sent = state({
    updatedAt: NOW - 5000,
    remoteStartEndsAt: NOW + 60_000,
    position,
  });
  const phoneNow = NOW + HOUR;

  expect(
    after(statusHeard(status({state: sent}), phoneNow)).state,
  ).toMatchObject({
    updatedAt: phoneNow - 5000,
    remoteStartEndsAt: phoneNow + 60_000,
    position: {fixAt: phoneNow - 30_000},
  });
});
