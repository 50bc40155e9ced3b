import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import type { TableColumn } from '@/components/composite/TableRow';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';

import { useFigureText } from '../hooks/useFigureText';
import { useReport, type ReportRow } from '../hooks/useReports';
import { BarList, MAX_BAR_COUNT } from './BarList';
import { PeriodReport, type PeriodReportProps } from './PeriodReport';
import { ReportCard } from './ReportCard';

type Internship = ReportRow<'internships'>;

export function InternshipsReport(props: PeriodReportProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useFigureText();
  const report = useReport('internships', props.period);
  const openInternship = ({ id }: Internship): void =>
    navigation.navigate('InternshipReport', { internshipId: id });

  const columns: TableColumn<Internship>[] = [
    {
      title: t('review.filters.internshipId'),
      weight: 3,
      renderCell: (row) => (
        <Column shouldFill gap="none">
          <Text variant="strong">{joinDetails(row.code, row.unit)}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(row.site_name, row.term)}
          </Text>
        </Column>
      ),
    },
    { title: t('students.title'), renderCell: (row) => row.student_count },
    { title: t('reports.behind'), renderCell: (row) => row.behind_student_count },
    { title: t('students.progress'), renderCell: (row) => formatPercent(row.progress_percent) },
    { title: t('common.status.approved'), renderCell: (row) => row.approved_count },
    { title: t('common.status.pending'), renderCell: (row) => row.pending_count },
    { title: t('reports.reviews'), renderCell: (row) => row.reviewed_count },
    {
      title: t('reports.rejectionRate'),
      renderCell: (row) => formatPercent(row.rejection_percent),
    },
  ];

  const progressCard = (
    <ReportCard
      title={t('reports.progressByInternship')}
      report={report}
      emptyMessage={t('reports.noInternships')}
    >
      {(rows) => (
        <BarList
          caption={t('reports.progressCaption')}
          bars={rows.slice(0, MAX_BAR_COUNT).map((row) => ({
            id: row.id,
            label: joinDetails(row.code, row.unit),
            count: row.progress_percent,
            targetCount: 100,
            valueText: formatPercent(row.progress_percent),
          }))}
        />
      )}
    </ReportCard>
  );

  return (
    <PeriodReport
      {...props}
      title={t('reports.sections.internships')}
      report={report}
      getKey={({ id }) => id}
      table={{ columns, onPressRow: openInternship }}
      emptyPlaceholder={
        <EmptyPlaceholder
          icon="bar-chart-outline"
          title={t('reports.noInternships')}
          message={t('reports.noInternshipsMessage')}
          action={{
            label: t('reports.openSetup'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Setup' }),
          }}
        />
      }
      chart={progressCard}
      renderRow={(row) => (
        <ListRow
          title={joinDetails(row.code, row.unit)}
          subtitle={joinDetails(
            t('reports.studentCount', { count: row.student_count }),
            t('goals.approved', { count: row.approved_count }),
            t('goals.pending', { count: row.pending_count }),
            `${t('reports.rejectionRate')} ${formatPercent(row.rejection_percent)}`,
          )}
          footnote={
            row.behind_student_count > 0 && (
              <Text variant="caption" tone="warning">
                {t('reports.behindCount', { count: row.behind_student_count })}
              </Text>
            )
          }
          trailing={<ProgressRing percent={row.progress_percent} tone="info" />}
          onPress={() => openInternship(row)}
        />
      )}
    />
  );
}
