import { useQueryClient } from '@tanstack/react-query';
import { use, useEffect, useMemo } from 'react';

import { getProfile } from '@/api/auth';
import { useOnResume } from '@/hooks/useOnResume';
import { useServices } from '@/providers/servicesContext';
import { useSession } from '@/providers/sessionContext';
import { StudentDataContext } from '@/providers/studentDataContext';

import { LiveConnection } from './LiveConnection';

/** Refetches the signed-in user's data whenever the server reports a change. */
export function LiveUpdates(): null {
  const { openEventSocket, clock } = useServices();
  const { token, api } = useSession();
  const queryClient = useQueryClient();
  const syncEngine = use(StudentDataContext)?.syncEngine;
  const connection = useMemo(
    () =>
      new LiveConnection({
        token,
        clock,
        openEventSocket,
        refresh: () => Promise.all([syncEngine?.synchronize(), queryClient.invalidateQueries()]),
        // The 401 response to this request ends the session.
        onUnauthorized: () => void getProfile(api).catch(() => undefined),
      }),
    [token, clock, openEventSocket, syncEngine, queryClient, api],
  );

  useEffect(() => {
    connection.connect();
    return () => connection.disconnect();
  }, [connection]);
  useOnResume(() => connection.connect());
  return null;
}
