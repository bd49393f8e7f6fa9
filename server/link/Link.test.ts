import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {LINK_SILENCE_MS} from '@fobless/protocol';
import {WebSocket, WebSocketServer} from 'ws';
import {Link, SWEEP_MS} from './Link';

let listener: WebSocketServer;
let unit: WebSocket;
let socket: WebSocket;
let link: Link;
let reasons: unknown[];

beforeEach(async () => {
  listener = new WebSocketServer({host: '127.0.0.1', port: 0});
  await once(listener, 'listening');
  unit = new WebSocket(
    `ws://127.0.0.1:${(listener.address() as AddressInfo).port}`,
  );
  [[socket]] = await Promise.all([
    once(listener, 'connection'),
    once(unit, 'open'),
  ]);
  reasons = [];
  link = new Link(socket, (_, reason) => reasons.push(reason));
});
afterEach(() => {
  unit.terminate();
  listener.close();
});

function pass(ms: number, eachSweep = () => {}) {
  for (let passed = 0; passed < ms; passed += SWEEP_MS) {
    eachSweep();
    link.sweep();
  }
}

it('ends after a minute of silence, and no sooner', () => {
  link.phase = 'welcomed';
  pass(10 * LINK_SILENCE_MS, () => link.admit());
  pass(LINK_SILENCE_MS - SWEEP_MS);
  expect(reasons).toEqual([]);
  pass(SWEEP_MS);
  expect(reasons).toEqual(['silent']);
});

it('ends when no hello comes, whatever else does', () => {
  pass(20_000, () => link.admit());
  expect(reasons).toEqual(['silent']);
});

it('holds little for a unit that has stopped reading, and then ends', () => {
  unit.pause();
  let mostHeld = 0;
  for (let sent = 0; sent < 100_000 && link.isOpen; sent++) {
    link.send({type: 'config', sealedConfig: 'A'.repeat(1000)});
    mostHeld = Math.max(mostHeld, socket.bufferedAmount);
  }
  expect(reasons).toEqual(['slow_reader']);
  expect(mostHeld).toBeLessThan(70_000);
});
