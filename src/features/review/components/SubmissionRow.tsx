import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { SubmissionSummary } from '@/api/types';
import { ListRow } from '@/components/composite/ListRow';
import { StatusPill } from '@/components/composite/StatusPill';
import { IconTile } from '@/components/ui/Icon';
import { joinDetails } from '@/domain/text';

import { useSentTimeText } from '../hooks/useSentTimeText';

interface SubmissionRowProps {
  submission: SubmissionSummary;
  hasStudentName?: boolean;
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
