import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {until} from '../../support/until';

export async function freePort(): Promise<string> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return String(port);
}

/** Runs a server in a Node process of its own, and waits until it is ready on `env.PORT`. */
export async function startServerProcess(
  nodeArguments: string[],
  env: NodeJS.ProcessEnv,
) {
  const child = spawn(process.execPath, nodeArguments, {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = `http://127.0.0.1:${env.PORT}`;

  /** Gives the exit code. */
  async function end(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }

  await until(async () => {
    if (child.exitCode !== null) {
      throw new Error(`The server ended with code ${child.exitCode}.`);
    }
    return (await fetch(`${url}/ready`).catch(() => null))?.ok;
  }).catch(async error => {
    await end();
    throw error;
  });
  return {url, pid: child.pid, end};
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
