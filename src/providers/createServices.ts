import { deleteExpiredReasonDrafts } from '@/features/review/ReasonDrafts';
import type { Database } from '@/offline/Database';
import { migrateDatabase } from '@/offline/migrations';
import { openSessionStore } from '@/store/sessionStore';

import type { AppDependencies } from './dependencies';
import type { Services } from './servicesContext';

export async function createServices(dependencies: AppDependencies): Promise<Services> {
  let opening: Promise<Database> | null = null;
  let isBlocked = false;
  let notifyBlocked = (): void => undefined;

  async function openDatabase(): Promise<Database> {
    try {
      const connection = await dependencies.openDatabase(() => {
        isBlocked = true;
        notifyBlocked();
      });
      return await migrateDatabase(connection);
    } catch (error) {
      opening = null;
      throw error;
    } finally {
      isBlocked = false;
    }
  }

  void deleteExpiredReasonDrafts(dependencies.clock);

  return {
    ...dependencies,
    sessionStore: await openSessionStore(),
    getDatabase(onBlocked) {
      notifyBlocked = onBlocked;
      if (isBlocked) onBlocked();
      return (opening ??= openDatabase());
    },
  };
}
