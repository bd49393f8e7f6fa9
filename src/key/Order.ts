import {
  COMMAND_TIMEOUT_MS,
  SHORT_ID_BYTES,
  toHex,
  type Channel,
  type CommandError,
  type FrameCommand,
} from '@fobless/protocol';
import type {KeyServices} from './types';

/** A command on its way. Id and deadline stay the same on every try and on either channel. */
export interface Order<Cmd extends FrameCommand = FrameCommand> {
  id: string;
  cmd: Cmd;
  /** On the phone's uptime. */
  deadline: number;
}

/** `failed` did not happen; `timeout` may have. */
export type Outcome = {channel: Channel} & (
  | {status: 'acked' | 'timeout'; error: null}
  | {status: 'failed'; error: CommandError}
);

export const newOrder = <Cmd extends FrameCommand>(
  {clock, crypto}: Pick<KeyServices, 'clock' | 'crypto'>,
  cmd: Cmd,
  lifeMs = COMMAND_TIMEOUT_MS,
): Order<Cmd> => ({
  id: toHex(crypto.randomBytes(SHORT_ID_BYTES)),
  cmd,
  deadline: clock.uptime() + lifeMs,
});

export const answered = (
  channel: Channel,
  error: CommandError | null,
): Outcome =>
  error
    ? {channel, status: 'failed', error}
    : {channel, status: 'acked', error};

export const unconfirmed = (channel: Channel): Outcome => ({
  channel,
  status: 'timeout',
  error: null,
});
