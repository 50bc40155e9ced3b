import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { revokeToken } from '@/api/auth';
import { useConfirmation } from '@/components/feedback/Confirmation';
import { useDecisionLog } from '@/features/review/hooks/useDecisionLog';
import { describeUnsentWork } from '@/features/sync/unsentWork';
import { resetLocation } from '@/platform/resetLocation';
import { useServices } from '@/providers/servicesContext';
import { useSession } from '@/providers/sessionContext';
import { StudentDataContext } from '@/providers/studentDataContext';

export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { sessionStore } = useServices();
  const { api } = useSession();
  const studentData = use(StudentDataContext);
  const decisionLog = useDecisionLog();
  const requestConfirmation = useConfirmation();

  return async () => {
    const unsentWork = describeUnsentWork(t, {
      ...studentData?.countUnsent(),
      decisionCount: decisionLog.countUnconfirmed(),
    });
    const isConfirmed = await requestConfirmation({
      title: t(unsentWork ? 'profile.confirmUnsent' : 'profile.confirm'),
      message: unsentWork ?? t('profile.confirmMessage'),
      confirmLabel: t('profile.signOut'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    studentData?.syncEngine.stop();
    try {
      await studentData?.logbook.clearCache();
    } finally {
      sessionStore.setState({ session: null });
      resetLocation();
      // Offline, the token is only deleted from this device, and expires on the server by itself.
      revokeToken(api).catch(() => undefined);
    }
  };
}
