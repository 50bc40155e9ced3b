import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReport, type PeriodQuery } from '../hooks/useReports';
import { ReportCard } from './ReportCard';
import { WeeklyChart } from './WeeklyChart';

/** Without `period`, shows the last eight weeks. */
export function WeeklyReviewsCard({ period = {} }: { period?: PeriodQuery }): ReactElement {
  const { t } = useTranslation();
  return (
    <ReportCard
      title={t('reports.weeklyReviews')}
      report={useReport('weekly-reviews', period)}
      emptyMessage={t('reports.noReviews')}
      exportPrefix={period.term ?? ''}
    >
      {(weeks) => <WeeklyChart weeks={weeks} statuses={['approved', 'rejected']} />}
    </ReportCard>
  );
}
