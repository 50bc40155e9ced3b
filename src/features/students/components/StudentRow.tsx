import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { Avatar } from '@/components/ui/Avatar';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';

import { needsAttention, type StudentProgress } from '../attention';

export function AttentionText({ student }: { student: StudentProgress }): ReactElement | null {
  const { inactive_day_count: dayCount, behind_goal_count: goalCount } = student;
  const { t } = useTranslation();
  if (!needsAttention(student)) return null;
  return (
    <Text variant="caption" tone={dayCount === null ? 'warning' : 'danger'}>
      {dayCount === null
        ? t('students.behind', { count: goalCount })
        : t('students.inactive', { count: dayCount })}
    </Text>
  );
}

export function OtherPendingText({ student }: { student: StudentProgress }): ReactElement | null {
  const { t } = useTranslation();
  if (student.other_pending_count === 0) return null;
  return (
    <Text variant="caption" tone="warning">
      {t('students.otherPending', { count: student.other_pending_count })}
    </Text>
  );
}

export function StudentRing({ student }: { student: StudentProgress }): ReactElement {
  const tone = student.progress_percent === 100 ? 'success' : 'info';
  return (
    <ProgressRing
      percent={student.progress_percent}
      tone={needsAttention(student) ? 'warning' : tone}
    />
  );
}

export function useProgressText(): (student: StudentProgress) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return ({ met_goal_count: metCount, goal_count: count, last_submitted_on: date }) => {
    const lastForm = date
      ? t('students.last', { date: formatter.formatShortDate(date) })
      : t('students.noForms');
    // No-break spaces move the whole phrase to the next line, instead of half of a date.
    return joinDetails(t('goals.metCount', { metCount, count }), lastForm.replace(/ /g, '\u00A0'));
  };
}

interface StudentRowProps {
  student: StudentProgress;
  hasInternship?: boolean;
  onPress: () => void;
}

export function StudentRow({ student, hasInternship, onPress }: StudentRowProps): ReactElement {
  const describeProgress = useProgressText();
  return (
    <ListRow
      leading={<Avatar name={student.full_name} />}
      title={student.full_name}
      subtitle={joinDetails(hasInternship && student.internship_code, describeProgress(student))}
      footnote={
        <>
          <AttentionText student={student} />
          <OtherPendingText student={student} />
        </>
      }
      trailing={<StudentRing student={student} />}
      onPress={onPress}
    />
  );
}
