import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {Client} from 'pg';

/** A way to a test's database that can go silent, as a network does when a host vanishes. */
export class DatabaseRelay {
  private readonly sockets = new Set<Socket>();
  private readonly listener = createServer(socket => this.forward(socket));

  constructor(private readonly databaseUrl: string) {}

  /** Gives the address to use in place of the database's own. */
  async start(): Promise<string> {
    await once(this.listener.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(this.databaseUrl);
    url.host = `127.0.0.1:${(this.listener.address() as AddressInfo).port}`;
    url.searchParams.delete('host');
    return url.href;
  }

  /** The present connections stay open, and carry nothing more. Later ones work. */
  silence(): void {
    this.sockets.forEach(socket => socket.unpipe().resume());
  }

  async stop(): Promise<void> {
    this.sockets.forEach(socket => socket.destroy());
    await once(this.listener.close(), 'close');
  }

  private forward(caller: Socket) {
    const {host, port} = new Client(this.databaseUrl);
    const database = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host);
    for (const socket of [caller, database]) {
      this.sockets.add(socket.setNoDelay().on('error', () => {}));
    }
    caller.pipe(database).pipe(caller);
  }
}
