/** Exports the web app to dist/web, with a service worker that lets it start offline. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { generateServiceWorker } from './serviceWorker';

const OUTPUT_DIRECTORY = 'dist/web';

function addServiceWorkerRegistration(): void {
  writeFileSync(
    `${OUTPUT_DIRECTORY}/register.js`,
    "addEventListener('load', () => navigator.serviceWorker?.register('/app/service-worker.js'));\n",
  );
  const indexPath = `${OUTPUT_DIRECTORY}/index.html`;
  const script = '<script src="/app/register.js" defer></script>';
  writeFileSync(indexPath, readFileSync(indexPath, 'utf8').replace('</body>', `${script}</body>`));
}

async function buildWeb(): Promise<void> {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {
    stdio: 'inherit',
  });
  addServiceWorkerRegistration();
  await generateServiceWorker(OUTPUT_DIRECTORY);
}

void buildWeb();
