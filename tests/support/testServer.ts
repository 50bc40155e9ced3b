import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, connect, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export interface TestServer {
  url: string;
  stop(): Promise<void>;
}

export async function findFreePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

function isListening(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

export async function waitUntilListening(port: number, child: ChildProcess) {
  while (!(await isListening(port))) {
    if (child.exitCode !== null)
      throw new Error(`dev.server ended with exitCode=${child.exitCode}`);
    await sleep(100);
  }
}

/** Starts the real API on a free port, with a database that is dropped when it stops. */
export async function startTestServer(...serverArguments: string[]): Promise<TestServer> {
  const port = await findFreePort();
  const child = spawn(
    'server/.venv/bin/python',
    ['-m', 'dev.server', '--temporary', '--port', String(port), ...serverArguments],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const exit = once(child, 'exit');
  await waitUntilListening(port, child);
  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      child.kill();
      await exit;
    },
  };
}

export function getServerUrl(): string {
  return String(process.env.PINARD_TEST_SERVER_URL);
}
