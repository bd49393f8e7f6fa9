import type {MemoryApi} from '../../api/MemoryApi';
import type {SentMail, UnitLabel} from '../../backend/ServerControls';
import type {Uplink} from '../../car/simulatedUplink';
import type {Observable} from '../../standins/Observable';

/** The real server or the in-memory API, as the page needs either. */
export interface Backend {
  /** The server's address, or the API itself. */
  cloud: string | MemoryApi;
  unit: UnitLabel;
  /** Oldest first. */
  mails: Observable<SentMail[]>;
  uplink: Uplink;
  expireSession(token: string): Promise<void>;
  /** Undoes what this world has left outside its disk. */
  forgetWorld(): Promise<void>;
}
