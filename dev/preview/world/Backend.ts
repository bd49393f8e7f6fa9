import type {MemoryApi} from '../../api/MemoryApi';
import type {SentMail, ServerControls} from '../../backend/ServerControls';
import type {Uplink} from '../../car/simulatedUplink';
import type {Observable} from '../../standins/Observable';

/** The real server or the in-memory API, as the page needs either. */
export interface Backend extends Omit<ServerControls, 'url' | 'mails'> {
  /** The server's address, or the API itself. */
  cloud: string | MemoryApi;
  uplink: Uplink;
  /** Oldest first. */
  mails: Observable<SentMail[]>;
}
