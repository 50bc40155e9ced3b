import { createContext } from 'react';

import type { Database } from '@/offline/Database';
import type { SessionStore } from '@/store/sessionStore';

import type { AppDependencies } from './dependencies';
import { useRequiredContext } from './useRequiredContext';

export interface Services extends Omit<AppDependencies, 'openDatabase'> {
  sessionStore: SessionStore;
  /** Opens and migrates the database on first use. Only a student needs it. */
  getDatabase(onBlocked: () => void): Promise<Database>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
