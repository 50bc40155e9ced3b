import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useStoreWhileFocused } from '@/hooks/useStoreWhileFocused';
import { useStudentData } from '@/providers/studentDataContext';

import { formatUnsentCounts } from '../unsentWork';

function countQueued(itemById: ReadonlyMap<string, { status: string }>): number {
  return [...itemById.values()].filter(({ status }) => status === 'queued').length;
}

export function SyncBanner(): ReactElement {
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const { logbook, problemReports, syncEngine } = useStudentData();
  const { isSyncing, error, isDeviceClockWrong } = useStoreWhileFocused(syncEngine.status);
  const { catalog, localCopies } = useStoreWhileFocused(logbook.state);
  const { reports } = useStoreWhileFocused(problemReports.state);
  const queuedItems = formatUnsentCounts(t, {
    formCount: countQueued(localCopies),
    reportCount: countQueued(reports),
  });
  const action = { isLoading: isSyncing, onPress: () => void syncEngine.synchronize() };
  const isOffline = !useIsConnected() || error?.code === 'network_error';
  return (
    <>
      {isDeviceClockWrong && (
        <Banner
          tone="warning"
          icon="time-outline"
          title={t('sync.wrongClock.title')}
          message={t('sync.wrongClock.message')}
        />
      )}
      {queuedItems !== '' && (
        <Banner
          tone="info"
          icon={error ? 'cloud-offline-outline' : 'cloud-upload-outline'}
          title={t('sync.waiting', { items: queuedItems })}
          message={error && !isOffline ? describeError(error) : t('sync.savedOnDevice')}
          action={{ ...action, label: t('sync.sendNow') }}
        />
      )}
      {queuedItems === '' && (error || isOffline) && catalog && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title={t(isOffline ? 'common.offline.title' : 'sync.notUpdated')}
          message={t('sync.worksOffline')}
          action={{ ...action, label: t('common.retry') }}
        />
      )}
    </>
  );
}
