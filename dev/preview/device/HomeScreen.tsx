import {Logo} from '../parts/Logo';
import {useValue} from '../parts/useValue';
import type {Handset} from '../world/Handset';

export function HomeScreen({handset}: {handset: Handset}) {
  const running = useValue(handset.run) !== null;
  const notice = useValue(handset.phone.background.notice);
  return (
    <div className="home-screen">
      <button aria-label="Open Fobless" onClick={handset.open}>
        <Logo size={72} />
        <strong>Fobless</strong>
      </button>
      <p>{running ? 'Running in the background' : 'Not running'}</p>
      {notice && (
        <div className="notification">
          <Logo size={36} />
          <span>
            <strong>{notice.title}</strong>
            <small>{notice.text}</small>
          </span>
        </div>
      )}
    </div>
  );
}
