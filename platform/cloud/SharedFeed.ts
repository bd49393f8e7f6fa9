import type {Stop} from '@fobless/protocol';
import type {LiveFeed, LiveHandlers} from '../../src/services/LiveFeed';
import type {LiveConnection, Transport} from './Transport';

/** One connection for all listeners, held while there is a listener and a session. */
export class SharedFeed implements LiveFeed {
  private readonly listeners = new Set<LiveHandlers>();
  private token: string | null = null;
  private watched: string[] = [];
  private connection: LiveConnection | null = null;
  private state: 'down' | 'up' | 'expired' = 'down';

  constructor(private readonly transport: Pick<Transport, 'connect'>) {}

  setToken(token: string | null): void {
    if (token !== this.token) {
      this.token = token;
      this.disconnect();
      this.connect();
    }
  }

  open(handlers: LiveHandlers): Stop {
    this.listeners.add(handlers);
    this.connect();
    if (this.state === 'up') {
      handlers.onConnection(true);
    } else if (this.state === 'expired') {
      handlers.onSessionExpired();
    }
    return () => {
      if (this.listeners.delete(handlers) && this.listeners.size === 0) {
        this.disconnect();
      }
    };
  }

  watch(vehicleIds: string[]): void {
    this.watched = vehicleIds;
    if (this.state === 'up') {
      this.connection?.watch(vehicleIds);
    }
  }

  private connect(): void {
    if (this.connection || this.token === null || this.listeners.size === 0) {
      return;
    }
    this.connection = this.transport.connect(this.token, {
      onConnection: connected => {
        this.state = connected ? 'up' : 'down';
        if (this.watched.length > 0) {
          this.watch(this.watched);
        }
        this.tell(listener => listener.onConnection(connected));
      },
      onStatus: status => this.tell(listener => listener.onStatus(status)),
      onChange: change => this.tell(listener => listener.onChange(change)),
      onSessionExpired: () => {
        this.state = 'expired';
        this.tell(listener => listener.onConnection(false));
        this.tell(listener => listener.onSessionExpired());
      },
    });
  }

  private disconnect(): void {
    const wasUp = this.state === 'up';
    this.connection?.close();
    this.connection = null;
    this.state = 'down';
    if (wasUp) {
      this.tell(listener => listener.onConnection(false));
    }
  }

  /** A listener may open or stop the feed while it is being told. */
  private tell(news: (listener: LiveHandlers) => void): void {
    for (const listener of Array.from(this.listeners)) {
      if (this.listeners.has(listener)) {
        news(listener);
      }
    }
  }
}
