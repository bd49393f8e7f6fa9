import {createRoot} from 'react-dom/client';
import {App} from '../../../src/App';
import {startApp} from '../../../src/store/startApp';
import {behindInternet} from '../../api/behindInternet';
import {ScriptedAlerts} from '../../api/ScriptedAlerts';
import {createMapView} from '../../map/createMapView';
import {launchServices} from '../../phone/launchServices';
import {SCREENS} from '../world/Display';
import {cloudFor} from './cloudFor';
import './frame.css';

const LARGE_TEXT_SCALE = 1.3;

const {backend, display, handsets} = window.parent.world;
const handset = handsets.find(({name}) => name === window.name);
if (!handset) {
  throw new Error('This page runs only inside a phone of the preview.');
}

const {phone} = handset;
const cloud = behindInternet(cloudFor(backend), phone.internet);
const alerts = new ScriptedAlerts(cloud.alerts, phone.parts.clock);
const services = launchServices(
  phone,
  {...cloud, alerts},
  display.mapToken.get() ? createMapView(display.mapTiles) : null,
);
const runtime = startApp(services);
handset.app = {runtime, alerts};

const {style} = document.documentElement;
const stops = [
  display.size.follow(size => {
    style.setProperty('--inset-top', `${SCREENS[size].top}px`);
    style.setProperty('--inset-bottom', `${SCREENS[size].bottom}px`);
  }),
  display.largeText.follow(large =>
    style.setProperty('--text-scale', String(large ? LARGE_TEXT_SCALE : 1)),
  ),
];

const screen = document.body.appendChild(document.createElement('main'));
screen.className = 'app';
const root = createRoot(screen);
root.render(<App runtime={runtime} />);

// The world outlives this frame, and would keep its listeners.
addEventListener('pagehide', () => {
  stops.forEach(stop => stop());
  root.unmount();
});
