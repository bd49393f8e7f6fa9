import {useLayoutEffect} from 'react';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {createServices} from './platform/native/createServices';
import {App} from './src/App';
import {startApp} from './src/store/startApp';

// Outside any component, because the phone may wake the key with no screen.
const services = createServices();
const runtime = startApp(services);

/** SceneDelegate.swift passes `link`. */
function Root({link = null}) {
  useLayoutEffect(() => {
    services.links.sceneLink = link;
  }, [link]);
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(name, () => Root);
