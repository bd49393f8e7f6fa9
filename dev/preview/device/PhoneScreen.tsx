import {useValue} from '../parts/useValue';
import type {Handset} from '../world/Handset';
import {HomeScreen} from './HomeScreen';
import {Notifications} from './Notifications';
import {StatusBar} from './StatusBar';
import {SystemPrompts} from './SystemPrompts';
import {SystemSettings} from './SystemSettings';

interface Props {
  handset: Handset;
  inHand: boolean;
}

/** The app has a frame of its own, so its modals and window size are the phone's. */
export function PhoneScreen({handset, inHand}: Props) {
  const {name, phone} = handset;
  const run = useValue(handset.run);
  const foreground = useValue(phone.foreground);
  const Behind = useValue(phone.settingsOpen) ? SystemSettings : HomeScreen;

  return (
    <div className="screen" role="group" aria-label={name} inert={!inHand}>
      {run !== null && (
        <iframe
          key={run}
          name={name}
          title={`Fobless on ${name}`}
          src="/frame/index.html"
          inert={!foreground}
        />
      )}
      {!foreground && <Behind handset={handset} />}
      <Notifications handset={handset} />
      <SystemPrompts phone={phone} />
      <StatusBar handset={handset} />
      <div className="home-bar" />
    </div>
  );
}
