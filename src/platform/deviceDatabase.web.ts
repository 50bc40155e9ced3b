import { openDatabaseAsync } from 'expo-sqlite';

import type { AppDependencies } from '@/providers/dependencies';

const LOCK_NAME = 'pinard.db';

let lockAcquisition: Promise<void> | undefined;

/** Holds the lock until the tab closes. A second tab that opened the file would fail permanently. */
async function acquireLock(onBlocked: () => void): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  if (held.some((lock) => lock.name === LOCK_NAME)) onBlocked();
  await new Promise<void>((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => {
      resolve();
      return new Promise(() => undefined);
    });
  });
}

export const openDeviceDatabase: AppDependencies['openDatabase'] = async (onBlocked) => {
  await (lockAcquisition ??= acquireLock(onBlocked));
  // Without this, a browser that is short of space may evict unsent forms.
  void navigator.storage.persist();
  return openDatabaseAsync('pinard.db');
};
