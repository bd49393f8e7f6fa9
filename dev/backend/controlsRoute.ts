import type {IncomingMessage, ServerResponse} from 'node:http';
import {json} from 'node:stream/consumers';
import {CONTROLS_PATH, type ServerControls} from './ServerControls';

type Control = (...args: unknown[]) => Promise<unknown>;

/** Middleware that answers the page's requests for controls. */
export const controlsRoute =
  (controls: ServerControls | null) =>
  (
    request: IncomingMessage,
    response: ServerResponse,
    next: (error?: unknown) => void,
  ): void => {
    const {url = '', headers} = request;
    // A page of another site cannot send this type without asking first.
    const isJson = headers['content-type'] === 'application/json';
    if (!isJson || !url.startsWith(CONTROLS_PATH)) {
      return next();
    }
    const name = url.slice(CONTROLS_PATH.length) as keyof ServerControls;
    const control = controls?.[name] as Control | undefined;
    json(request)
      .then(args => control?.(...(args as unknown[])))
      .then(result => response.end(JSON.stringify(result ?? null)), next);
  };
