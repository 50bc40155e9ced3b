import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountTile, CountTileRow } from '@/components/composite/CountTile';
import { joinDetails } from '@/domain/text';
import { useIsWideLayout } from '@/theme';

import { useFigureText } from '../hooks/useFigureText';
import { useReport, type Report, type ReportRow } from '../hooks/useReports';
import { BarList } from './BarList';
import { ReportCard } from './ReportCard';
import { WeeklyChart } from './WeeklyChart';

interface InternshipChartsProps {
  internshipId: string;
  code: string;
  goals: Report<ReportRow<'goals'>>;
}

export function InternshipCharts({
  internshipId,
  code,
  goals,
}: InternshipChartsProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFigureText();
  const isWide = useIsWideLayout();
  const totals = useReport('internships', { internship_id: internshipId }).query.data?.[0];
  const weeks = useReport('weekly-submissions', { internship_id: internshipId });
  return (
    <>
      <CountTileRow>
        <CountTile
          label={t('common.status.approved')}
          count={totals?.approved_count ?? '–'}
          icon="checkmark-circle"
          tone="success"
        />
        <CountTile
          label={t('common.status.pending')}
          count={totals?.pending_count ?? '–'}
          icon="time"
          tone="warning"
        />
        <CountTile
          label={t('reports.rejectionRate')}
          count={formatPercent(totals?.rejection_percent ?? null)}
          icon="close-circle"
          tone="danger"
        />
      </CountTileRow>

      <ReportCard
        title={t('reports.approvedPerGoal')}
        report={goals}
        emptyMessage={t('goals.empty.title')}
        exportPrefix={code}
      >
        {(rows) => (
          <BarList
            caption={t('reports.goalCaption')}
            columnCount={isWide ? 3 : 1}
            bars={rows.map((goal) => ({
              id: goal.id,
              label: goal.title,
              count: goal.approved_count,
              pendingCount: goal.pending_count,
              targetCount: goal.target_count * goal.student_count,
              isMet: goal.student_count > 0 && goal.met_student_count === goal.student_count,
              footnote: joinDetails(
                t('reports.metBy', {
                  metCount: goal.met_student_count,
                  count: goal.student_count,
                }),
                goal.pending_count > 0 && t('goals.pending', { count: goal.pending_count }),
              ),
            }))}
          />
        )}
      </ReportCard>

      <ReportCard
        title={t('reports.weeklyForms')}
        report={weeks}
        emptyMessage={t('review.noForms')}
        exportPrefix={code}
      >
        {(rows) => <WeeklyChart weeks={rows} statuses={['approved', 'pending', 'rejected']} />}
      </ReportCard>
    </>
  );
}
