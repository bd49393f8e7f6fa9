import {createRoot} from 'react-dom/client';
import {Stage} from './device/Stage';
import {Palette} from './Palette';
import {Panel} from './panel/Panel';
import {Favicon} from './parts/Logo';
import {openWorld} from './world/World';
import './page.css';

const root = createRoot(
  document.body.appendChild(document.createElement('main')),
);
const say = (text: string) => root.render(<p className="message">{text}</p>);

const OTHER_TAB_MS = 1000;
const waiting = setTimeout(
  () => say('The preview is open in another tab. Close that one to go on.'),
  OTHER_TAB_MS,
);

// Tabs share their storage, so a second one would be a second copy of the same unit.
navigator.locks
  .request('world', async () => {
    clearTimeout(waiting);
    const world = await openWorld();
    window.world = world;
    root.render(
      <div className="page">
        <Favicon />
        <Palette display={world.display} />
        <Stage world={world} />
        <Panel world={world} />
      </div>,
    );
    await new Promise(() => {});
  })
  .catch((error: Error) => {
    say(error.message);
    throw error;
  });
