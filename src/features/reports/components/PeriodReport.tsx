import type { ReactElement, ReactNode } from 'react';

import { ColumnPair } from '@/components/layout/ColumnPair';

import type { PeriodQuery } from '../hooks/useReports';
import { ReportTable, type ReportTableProps } from './ReportTable';
import { WeeklyReviewsCard } from './WeeklyReviewsCard';

export interface PeriodReportProps {
  period: PeriodQuery;
  header: ReactNode;
}

/** A head's report: `header`, `chart` beside the weekly reviews of `period`, then the table. */
export function PeriodReport<Item>(
  props: PeriodReportProps & ReportTableProps<Item> & { chart: ReactElement },
): ReactElement {
  const { period, header, chart, ...tableProps } = props;
  return (
    <ReportTable
      {...tableProps}
      exportPrefix={period.term}
      header={
        <>
          {header}
          {Boolean(tableProps.report.query.data?.length) && (
            <ColumnPair first={chart} second={<WeeklyReviewsCard period={period} />} />
          )}
        </>
      }
    />
  );
}
