import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubmissionSummary } from '@/api/types';
import { ListRow } from '@/components/composite/ListRow';
import { StatusPill } from '@/components/composite/StatusPill';
import { joinDetails } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';

interface SubmissionRowProps {
  submission: SubmissionSummary;
  hasStudentName?: boolean;
}

export function SubmissionRow({ submission, hasStudentName }: SubmissionRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  return (
    <ListRow
      title={submission.title}
      subtitle={joinDetails(
        hasStudentName && submission.student_name,
        formatter.formatTimestamp(submission.submitted_at),
        submission.is_late && t('review.filters.late'),
      )}
      trailing={<StatusPill status={submission.status} />}
      onPress={() => navigation.navigate('SubmissionReview', { submissionId: submission.id })}
    />
  );
}
