import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {createServer, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {controlsRoute} from '../../../dev/backend/controlsRoute';
import type {ServerControls} from '../../../dev/backend/ServerControls';

const TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.svg': 'image/svg+xml',
};

async function sendFile(file: string, response: ServerResponse) {
  const type = TYPES[path.extname(file)] ?? 'application/octet-stream';
  const content = await readFile(file).catch(() => null);
  response.writeHead(content ? 200 : 404, {'content-type': type}).end(content);
}

/** Serves a build of the preview, on the in-memory API until it is given a server's controls. */
export async function serveBuild(folder: string) {
  let route = controlsRoute(null);
  const server = createServer((request, response) =>
    route(request, response, () => {
      const {pathname} = new URL(request.url ?? '/', url);
      const file = path.join(folder, pathname.replace(/\/$/, '/index.html'));
      void sendFile(file, response);
    }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url,
    useServer(controls: ServerControls) {
      route = controlsRoute(controls);
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
