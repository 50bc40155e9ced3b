import { useTranslation } from 'react-i18next';

import type { SubmissionSummary } from '@/api/types';
import { joinDetails } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';

export function useSentTimeText(): (submission: SubmissionSummary) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return ({ submitted_at, is_late }) =>
    joinDetails(formatter.formatTimestamp(submitted_at), is_late && t('review.filters.late'));
}
