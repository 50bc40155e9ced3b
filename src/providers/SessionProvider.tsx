import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Api } from '@/api/Api';
import type { Profile } from '@/api/types';
import { useProfileRefresh } from '@/features/profile/hooks/useProfileRefresh';
import { useOnResume } from '@/hooks/useOnResume';
import { updateSession } from '@/store/sessionStore';

import { useServices } from './servicesContext';
import { SessionContext } from './sessionContext';

function createQueryClient(): QueryClient {
  // Requests are always attempted, and a failure is shown at once with a retry button.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Mounted once per token, so that nothing of one user's session reaches the next. */
export function SessionProvider({
  token,
  profile,
  children,
}: PropsWithChildren<{ token: string; profile: Profile }>): ReactElement {
  const { httpClient, sessionStore } = useServices();
  const { i18n } = useTranslation();
  const [queryClient] = useState(createQueryClient);
  const [api] = useState(
    () =>
      new Api(httpClient, {
        token,
        getLanguage: () => sessionStore.getState().language ?? i18n.language,
        onUnauthorized: () =>
          updateSession(sessionStore, token, ({ id, email, role }) => ({
            session: null,
            expiredUser: { id, email, role },
          })),
      }),
  );
  const session = useMemo(() => ({ token, profile, api }), [token, profile, api]);

  useProfileRefresh(session);
  useOnResume(() => void queryClient.invalidateQueries());
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
