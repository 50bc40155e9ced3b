import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import type { SubmissionDetail } from '@/api/types';
import { ListRow } from '@/components/composite/ListRow';
import { StatusPill } from '@/components/composite/StatusPill';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Avatar } from '@/components/ui/Avatar';
import { RowCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { joinDetails } from '@/domain/text';
import { AnswerList } from '@/features/fields/components/AnswerList';
import { HistoryCard } from '@/features/forms/components/HistoryCard';
import { GoalProgressRow } from '@/features/goals/components/GoalProgressRow';
import { RedactAnswerButton } from '@/features/privacy/RedactAnswerButton';
import { useSession } from '@/providers/sessionContext';

import { RevertButton } from './RevertButton';
import { SubmissionNotices } from './SubmissionNotices';

interface SubmissionBodyProps {
  submission: SubmissionDetail;
  header?: ReactNode;
  /** Set in a pane, where the screen's header does not name the form. */
  hasTitle?: boolean;
  onRefresh: () => Promise<unknown>;
}

export function SubmissionBody(props: SubmissionBodyProps): ReactElement {
  const { submission, header, hasTitle, onRefresh } = props;
  const navigation = useNavigation();
  const isHead = useSession().profile.role === 'head';
  const scrollView = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [submission.id]);
  return (
    <ScrollBody ref={scrollView} onRefresh={onRefresh}>
      {header}
      <RowCard>
        <ListRow
          leading={<Avatar name={submission.student_name} />}
          title={joinDetails(submission.student_name, hasTitle && submission.title)}
          subtitle={joinDetails(submission.internship_code, submission.site_name, submission.unit)}
          trailing={<StatusPill status={submission.status} />}
          onPress={() => navigation.navigate('StudentDetail', { studentId: submission.student_id })}
        />
      </RowCard>
      <SubmissionNotices submission={submission} />
      <AnswerList
        fields={submission.fields}
        values={submission.values}
        previousValues={submission.previous_values}
        redactedKeys={submission.redacted_keys}
      />
      {submission.goals.length > 0 && (
        <RowCard>
          {submission.goals.map((goal) => (
            <GoalProgressRow key={goal.id} goal={goal} />
          ))}
        </RowCard>
      )}
      <HistoryCard history={submission.history} />
      {isHead && (
        <Column key={submission.id}>
          {submission.status === 'approved' && <RevertButton submissionId={submission.id} />}
          <RedactAnswerButton submission={submission} />
        </Column>
      )}
    </ScrollBody>
  );
}
