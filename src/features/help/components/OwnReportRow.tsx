import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import type { OwnReport } from '../hooks/useOwnReports';
import { RefusalNotice } from './RefusalNotice';
import { ReportHeading } from './ReportHeading';

export function OwnReportRow({ report }: { report: OwnReport }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { refusal, reply } = report;
  return (
    <Column gap="sm" style={styles.row}>
      <ReportHeading
        title={t(`help.categories.${report.category}`)}
        details={formatter.formatTimestamp(report.createdAt)}
        status={report.status}
      />
      <Text>{report.text}</Text>
      {reply ? (
        <Banner
          tone="info"
          icon="chatbubble-outline"
          title={t('help.replyTitle')}
          message={reply}
        />
      ) : null}
      {refusal && <RefusalNotice reportId={report.id} refusal={refusal} />}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
