import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import type { TableColumn } from '@/components/composite/TableRow';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import { WaitingTimePill } from '@/features/review/components/WaitingTimePill';

import { useFigureText } from '../hooks/useFigureText';
import { useReport, type ReportRow } from '../hooks/useReports';
import { BarList, MAX_BAR_COUNT } from './BarList';
import { PeriodReport, type PeriodReportProps } from './PeriodReport';
import { ReportCard } from './ReportCard';

type Consultant = ReportRow<'consultants'>;

function getKey({ id }: Consultant): string {
  return id ?? 'unassigned';
}

function renderOldestForm({ oldest_submitted_at: submittedAt }: Consultant): ReactElement | null {
  return submittedAt === null ? null : <WaitingTimePill submittedAt={submittedAt} />;
}

export function ConsultantsReport(props: PeriodReportProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent, formatHours } = useFigureText();
  const report = useReport('consultants', props.period);
  const getName = (row: Consultant): string => row.full_name ?? t('review.filters.unassigned');
  const openQueue = ({ id }: Consultant): void =>
    navigation.navigate('ReviewQueue', id ? { consultantId: id } : { filter: 'unassigned' });

  const columns: TableColumn<Consultant>[] = [
    {
      title: t('common.roles.consultant'),
      weight: 2.5,
      renderCell: (row) => <Text variant="strong">{getName(row)}</Text>,
    },
    { title: t('students.title'), renderCell: (row) => row.student_count },
    { title: t('reports.backlog'), renderCell: (row) => row.pending_count },
    { title: t('reports.oldestPending'), renderCell: renderOldestForm },
    { title: t('reports.reviews'), renderCell: (row) => row.reviewed_count },
    { title: t('reports.medianTime'), renderCell: (row) => formatHours(row.median_review_hours) },
    {
      title: t('reports.rejectionRate'),
      renderCell: (row) => formatPercent(row.rejection_percent),
    },
  ];

  const backlogCard = (
    <ReportCard
      title={t('reports.backlogByConsultant')}
      report={report}
      emptyMessage={t('review.empty.title')}
    >
      {(rows) => {
        const longest = [...rows]
          .sort((a, b) => b.pending_count - a.pending_count)
          .slice(0, MAX_BAR_COUNT);
        return (
          <BarList
            caption={t('reports.backlogCaption')}
            bars={longest.map((row) => ({
              id: getKey(row),
              label: getName(row),
              count: row.pending_count,
              targetCount: longest[0]?.pending_count ?? 0,
              isMet: false,
              valueText: String(row.pending_count),
            }))}
          />
        );
      }}
    </ReportCard>
  );

  return (
    <PeriodReport
      {...props}
      title={t('reports.sections.consultants')}
      report={report}
      getKey={getKey}
      table={{ columns, onPressRow: openQueue }}
      emptyPlaceholder={
        <EmptyPlaceholder
          icon="people-outline"
          title={t('reports.noConsultants')}
          message={t('reports.noConsultantsMessage')}
          action={{
            label: t('reports.openPeople'),
            onPress: () => navigation.navigate('Tabs', { screen: 'People' }),
          }}
        />
      }
      chart={backlogCard}
      renderRow={(row) => (
        <ListRow
          title={getName(row)}
          subtitle={joinDetails(
            t('reports.studentCount', { count: row.student_count }),
            t('goals.pending', { count: row.pending_count }),
          )}
          footnote={
            row.reviewed_count > 0 && (
              <Text variant="caption" color="textSecondary">
                {`${t('reports.medianTime')} ${formatHours(row.median_review_hours)}\n${t('reports.rejectionRate')} ${formatPercent(row.rejection_percent)}`}
              </Text>
            )
          }
          trailing={renderOldestForm(row)}
          onPress={() => openQueue(row)}
        />
      )}
    />
  );
}
