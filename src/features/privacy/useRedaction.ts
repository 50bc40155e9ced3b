import { useTranslation } from 'react-i18next';

import { redactAnswer } from '@/api/graduation';
import type { Schemas, Submission } from '@/api/types';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';

export function useRedaction(
  submissionId: string,
): ApiMutation<Schemas['RedactionCreate'], Submission> {
  const { t } = useTranslation();
  return useApiMutation((api, body) => redactAnswer(api, submissionId, body), {
    successMessage: t('privacy.redact.done'),
    isErrorShownInline: true,
  });
}
