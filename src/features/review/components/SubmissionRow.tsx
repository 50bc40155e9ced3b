import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubmissionSummary } from '@/api/types';
import { ListRow } from '@/components/composite/ListRow';
import { StatusPill } from '@/components/composite/StatusPill';
import { IconTile } from '@/components/ui/Icon';
import { joinDetails } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';

interface SubmissionRowProps {
  submission: SubmissionSummary;
  hasStudentName?: boolean;
}

export function useSentTimeText(): (submission: SubmissionSummary) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return ({ submitted_at, is_late }) =>
    joinDetails(formatter.formatTimestamp(submitted_at), is_late && t('review.filters.late'));
}

export function SubmissionRow({ submission, hasStudentName }: SubmissionRowProps): ReactElement {
  const navigation = useNavigation();
  const describeSentTime = useSentTimeText();
  return (
    <ListRow
      leading={hasStudentName ? null : <IconTile name={submission.icon} />}
      title={submission.title}
      subtitle={joinDetails(
        hasStudentName && submission.student_name,
        describeSentTime(submission),
      )}
      trailing={<StatusPill status={submission.status} />}
      onPress={() => navigation.navigate('SubmissionReview', { submissionId: submission.id })}
    />
  );
}
