import { useTranslation } from 'react-i18next';

import type { TableColumn } from '@/components/composite/TableRow';
import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';

import type { StudentProgress } from '../attention';
import { AttentionText, OtherPendingText, StudentRing } from '../components/StudentRow';

type ColumnName =
  'name' | 'internship' | 'consultant' | 'goalsMet' | 'pending' | 'lastForm' | 'progress';

export function useStudentColumns(): Record<ColumnName, TableColumn<StudentProgress>> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return {
    name: {
      title: t('common.roles.student'),
      weight: 2.6,
      renderCell: (student) => (
        <>
          <Avatar name={student.full_name} />
          <Column shouldFill gap="none">
            <Text variant="strong">{student.full_name}</Text>
            <AttentionText student={student} />
          </Column>
        </>
      ),
    },
    internship: {
      title: t('review.filters.internshipId'),
      weight: 2,
      renderCell: (student) => joinDetails(student.internship_code, student.unit),
    },
    consultant: {
      title: t('common.roles.consultant'),
      weight: 1.5,
      renderCell: (student) => student.consultant_name ?? t('review.filters.unassigned'),
    },
    goalsMet: {
      title: t('students.goalsMet'),
      renderCell: (student) => `${student.met_goal_count} / ${student.goal_count}`,
    },
    pending: {
      title: t('common.status.pending'),
      weight: 1.4,
      renderCell: (student) => (
        <Column shouldFill gap="none">
          <Text>{student.pending_count}</Text>
          <OtherPendingText student={student} />
        </Column>
      ),
    },
    lastForm: {
      title: t('students.lastForm'),
      renderCell: ({ last_submitted_on: date }) => (date ? formatter.formatShortDate(date) : '–'),
    },
    progress: {
      title: t('students.progress'),
      weight: 0.7,
      renderCell: (student) => <StudentRing student={student} />,
    },
  };
}
