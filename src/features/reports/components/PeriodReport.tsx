import type { ReactElement, ReactNode } from 'react';

import type { PeriodQuery } from '../hooks/useReports';
import { CardPair } from './ReportCard';
import { ReportTable, type ReportTableProps } from './ReportTable';
import { WeeklyReviewsCard } from './WeeklyReviewsCard';

export interface PeriodReportProps {
  period: PeriodQuery;
  header: ReactNode;
}

/** A head's report: `header`, the weekly reviews of `period` beside `chart`, then the table. */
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
            <CardPair first={<WeeklyReviewsCard period={period} />} second={chart} />
          )}
        </>
      }
    />
  );
}
