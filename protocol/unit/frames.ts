import {concatBytes} from '../bytes';
import {commandTypeSchema, refusalSchema} from '../model/command';
import {SHORT_ID_BYTES} from '../model/fields';
import type {Crypto} from '../primitives';
import {CHALLENGE_BYTES} from './keys';
import {
  bytes,
  hexBytes,
  oneOf,
  struct,
  u16,
  u32,
  u8,
  type Field,
  type ValueOf,
} from './layout';
import {snapshotField} from './snapshotField';

const FRAME_VERSION = 1;
export const PHONE_NONCE_BYTES = 16;
export const NONCE_SALT_BYTES = 8;

const HEADER_BYTES = 2;
const TAG_BYTES = 16;

const shortId = hexBytes(SHORT_ID_BYTES);

/** The salt is random for each greeting; the count rises with every frame the unit signs. */
const nonce = struct({salt: hexBytes(NONCE_SALT_BYTES), count: u32});
export type Nonce = ValueOf<typeof nonce>;

const cmd = oneOf(['unlock_auto', ...commandTypeSchema.options]);
export type FrameCommand = ValueOf<typeof cmd>;

/**
 * Where a phone takes itself to be. Only `here` keeps the car open, and each
 * step down from it is a departure. `unsure` leaves the unit's view as it was,
 * and `off` says that this phone takes no part in passive entry.
 */
const whereabouts = oneOf(['off', 'unsure', 'gone', 'around', 'here']);
export type Whereabouts = ValueOf<typeof whereabouts>;

const LAYOUTS = {
  pairRequest: {
    code: 0x01,
    signed: false,
    body: struct({challenge: bytes(CHALLENGE_BYTES)}),
  },
  hello: {
    code: 0x03,
    signed: false,
    body: struct({keyId: shortId, phoneNonce: bytes(PHONE_NONCE_BYTES)}),
  },
  command: {
    code: 0x04,
    signed: true,
    body: struct({
      keyId: shortId,
      counter: u32,
      cmd,
      nonce,
      commandId: shortId,
      validMs: u16,
    }),
  },
  presence: {
    code: 0x05,
    signed: true,
    body: struct({nonce, whereabouts, lockAfterS: u8}),
  },

  pairAnswer: {
    code: 0x81,
    signed: false,
    body: struct({epoch: u32, answer: bytes(32)}),
  },
  unknownKey: {code: 0x82, signed: false, body: struct({configVersion: u32})},
  greeting: {
    code: 0x83,
    signed: true,
    body: struct({nonce, counter: u32, state: snapshotField}),
  },
  result: {
    code: 0x84,
    signed: true,
    body: struct({
      nonce,
      commandId: shortId,
      refusal: oneOf([null, ...refusalSchema.options]),
      state: snapshotField,
    }),
  },
  heartbeat: {code: 0x85, signed: true, body: struct({nonce})},
  state: {
    code: 0x86,
    signed: true,
    body: struct({nonce, state: snapshotField}),
  },
} as const;

/** The one frame of varying length: its body is a sealed configuration. */
const CONFIG_CODE = 0x02;

type Layouts = typeof LAYOUTS;
type FramesWhere<Signed> = {
  [Type in keyof Layouts]: Layouts[Type]['signed'] extends Signed
    ? {type: Type} & ValueOf<Layouts[Type]['body']>
    : never;
}[keyof Layouts];

export type SignedFrame = FramesWhere<true>;
export type PlainFrame =
  FramesWhere<false> | {type: 'config'; sealed: Uint8Array};
export type Frame = SignedFrame | PlainFrame;
export type FrameOf<Type extends Frame['type']> = Extract<Frame, {type: Type}>;

/** Signs for one key in one conversation, which the phone's nonce names. */
export interface Signer {
  crypto: Crypto;
  secret: Uint8Array;
  phoneNonce: Uint8Array;
}

const TYPE_OF_CODE = new Map<number | undefined, keyof Layouts>(
  (Object.keys(LAYOUTS) as (keyof Layouts)[]).map(type => [
    LAYOUTS[type].code,
    type,
  ]),
);

const viewOf = (data: Uint8Array) =>
  new DataView(data.buffer, data.byteOffset, data.length);

const tagOf = ({crypto, secret, phoneNonce}: Signer, content: Uint8Array) =>
  crypto
    .hmacSha256(secret, concatBytes(phoneNonce, content))
    .subarray(0, TAG_BYTES);

function contentOf(frame: Frame): Uint8Array {
  if (frame.type === 'config') {
    return concatBytes([FRAME_VERSION, CONFIG_CODE], frame.sealed);
  }
  const {code, body}: {code: number; body: Field<object>} = LAYOUTS[frame.type];
  const content = new Uint8Array(HEADER_BYTES + body.size);
  content.set([FRAME_VERSION, code]);
  body.write(viewOf(content), HEADER_BYTES, frame);
  return content;
}

export const encodeFrame: (frame: PlainFrame) => Uint8Array = contentOf;

export function signFrame(frame: SignedFrame, signer: Signer): Uint8Array {
  const content = contentOf(frame);
  return concatBytes(content, tagOf(signer, content));
}

/** Null for anything malformed, and for a signed frame that `signer` did not sign. */
export function decodeFrame(
  data: Uint8Array,
  signer: Signer | null,
): Frame | null {
  if (data[0] !== FRAME_VERSION) {
    return null;
  }
  if (data[1] === CONFIG_CODE) {
    return {type: 'config', sealed: data.slice(HEADER_BYTES)};
  }
  const type = TYPE_OF_CODE.get(data[1]);
  if (!type) {
    return null;
  }
  const {signed, body} = LAYOUTS[type];
  const end = HEADER_BYTES + body.size;
  const intact = signed
    ? signer?.crypto.equal(
        data.subarray(end),
        tagOf(signer, data.subarray(0, end)),
      )
    : data.length === end;
  try {
    return intact
      ? ({type, ...body.read(viewOf(data), HEADER_BYTES)} as Frame)
      : null;
  } catch {
    return null;
  }
}
