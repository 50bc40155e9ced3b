import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/composite/RecordList';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { countStudents } from '@/domain/enrollments';
import { joinDetails, matchesSearch } from '@/domain/text';
import { useReport } from '@/features/reports/hooks/useReports';
import { useStudentExportAction } from '@/features/reports/hooks/useStudentExportAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useSession } from '@/providers/sessionContext';

import { compareUrgency, needsAttention, type StudentProgress } from '../attention';
import { StudentRow } from '../components/StudentRow';
import { useStudentColumns } from '../hooks/useStudentColumns';

export function StudentListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const role = useSession().profile.role === 'head' ? 'head' : 'consultant';
  const { query } = useReport('students', {});
  const exportAction = useStudentExportAction();
  const [search, setSearch] = useState('');
  const { name, internship, consultant, goalsMet, pending, lastForm, progress } =
    useStudentColumns();
  const columns = [
    name,
    internship,
    ...(role === 'head' ? [consultant] : []),
    goalsMet,
    pending,
    lastForm,
    progress,
  ];

  const rows = query.data ?? [];
  const attentionCount = countStudents(rows.filter(needsAttention));
  const hasSeveralInternships = new Set(rows.map((row) => row.internship_id)).size > 1;
  const matches = formatter.sortByText(
    rows.filter((row) =>
      matchesSearch(search, row.full_name, row.student_number, row.internship_code),
    ),
    (row) => row.full_name,
  );
  const today = formatter.getToday();
  const isRunning = (row: StudentProgress): boolean =>
    row.status === 'active' && row.start_date <= today && today <= row.end_date;
  const sections = [
    {
      title: t('students.needAttention'),
      items: matches.filter(needsAttention).sort(compareUrgency),
    },
    {
      title: t('students.onTrack'),
      items: matches.filter((row) => !needsAttention(row) && isRunning(row)),
    },
    {
      title: t('students.notRunning'),
      items: matches.filter((row) => !needsAttention(row) && !isRunning(row)),
    },
  ];
  const openStudent = ({ student_id }: StudentProgress): void =>
    navigation.navigate('StudentDetail', { studentId: student_id });
  const peopleAction = {
    label: t('reports.openPeople'),
    onPress: () => navigation.navigate('Tabs', { screen: 'People' }),
  };

  return (
    <Screen
      isFullWidth
      title={t('students.title')}
      subtitle={joinDetails(
        rows.length > 0 && t('reports.studentCount', { count: countStudents(rows) }),
        attentionCount > 0 && t('students.attentionCount', { count: attentionCount }),
      )}
      actions={rows.length > 0 ? [exportAction] : []}
    >
      <QueryBoundary query={query}>
        {() => (
          <RecordList
            sections={sections}
            getKey={(row) => row.enrollment_id}
            onRefresh={query.refetch}
            header={
              rows.length > 0 && (
                <SearchField label={t('students.search')} value={search} onChange={setSearch} />
              )
            }
            renderRow={(row) => (
              <StudentRow
                student={row}
                hasInternship={hasSeveralInternships}
                onPress={() => openStudent(row)}
              />
            )}
            table={{ columns, onPressRow: openStudent }}
            placeholder={
              rows.length > 0 ? (
                <EmptyPlaceholder
                  icon="search-outline"
                  title={t('students.noMatch')}
                  action={{
                    label: t('students.clearSearch'),
                    variant: 'outline',
                    onPress: () => setSearch(''),
                  }}
                />
              ) : (
                <EmptyPlaceholder
                  icon="people-outline"
                  title={t(`students.empty.${role}.title`)}
                  message={t(`students.empty.${role}.message`)}
                  action={role === 'head' ? peopleAction : undefined}
                />
              )
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
