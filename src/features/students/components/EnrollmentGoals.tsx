import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GoalProgress } from '@/api/types';
import { ListRow } from '@/components/composite/ListRow';
import { RowCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import { GoalProgressRow } from '@/features/goals/components/GoalProgressRow';
import { useFormatter } from '@/hooks/useFormatter';

import type { StudentProgress } from '../attention';
import { AttentionText, StudentRing, useProgressText } from './StudentRow';

interface EnrollmentGoalsProps {
  enrollment: StudentProgress;
  goals: GoalProgress[];
}

export function EnrollmentGoals({ enrollment, goals }: EnrollmentGoalsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const describeProgress = useProgressText();
  return (
    <RowCard>
      <ListRow
        title={joinDetails(enrollment.internship_code, enrollment.site_name, enrollment.unit)}
        subtitle={joinDetails(
          formatter.formatDateRange(enrollment.start_date, enrollment.end_date),
          enrollment.consultant_name ?? t('review.filters.unassigned'),
          enrollment.status === 'withdrawn' && t('students.withdrawn'),
        )}
        footnote={
          <>
            <Text variant="caption" color="textSecondary">
              {describeProgress(enrollment)}
            </Text>
            <AttentionText student={enrollment} />
          </>
        }
        trailing={<StudentRing student={enrollment} />}
      />
      {goals
        .filter((goal) => goal.enrollment_id === enrollment.enrollment_id)
        .map((goal) => (
          <GoalProgressRow key={goal.id} goal={goal} />
        ))}
    </RowCard>
  );
}
