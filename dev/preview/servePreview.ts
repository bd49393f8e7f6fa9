import type {Plugin, ServerOptions} from 'vite';
import {controlsRoute} from '../backend/controlsRoute';
import type {ServerControls} from '../backend/ServerControls';
import {loadVite, viteConfig} from './viteConfig';

/** Serves the preview from source. Without controls, the page uses the in-memory API. */
export async function servePreview(
  address: ServerOptions,
  controls: ServerControls | null,
) {
  const route: Plugin = {
    name: 'controls',
    configureServer({middlewares}) {
      middlewares.use(controlsRoute(controls));
    },
  };
  const {createServer, mergeConfig} = await loadVite();
  const vite = await createServer(
    mergeConfig(viteConfig('development'), {
      plugins: [route],
      server: {...address, strictPort: true},
    }),
  );
  return vite.listen();
}
