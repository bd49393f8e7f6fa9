import {Icon} from '../parts/Icon';
import {Logo} from '../parts/Logo';
import {useValue} from '../parts/useValue';
import type {Handset} from '../world/Handset';

const MOST_SHOWN = 3;

export function Notifications({handset}: {handset: Handset}) {
  const {notifier} = handset.phone;
  const shown = useValue(notifier.tray).slice(-MOST_SHOWN).reverse();
  return (
    <div className="notifications">
      {shown.map(notification => (
        <div className="notification" key={notification.id}>
          <Logo size={36} />
          <button
            onClick={() => {
              handset.open();
              notifier.tap(notification);
            }}>
            <strong>{notification.title}</strong>
            <small>{notification.body}</small>
          </button>
          <button
            aria-label="Clear the notification"
            onClick={() => notifier.dismiss(notification)}>
            <Icon name="close" />
          </button>
        </div>
      ))}
    </div>
  );
}
