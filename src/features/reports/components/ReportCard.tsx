import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryPlaceholder } from '@/components/feedback/QueryBoundary';
import { ChartSkeleton } from '@/components/feedback/skeletons';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import { spacing, useIsWideLayout } from '@/theme';

import type { Report } from '../hooks/useReports';

interface ReportCardProps<Item> {
  title: string;
  report: Report<Item>;
  emptyMessage: string;
  /** Offers the rows as a CSV file, whose name starts with this text. */
  exportPrefix?: string;
  children: (rows: Item[]) => ReactNode;
}

/** A chart with its title, and its loading, error and empty states. */
export function ReportCard<Item>(props: ReportCardProps<Item>): ReactElement {
  const { title, report, emptyMessage, exportPrefix, children } = props;
  const { t } = useTranslation();
  const rows = report.query.data;
  return (
    <Card style={useIsWideLayout() && styles.card}>
      <Row>
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        {exportPrefix !== undefined && Boolean(rows?.length) && (
          <Column style={styles.action}>
            <IconButton
              icon="download-outline"
              color="primary"
              label={t('reports.exportNamed', { title })}
              isLoading={report.isExporting}
              onPress={() => report.exportCsv(joinDetails(exportPrefix, title))}
            />
          </Column>
        )}
      </Row>
      {!rows && <QueryPlaceholder query={report.query} skeleton={<ChartSkeleton />} />}
      {rows &&
        (rows.length > 0 ? children(rows) : <Text color="textSecondary">{emptyMessage}</Text>)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  title: { flex: 1 },
  action: { margin: -spacing.md },
});
