import {createHmac, hkdfSync} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {portableCrypto} from '../../dev/standins/portableCrypto';
import {
  configKey,
  decodeFrame,
  encodeFrame,
  fromBase64,
  fromHex,
  linkAnswer,
  makeProof,
  openConfig,
  PacketJoiner,
  pairingAnswer,
  phoneSecret,
  sealConfig,
  signFrame,
  STATE_FLAGS,
  toHex,
  toPackets,
  type Frame,
  type Snapshot,
} from '..';

const page = readFileSync(join(__dirname, '../../docs/protocol.md'), 'utf8');
const [, example] = page.split('## Worked bytes');

/** The page's `name:` lines, each with the hex that follows it. */
const documented = Object.fromEntries(
  [...example.matchAll(/^([\w ]+):\n((?: {2}[0-9a-f ]+\n)+)/gm)].map(
    ([, name, hex]) => [name, hex.replace(/\s/g, '')],
  ),
);

const run = (from: number, length: number) =>
  Uint8Array.from({length}, (_, index) => from + index);
const crypto = {
  ...portableCrypto,
  randomBytes: (length: number) => run(0xe0, length),
};
const unit = {serial: 'FB-000042', secret: run(0, 32), epoch: 1};
const keyId = '0123456789abcdef';
const commandId = 'fedcba9876543210';
const challenge = run(0xc0, 16);
const signer = {
  crypto,
  secret: phoneSecret(crypto, unit, keyId),
  phoneNonce: run(0xa0, 16),
};
const nonce = (count: number) => ({salt: toHex(run(0xb0, 8)), count});
const config = JSON.parse(/^\{"version".*$/m.exec(example)![0]);
const locked = {
  ...Object.fromEntries(
    STATE_FLAGS.map(flag => [flag, ['locked', 'armed'].includes(flag)]),
  ),
  epoch: 1,
  seq: 2 ** 32 + 5,
  configVersion: 3,
  batteryV: 12.6,
  remoteStartLeftS: 0,
  cooldownLeftMs: 0,
  position: {lat: 48, lon: -11, speedKmh: 0, heading: 90, ageS: 1},
} as Snapshot;
const unlocked = {...locked, seq: locked.seq + 1, locked: false, armed: false};

const frames: Frame[] = [
  {type: 'pairRequest', challenge},
  {
    type: 'pairAnswer',
    epoch: 1,
    answer: pairingAnswer(crypto, unit, challenge),
  },
  {type: 'config', sealed: sealConfig(crypto, unit, config)},
  {type: 'hello', keyId, phoneNonce: signer.phoneNonce},
  {type: 'unknownKey', configVersion: 2},
  {type: 'greeting', nonce: nonce(1), counter: 41, state: locked},
  {type: 'heartbeat', nonce: nonce(2)},
  {type: 'presence', nonce: nonce(2), whereabouts: 'here', lockAfterS: 8},
  {
    type: 'command',
    keyId,
    counter: 42,
    cmd: 'unlock',
    nonce: nonce(2),
    commandId,
    validMs: 10_000,
  },
  {type: 'result', nonce: nonce(3), commandId, refusal: null, state: unlocked},
];
const encode = (frame: Frame) =>
  'nonce' in frame ? signFrame(frame, signer) : encodeFrame(frame);

it('produces exactly the bytes that the protocol page shows', () => {
  const proof = makeProof(crypto, signer.secret, {
    vehicleId: config.ownershipId,
    keyId,
    action: `unlock/${commandId}`,
    expiresAt: 1_800_000_000_000,
  });
  const produced = {
    'phone secret': signer.secret,
    'config key': configKey(crypto, unit),
    'link answer': linkAnswer(crypto, unit, challenge),
    'cloud proof': fromBase64(proof.mac),
    ...Object.fromEntries(frames.map(frame => [frame.type, encode(frame)])),
    ...Object.fromEntries(
      toPackets(encode(frames[8])).map((packet, index) => [
        `packet ${index}`,
        packet,
      ]),
    ),
  };
  expect(documented).toEqual(
    Object.fromEntries(
      Object.entries(produced).map(([name, data]) => [name, toHex(data)]),
    ),
  );
});

it.each(frames)("reads the page's $type frame back", frame => {
  const joiner = new PacketJoiner();
  const joined = toPackets(fromHex(documented[frame.type])).map(packet =>
    joiner.add(packet),
  );
  expect(decodeFrame(joined.at(-1)!, signer)).toEqual(frame);
});

it("gets the command's tag by following the page's words with another crypto library", () => {
  const secret = Buffer.from(
    hkdfSync(
      'sha256',
      unit.secret,
      'FB-000042',
      `fobless/1/1/phone/${keyId}`,
      32,
    ),
  );
  const frame = fromHex(documented.command);
  const mac = createHmac('sha256', secret)
    .update(signer.phoneNonce)
    .update(frame.subarray(0, -16))
    .digest('hex');
  expect(toHex(frame.subarray(-16))).toBe(mac.slice(0, 32));
});

it('opens a configuration only on the unit and in the epoch that it was sealed for', () => {
  const sealed = sealConfig(crypto, unit, config);
  expect(openConfig(crypto, unit, sealed)).toEqual(config);
  expect(openConfig(crypto, {...unit, epoch: 2}, sealed)).toBeNull();
  expect(openConfig(crypto, {...unit, serial: 'FB-000043'}, sealed)).toBeNull();
});
