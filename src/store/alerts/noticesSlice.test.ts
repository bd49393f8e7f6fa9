import type {UnknownAction} from '@reduxjs/toolkit';
import {vehicleRemoved} from '../vehicles/vehiclesSlice';
import {noticeDismissed, noticeRaised, noticesSlice} from './noticesSlice';

const raise = (id: string, urgent: boolean, vehicleId = 'car') =>
  noticeRaised({
    id,
    urgent,
    title: '',
    body: '',
    target: {vehicleId, opens: 'Home'},
  });
const queueAfter = (...actions: UnknownAction[]) =>
  actions.reduce(noticesSlice.reducer, []).map(({id}) => id);

test('urgent banners go first, and a repeat takes the place of the earlier one', () => {
  expect(
    queueAfter(
      raise('on', false),
      raise('tow', true),
      raise('off', false),
      raise('on', false),
    ),
  ).toEqual(['tow', 'off', 'on']);
});

test('a banner goes when it is dismissed, or with its car', () => {
  const raised = [raise('a', true), raise('b', true), raise('c', true, 'sold')];
  expect(
    queueAfter(...raised, noticeDismissed('a'), vehicleRemoved('sold')),
  ).toEqual(['b']);
});
