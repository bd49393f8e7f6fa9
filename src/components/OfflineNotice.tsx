import {useConnection} from '../hooks/useConnection';
import {Notice} from './Notice';

/** While the phone is offline, says what that means on this screen. */
export function OfflineNotice({text}: {text: string}) {
  return useConnection() === 'offline' ? (
    <Notice tone="neutral" icon="wifi-off" body={text} />
  ) : null;
}
