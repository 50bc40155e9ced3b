import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/ApiError';

/** Returns a function that words any error for the user, from `errors.<code>`. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      const { code, details } = toApiError(error);
      const defaultValue = t('errors.unknown');
      return t(`errors.${code}` as 'errors.unknown', { replace: details, defaultValue });
    },
    [t],
  );
}
