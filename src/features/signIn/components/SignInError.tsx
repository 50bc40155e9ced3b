import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/api/ApiError';
import { Banner } from '@/components/feedback/Banner';
import { useErrorMessage } from '@/hooks/useErrorMessage';

export function SignInError({ error }: { error: ApiError }): ReactElement {
  const { t } = useTranslation();
  const describeError = useErrorMessage();

  function getMessage(): string {
    const { remaining_attempts: attemptCount, retry_after_seconds: delaySeconds } = error.details;
    if (typeof attemptCount === 'number') {
      return attemptCount > 0
        ? t('signIn.wrongCode', { count: attemptCount })
        : t('signIn.codeEnded');
    }
    if (typeof delaySeconds !== 'number') return describeError(error);
    return delaySeconds > 3600
      ? t('signIn.waitHours', { count: Math.ceil(delaySeconds / 3600) })
      : t('signIn.waitMinutes', { count: Math.ceil(delaySeconds / 60) });
  }

  return <Banner tone="danger" icon="alert-circle" title={getMessage()} />;
}
