import {LIVE_PATH, type Change, type CloudStatus} from '@fobless/protocol';
import {io} from 'socket.io-client';
import {until} from '../../support/until';

/** A phone's socket, which keeps all that it hears and never reconnects. */
export class LivePhone {
  readonly statuses: CloudStatus[] = [];
  readonly changes: Change[] = [];
  readonly socket;
  expired = false;

  constructor(serverUrl: string, token: unknown) {
    this.socket = io(serverUrl, {
      path: LIVE_PATH,
      transports: ['websocket'],
      auth: {token},
      forceNew: true,
      reconnection: false,
    })
      .on('status', status => this.statuses.push(status))
      .on('changed', change => this.changes.push(change))
      .on('session_expired', () => (this.expired = true))
      .on('connect_error', ({message}) => {
        this.expired = message === 'session_expired';
        this.socket.close();
      });
  }

  static async watch(
    serverUrl: string,
    {token, vehicleId}: {token: string; vehicleId: string},
  ) {
    const phone = new LivePhone(serverUrl, token);
    phone.socket.emit('watch', [vehicleId]);
    await until(() => phone.status);
    return phone;
  }

  get status() {
    return this.statuses.at(-1);
  }

  hearsOf(subject: Change['subject']) {
    return until(() => this.changes.find(change => change.subject === subject));
  }
}
