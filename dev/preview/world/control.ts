import {CONTROLS_PATH, type ServerControls} from '../../backend/ServerControls';

export async function control<Name extends keyof ServerControls>(
  name: Name,
  ...args: Parameters<ServerControls[Name]>
): Promise<Awaited<ReturnType<ServerControls[Name]>>> {
  const response = await fetch(CONTROLS_PATH + name, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(args),
  });
  if (!response.ok) {
    throw new Error(`The dev server failed at ${name}. Its terminal says why.`);
  }
  return response.json();
}
