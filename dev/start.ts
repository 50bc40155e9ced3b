/** `npm run dev`: starts the development server and Expo, and stops both when either ends. */
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

const PYTHON = 'server/.venv/bin/python';
const API_PORT = process.env.PINARD_API_PORT ?? '8000';

function findLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const external = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return external?.address ?? 'localhost';
}

if (!existsSync(PYTHON)) {
  console.error("Install the server's packages first: poetry -P server install");
  process.exit(1);
}
if (spawnSync(PYTHON, ['-m', 'dev.server', '--prepare-only'], { stdio: 'inherit' }).status !== 0) {
  process.exit(1);
}

const children = [
  spawn(PYTHON, ['-m', 'dev.server', '--host', '0.0.0.0', '--port', API_PORT], {
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn('node_modules/.bin/expo', ['start', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: {
      PINARD_API_URL: `http://${findLocalNetworkAddress()}:${API_PORT}`,
      PINARD_WEB_API_URL: `http://localhost:${API_PORT}`,
      ...process.env,
    },
  }),
];

function stopChildren(): void {
  children.forEach((child) => child.kill());
}

for (const child of children) {
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}
process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);
