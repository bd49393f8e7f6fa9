import {Icon} from '../parts/Icon';
import {usePolled, useValue} from '../parts/useValue';
import type {Handset} from '../world/Handset';

const clock = new Intl.DateTimeFormat('en-IE', {timeStyle: 'short'});

export const StatusBar = ({handset}: {handset: Handset}) => (
  <div className="status-bar" aria-hidden>
    <strong>{usePolled(() => clock.format())}</strong>
    <span>
      {useValue(handset.radio.powered) && <Icon name="bluetooth" />}
      <Icon name={useValue(handset.phone.internet) ? 'wifi' : 'wifi-off'} />
      <Icon name="battery-80" />
    </span>
  </div>
);
