import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/ApiError';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { EmptyPlaceholder } from './EmptyPlaceholder';

interface FailurePlaceholderProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function FailurePlaceholder(props: FailurePlaceholderProps): ReactElement {
  const { error, onRetry, isRetrying } = props;
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const { status } = toApiError(error);
  if (status === 403) {
    return (
      <EmptyPlaceholder
        icon="lock-closed-outline"
        title={t('common.accessDenied')}
        message={describeError(error)}
      />
    );
  }
  return (
    <EmptyPlaceholder
      icon={status === null ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      message={describeError(error)}
      action={{ label: t('common.retry'), onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
