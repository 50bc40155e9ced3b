import { generateSW } from 'workbox-build';

/** Writes a service worker that caches the whole export, so that the app starts offline. */
export async function generateServiceWorker(outputDirectory: string): Promise<void> {
  await generateSW({
    swDest: `${outputDirectory}/service-worker.js`,
    globDirectory: outputDirectory,
    globPatterns: ['**/*.{html,js,css,wasm,ttf,png,ico}'],
    // Expo writes the fonts and the SQLite module below assets/node_modules.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    navigateFallback: 'index.html',
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
    inlineWorkboxRuntime: true,
  });
}
