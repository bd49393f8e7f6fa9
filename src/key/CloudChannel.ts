import {
  ApiError,
  COMMAND_TIMEOUT_MS,
  isBluetoothOnly,
  makeProof,
  needsKey,
  type ApiErrorCode,
  type CloudStatus,
  type CommandError,
  type CommandType,
  type KeyProof,
  type ProofAction,
} from '@fobless/protocol';
import {KeyError} from './KeyError';
import {answered, unconfirmed, type Order, type Outcome} from './Order';
import type {StoredKey} from './StoredKey';
import type {KeyServices} from './types';

const ERROR_OF: Partial<Record<ApiErrorCode, CommandError>> = {
  unreachable: 'no_connection',
  session_expired: 'session_expired',
  rate_limited: 'rate_limited',
  key_required: 'key_required',
  key_not_recognised: 'key_not_recognised',
};

const codeOf = (error: unknown): ApiErrorCode =>
  error instanceof ApiError ? error.code : 'internal';

/** Sends commands through the server, with this phone's proof where one is needed. */
export class CloudChannel {
  /** Commands go one after another, so that none overtakes the owner's last word. */
  private last: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly services: KeyServices,
    private readonly vehicleId: string,
    private readonly storedKey: StoredKey,
    private readonly onStatus: (status: CloudStatus) => void,
  ) {}

  send(order: Order<CommandType>): Promise<Outcome> {
    const {clock} = this.services;
    const before = this.last;
    const outcome = new Promise<Outcome>(resolve => {
      const cancel = clock.after(order.deadline - clock.uptime(), () =>
        resolve(unconfirmed('cloud')),
      );
      void before
        .then(() => this.post(order))
        .then(resolve)
        .finally(cancel);
    });
    this.last = outcome;
    return outcome;
  }

  async prove(
    action: ProofAction,
    deadline = this.services.clock.uptime() + COMMAND_TIMEOUT_MS,
  ): Promise<KeyProof> {
    await this.storedKey.load();
    const {key, status} = this.storedKey;
    if (!key) {
      throw status === 'unread'
        ? new KeyError('vault_failed')
        : new ApiError('key_required');
    }
    const expiresAt = await this.onServerClock(deadline);
    return makeProof(this.services.crypto, key.secret, {
      vehicleId: this.vehicleId,
      keyId: key.keyId,
      action,
      expiresAt,
    });
  }

  private async post({
    id,
    cmd: type,
    deadline,
  }: Order<CommandType>): Promise<Outcome> {
    if (isBluetoothOnly(type)) {
      return answered('cloud', 'bluetooth_only');
    }
    let posted = false;
    try {
      const proof = needsKey(type)
        ? await this.prove(`${type}/${id}`, deadline)
        : undefined;
      const expiresAt =
        proof?.expiresAt ?? (await this.onServerClock(deadline));
      posted = true;
      const {command, status} = await this.services.api.sendCommand({
        vehicleId: this.vehicleId,
        id,
        type,
        expiresAt,
        proof,
      });
      this.onStatus(status);
      if (
        proof &&
        (command.status === 'acked' || command.error === 'key_not_recognised')
      ) {
        this.storedKey.setRecognised(command.status === 'acked');
      }
      return command.status === 'acked' || command.status === 'failed'
        ? answered('cloud', command.error)
        : unconfirmed('cloud');
    } catch (error) {
      const code = codeOf(error);
      const mayHaveHappened =
        posted && (code === 'unreachable' || code === 'internal');
      return mayHaveHappened
        ? unconfirmed('cloud')
        : answered('cloud', ERROR_OF[code] ?? 'rejected');
    }
  }

  /** The answer's time in transit comes off the deadline, so no delay can lengthen it. */
  private async onServerClock(deadline: number): Promise<number> {
    const {now} = await this.services.api.readTime({});
    return now + Math.floor(deadline - this.services.clock.uptime());
  }
}
