import { use } from 'react';

let modulePromise: Promise<typeof import('./victory')> | null = null;

/** Suspends until the chart library has loaded. */
export function useVictory(): typeof import('./victory') {
  return use(importVictory());
}

function importVictory(): Promise<typeof import('./victory')> {
  // Metro's `import()` returns a thenable, and `use` needs a promise with a stable identity.
  return (modulePromise ??= Promise.resolve(import('./victory')));
}
