import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { SectionHeading } from '@/components/composite/SectionHeading';
import { QueryPlaceholder } from '@/components/feedback/QueryBoundary';
import { RowCard } from '@/components/ui/Card';
import { SubmissionRow } from '@/features/review/components/SubmissionRow';
import { useSubmissionList } from '@/features/review/hooks/useSubmissions';

const RECENT_FORM_COUNT = 5;

export function RecentForms({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSubmissionList({ student_id: studentId, limit: RECENT_FORM_COUNT });
  return (
    <>
      <SectionHeading
        title={t('students.recentForms')}
        action={{
          label: t('review.allForms'),
          onPress: () => navigation.navigate('SubmissionList', { studentId }),
        }}
      />
      {query.data ? (
        <RowCard>
          {query.data.length === 0 && <ListRow title={t('review.noForms')} />}
          {query.data.map((submission) => (
            <SubmissionRow key={submission.id} submission={submission} />
          ))}
        </RowCard>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </>
  );
}
