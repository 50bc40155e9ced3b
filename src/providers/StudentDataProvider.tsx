import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankPage, FullPageMessage } from '@/components/feedback/FullPageMessage';
import { useOnResume } from '@/hooks/useOnResume';
import { openStudentData, type StudentData } from '@/offline/StudentData';

import { useServices } from './servicesContext';
import { useSession } from './sessionContext';
import { StudentDataContext } from './studentDataContext';

/** Opens the student's data on this device, and keeps it in sync while she is signed in. */
export function StudentDataProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { getDatabase, clock } = useServices();
  const { api, profile } = useSession();
  const [state, setState] = useState<StudentData | 'opening' | 'blocked' | 'failed'>('opening');
  const [attemptCount, setAttemptCount] = useState(0);
  const data = typeof state === 'string' ? null : state;

  useEffect(() => {
    getDatabase(() => setState('blocked'))
      .then((database) => openStudentData(database, profile.id, api, clock))
      .then(setState, () => setState('failed'));
  }, [getDatabase, profile.id, api, clock, attemptCount]);

  useEffect(() => {
    data?.syncEngine.start();
    return () => data?.syncEngine.stop();
  }, [data]);

  useOnResume(() => void data?.syncEngine.synchronize());

  if (data) return <StudentDataContext value={data}>{children}</StudentDataContext>;
  if (state === 'opening') return <BlankPage />;
  return state === 'blocked' ? (
    <FullPageMessage
      icon="copy-outline"
      title={t('sync.otherTab.title')}
      message={t('sync.otherTab.message')}
    />
  ) : (
    <FullPageMessage
      icon="alert-circle-outline"
      title={t('sync.storageFailed.title')}
      message={t('sync.storageFailed.message')}
      action={{ label: t('common.retry'), onPress: () => setAttemptCount(attemptCount + 1) }}
    />
  );
}
