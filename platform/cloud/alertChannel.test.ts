import {ApiError} from '@fobless/protocol';
import {VirtualClock} from '../../dev/standins/VirtualClock';
import type {LiveHandlers} from '../../src/services/LiveFeed';
import {createAlertChannel} from './alertChannel';

/** A connected channel whose pulls the test answers by hand. */
function subscribed() {
  const clock = new VirtualClock();
  const pulls: {after: unknown; resolve: Function; reject: Function}[] = [];
  const heard: number[] = [];
  let feed!: LiveHandlers;
  const channel = createAlertChannel({
    clock,
    api: {
      listNewAlerts: ({after}) =>
        new Promise((resolve, reject) => pulls.push({after, resolve, reject})),
    },
    live: {
      open(handlers) {
        feed = handlers;
        return () => {};
      },
    },
  });
  channel.subscribe(({seq}) => heard.push(seq), 3);
  feed.onConnection(true);
  return {
    channel,
    clock,
    feed,
    heard,
    cursors: () => pulls.map(({after}) => after),
    news: () => feed.onChange({subject: 'events', vehicleId: null}),
    answer(...seqs: number[]) {
      pulls.at(-1)!.resolve({items: seqs.map(seq => ({seq})), more: false});
      return clock.advance(0);
    },
    fail: () => pulls.at(-1)!.reject(new ApiError('unreachable')),
  };
}

test('news during a pull brings one more pull, from the new cursor', async () => {
  const {answer, cursors, heard, news} = subscribed();
  news();
  news();
  expect(cursors()).toEqual([3]);
  await answer(4, 6);
  await answer(7);
  expect(cursors()).toEqual([3, 6]);
  expect(heard).toEqual([4, 6, 7]);
});

test('a failed pull is tried again without further news', async () => {
  const {answer, clock, cursors, fail, heard} = subscribed();
  fail();
  await clock.advance(60_000);
  await answer(4);
  expect(cursors()).toEqual([3, 3]);
  expect(heard).toEqual([4]);
});

test('while the feed is down, the next pull waits for it', async () => {
  const {clock, cursors, fail, feed} = subscribed();
  feed.onConnection(false);
  fail();
  await clock.advance(60_000);
  expect(cursors()).toEqual([3]);
  feed.onConnection(true);
  expect(cursors()).toEqual([3, 3]);
});

test('a pull that is answered after unsubscribing delivers nothing', async () => {
  const {answer, channel, heard} = subscribed();
  channel.unsubscribe();
  await answer(4);
  expect(heard).toEqual([]);
});
