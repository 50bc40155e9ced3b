import { execSync } from 'node:child_process';

export function findChromium() {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return process.env.CHROMIUM_PATH ?? execSync(command).toString().trim();
}
