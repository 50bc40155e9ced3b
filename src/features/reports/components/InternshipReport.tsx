import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import type { TableColumn } from '@/components/composite/TableRow';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column } from '@/components/ui/Stack';
import { CountOfTarget } from '@/features/goals/components/CountProgressRow';
import { StudentRow } from '@/features/students/components/StudentRow';
import { useStudentColumns } from '@/features/students/hooks/useStudentColumns';

import { useReport, type ReportRow } from '../hooks/useReports';
import { FormExports } from './FormExports';
import { InternshipCharts } from './InternshipCharts';
import { ReportTable } from './ReportTable';

/** More goals than this do not fit beside the names. The CSV file has them all. */
const MAX_GOAL_COLUMN_COUNT = 7;

type Student = ReportRow<'students'>;

function buildGoalColumn(goal: ReportRow<'goals'>): TableColumn<Student> {
  return {
    title: goal.title,
    renderCell(student) {
      const count = student.approved_count_by_goal_id[goal.id] ?? 0;
      return (
        <Column shouldFill gap="xs">
          <CountOfTarget count={count} targetCount={goal.target_count} />
          <ProgressBar count={count} targetCount={goal.target_count} />
        </Column>
      );
    },
  };
}

interface InternshipReportProps {
  internship: Schemas['InternshipOption'];
  header?: ReactNode;
}

export function InternshipReport({ internship, header }: InternshipReportProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const students = useReport('students', { internship_id: internship.id });
  const goals = useReport('goals', { internship_id: internship.id });
  const { name, goalsMet, lastForm, progress } = useStudentColumns();
  const goalColumns = (goals.query.data ?? []).map(buildGoalColumn);
  const details = goalColumns.length > MAX_GOAL_COLUMN_COUNT ? [goalsMet, lastForm] : goalColumns;
  const openStudent = ({ student_id }: Student): void =>
    navigation.navigate('StudentDetail', { studentId: student_id });
  return (
    <ReportTable
      title={t('students.title')}
      exportPrefix={internship.code}
      report={students}
      getKey={(student) => student.enrollment_id}
      renderRow={(student) => <StudentRow student={student} onPress={() => openStudent(student)} />}
      table={{ columns: [name, ...details, progress], onPressRow: openStudent }}
      emptyPlaceholder={
        <EmptyPlaceholder icon="people-outline" title={t('students.empty.head.title')} />
      }
      footer={<FormExports internship={internship} />}
      header={
        <>
          {header}
          <InternshipCharts internshipId={internship.id} code={internship.code} goals={goals} />
        </>
      }
    />
  );
}
