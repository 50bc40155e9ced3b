import { useEffect, useState } from 'react';

import type { Api } from '@/api/Api';
import { openStudentData, type UnsentCounts } from '@/offline/StudentData';
import { useServices } from '@/providers/servicesContext';
import type { SessionState } from '@/store/sessionStore';

/** Counts what a student whose session has ended still has on this device. */
export function useUnsentCounts(user: SessionState['expiredUser'], api: Api): UnsentCounts | null {
  const { getDatabase, clock } = useServices();
  const [counts, setCounts] = useState<UnsentCounts | null>(null);
  useEffect(() => {
    if (user?.role !== 'student') return;
    getDatabase(() => undefined)
      .then((database) => openStudentData(database, user.id, api, clock))
      .then((data) => data.countUnsent())
      .then(setCounts, () => setCounts(null));
  }, [getDatabase, user, api, clock]);
  return counts;
}
