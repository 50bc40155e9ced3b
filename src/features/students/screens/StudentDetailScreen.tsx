import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/composite/SectionHeading';
import { MissingRecord } from '@/components/feedback/MissingRecord';
import { QueryBoundary, QueryPlaceholder } from '@/components/feedback/QueryBoundary';
import { ColumnPair } from '@/components/layout/ColumnPair';
import { Screen } from '@/components/layout/Screen';
import type { HeaderAction } from '@/components/layout/ScreenHeader';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { joinDetails } from '@/domain/text';
import { StudentGraduationSection } from '@/features/graduation/components/StudentGraduationSection';
import { useRefreshAll, useReport } from '@/features/reports/hooks/useReports';
import { FailedDecisions } from '@/features/review/components/FailedDecisions';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import { useSession } from '@/providers/sessionContext';
import { useIsWideLayout } from '@/theme';

import type { StudentProgress } from '../attention';
import { EnrollmentGoals } from '../components/EnrollmentGoals';
import { RecentForms } from '../components/RecentForms';
import { useStudentGoals } from '../hooks/useStudentGoals';

export function StudentDetailScreen({
  route,
  navigation,
}: ScreenProps<'StudentDetail'>): ReactElement {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const isHead = useSession().profile.role === 'head';
  const isWide = useIsWideLayout();
  const refreshAll = useRefreshAll();
  const { query } = useReport('students', { student_id: studentId });
  const goals = useStudentGoals(studentId);
  const student = query.data?.[0];
  const today = useFormatter().getToday();
  // The rows are latest first. If every internship has ended, the latest one counts as current.
  const currentCount = (query.data ?? []).reduce(
    (count, { end_date }, index) => (end_date >= today ? index + 1 : count),
    1,
  );
  const renderEnrollments = (enrollments: StudentProgress[]): ReactElement[] =>
    enrollments.map((enrollment) => (
      <EnrollmentGoals
        key={enrollment.enrollment_id}
        enrollment={enrollment}
        goals={goals.data ?? []}
      />
    ));
  const earlierEnrollments = query.data?.slice(currentCount) ?? [];
  const earlierInternships = earlierEnrollments.length > 0 && (
    <>
      <SectionHeading title={t('students.earlierInternships')} />
      {renderEnrollments(earlierEnrollments)}
    </>
  );
  const formsAction: HeaderAction = {
    icon: 'documents-outline',
    label: t('review.allForms'),
    onPress: () => navigation.navigate('SubmissionList', { studentId }),
  };
  const manageAction: HeaderAction = {
    icon: 'create-outline',
    label: t('students.manage'),
    onPress: () => navigation.navigate('Person', { userId: studentId }),
  };
  // A wide screen shows the forms beside the goals; a phone has them far below.
  const consultantActions = isWide ? [] : [formsAction];
  const actions = isHead ? [manageAction] : consultantActions;
  return (
    <Screen
      isFullWidth
      title={student?.full_name ?? t('common.roles.student')}
      subtitle={joinDetails(student?.student_number, student?.email)}
      actions={student ? actions : []}
    >
      <QueryBoundary query={query}>
        {(enrollments) =>
          student ? (
            <ScrollBody onRefresh={refreshAll}>
              <FailedDecisions />
              <ColumnPair
                first={
                  goals.data ? (
                    renderEnrollments(enrollments.slice(0, currentCount))
                  ) : (
                    <QueryPlaceholder query={goals} />
                  )
                }
                second={
                  <>
                    <RecentForms studentId={studentId} />
                    {isWide && earlierInternships}
                  </>
                }
              />
              <SectionHeading title={t('reports.sections.graduation')} />
              <StudentGraduationSection studentId={studentId} studentName={student.full_name} />
              {!isWide && earlierInternships}
            </ScrollBody>
          ) : (
            <MissingRecord />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
