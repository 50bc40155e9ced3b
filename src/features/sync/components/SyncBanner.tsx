import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/feedback/Banner';
import { joinDetails } from '@/domain/text';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useStudentData } from '@/providers/studentDataContext';

export function SyncBanner(): ReactElement {
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const { logbook, problemReports, syncEngine } = useStudentData();
  const { isSyncing, error, isDeviceClockWrong } = useStore(syncEngine.status);
  const formCount = useStore(logbook.state, () => logbook.listQueued().length);
  const reportCount = useStore(
    problemReports.state,
    () => problemReports.listByStatus('queued').length,
  );
  const queuedCount = formCount + reportCount;
  const hasCatalog = useStore(logbook.state, ({ catalog }) => catalog !== null);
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
      {queuedCount > 0 && (
        <Banner
          tone="info"
          icon={error ? 'cloud-offline-outline' : 'cloud-upload-outline'}
          title={joinDetails(
            formCount > 0 && t('sync.waiting', { count: formCount }),
            reportCount > 0 && t('sync.reportsWaiting', { count: reportCount }),
          )}
          message={error && !isOffline ? describeError(error) : t('sync.savedOnDevice')}
          action={{ ...action, label: t('sync.sendNow') }}
        />
      )}
      {queuedCount === 0 && (error || isOffline) && hasCatalog && (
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
