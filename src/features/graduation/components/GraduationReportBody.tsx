import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/composite/RecordList';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { QueryPlaceholder } from '@/components/feedback/QueryBoundary';
import { SearchField } from '@/components/ui/SearchField';
import { Column, Row } from '@/components/ui/Stack';
import { matchesSearch } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsWideLayout } from '@/theme';

import { useGraduationReport } from '../hooks/useGraduationReport';
import { GraduationFilters } from './GraduationFilters';
import { GraduationListRow, useGraduationTable } from './graduationRows';
import { MetRequirementsCard } from './MetRequirementsCard';
import type { GraduationQuery, GraduationRow } from '../types';

/** The students by requirement, those who lack the most first. `header` scrolls with the list. */
export function GraduationReportBody({ header }: { header?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isWide = useIsWideLayout();
  const [filter, setFilter] = useState<GraduationQuery>({ is_next_class: true });
  const [search, setSearch] = useState('');
  const query = useGraduationReport(filter);
  const requirements = query.data?.requirements ?? [];
  const report = requirements.length > 0 ? query.data : undefined;
  const { columns, pager } = useGraduationTable(requirements);
  const items = useMemo(
    () =>
      formatter
        .sortByText(report?.students ?? [], (student) => student.full_name)
        .filter((student) => matchesSearch(search, student.full_name, student.student_number))
        .sort((a, b) => b.short_count - a.short_count),
    [formatter, report, search],
  );
  const openStudent = ({ id }: GraduationRow): void =>
    navigation.navigate('StudentDetail', { studentId: id });

  function renderPlaceholder(): ReactElement {
    if (!query.data) return <QueryPlaceholder query={query} />;
    if (report) {
      return <EmptyPlaceholder icon="people-outline" title={t('graduation.noStudents')} />;
    }
    return (
      <EmptyPlaceholder
        icon="school-outline"
        title={t('requirements.empty.title')}
        message={t('requirements.empty.headMessage')}
        action={{
          label: t('requirements.setUp'),
          onPress: () => navigation.navigate('Requirements'),
        }}
      />
    );
  }

  return (
    <RecordList
      sections={[{ items }]}
      getKey={({ id }) => id}
      onRefresh={query.refetch}
      header={
        <>
          {header}
          {report && <GraduationFilters report={report} onChange={setFilter} />}
          {report && report.students.length > 0 && (
            <>
              <MetRequirementsCard report={report} />
              <Row>
                <Column shouldFill>
                  <SearchField label={t('graduation.search')} value={search} onChange={setSearch} />
                </Column>
                {isWide && pager}
              </Row>
            </>
          )}
        </>
      }
      table={{ columns, onPressRow: openStudent }}
      renderRow={(student) => (
        <GraduationListRow {...{ student, requirements }} onPress={() => openStudent(student)} />
      )}
      placeholder={renderPlaceholder()}
    />
  );
}
