import { createContext } from 'react';

import type { Api } from '@/api/Api';
import type { Profile } from '@/api/types';

import { useRequiredContext } from './useRequiredContext';

export interface Session {
  token: string;
  profile: Profile;
  api: Api;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
