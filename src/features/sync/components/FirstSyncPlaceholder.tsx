import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { QueryPlaceholder } from '@/components/feedback/QueryBoundary';
import { useStudentData } from '@/providers/studentDataContext';

/** Shown until this device has downloaded its first snapshot. */
export function FirstSyncPlaceholder(): ReactElement {
  const { syncEngine } = useStudentData();
  const { error, isSyncing } = useStore(syncEngine.status);
  const refetch = (): Promise<void> => syncEngine.synchronize();
  return <QueryPlaceholder query={{ data: undefined, error, isFetching: isSyncing, refetch }} />;
}
