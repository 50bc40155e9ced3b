import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/composite/RecordList';
import { SectionHeading } from '@/components/composite/SectionHeading';
import { QueryPlaceholder } from '@/components/feedback/QueryBoundary';
import { joinDetails } from '@/domain/text';

import { useRefreshAll, type Report } from '../hooks/useReports';

type ListProps<Item> = ComponentProps<typeof RecordList<Item>>;

export interface ReportTableProps<Item> extends Pick<
  ListProps<Item>,
  'getKey' | 'renderRow' | 'table' | 'footer'
> {
  title: string;
  /** The start of the CSV file's name. */
  exportPrefix?: string | null;
  report: Report<Item>;
  header: ReactNode;
  emptyPlaceholder: ReactElement;
}

/** The body of a report screen: `header`, then the rows under a heading with their export. */
export function ReportTable<Item>(props: ReportTableProps<Item>): ReactElement {
  const { title, exportPrefix, report, header, emptyPlaceholder, ...listProps } = props;
  const { t } = useTranslation();
  const { query, exportCsv, isExporting } = report;
  const exportAction = {
    label: t('reports.export'),
    isLoading: isExporting,
    onPress: () => exportCsv(joinDetails(exportPrefix, title)),
  };
  return (
    <RecordList
      {...listProps}
      sections={[{ items: query.data ?? [] }]}
      onRefresh={useRefreshAll()}
      placeholder={query.data ? emptyPlaceholder : <QueryPlaceholder query={query} />}
      header={
        <>
          {header}
          {Boolean(query.data?.length) && <SectionHeading title={title} action={exportAction} />}
        </>
      }
    />
  );
}
