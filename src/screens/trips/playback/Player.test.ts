import {Player} from './Player';
import {ratesFor} from './rates';

function playing(lengthMs: number) {
  const player = new Player(lengthMs);
  player.play();
  return player;
}

test('it advances at its rate, and holds while paused', () => {
  const player = playing(60_000);
  player.advance(100, 10);
  player.pause();
  player.advance(100, 10);
  expect(player.atMs).toBe(1000);
});

test('it stops at the end, and plays again from the start', () => {
  const player = playing(1000);
  player.advance(200, 10);
  expect(player).toMatchObject({atMs: 1000, playing: false});
  player.play();
  expect(player).toMatchObject({atMs: 0, playing: true});
});

test.each([
  [-5, 0],
  [400, 400],
  [9000, 1000],
])('scrubbing to %d pauses at %d', (target, atMs) => {
  const player = playing(1000);
  player.seek(target);
  expect(player).toMatchObject({atMs, playing: false});
});

test('time in the background skips none of the trip', () => {
  const player = playing(60_000);
  player.advance(600_000, 1);
  expect(player.atMs).toBe(250);
});

test('a trip that grows plays on from where it stopped', () => {
  const player = playing(1000);
  player.advance(200, 10);
  player.resize(6000);
  player.play();
  expect(player).toMatchObject({atMs: 1000, playing: true});
});

test.each([
  [0.2, [1, 2, 5]],
  [3, [2, 5, 10]],
  [10, [10, 30, 60]],
  [600, [600, 1200, 3000]],
  [6000, [1200, 3000, 6000]],
])('a trip of %d minutes offers the rates %j', (minutes, rates) => {
  expect(ratesFor(minutes * 60_000)).toEqual(rates);
});
