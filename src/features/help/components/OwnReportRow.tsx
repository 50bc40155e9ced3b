import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ApiError } from '@/api/ApiError';
import { Banner } from '@/components/feedback/Banner';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import type { OwnReport } from '../hooks/useOwnReports';
import { ProblemStatusPill } from './ProblemStatusPill';

export function OwnReportRow({ report }: { report: OwnReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const describeError = useErrorMessage();
  const { refusal, reply } = report;
  return (
    <Column gap="sm" style={styles.row}>
      <Row>
        <Column gap="none" shouldFill>
          <Text variant="strong">{t(`help.categories.${report.category}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {formatter.formatTimestamp(report.createdAt)}
          </Text>
        </Column>
        <ProblemStatusPill status={report.status} />
      </Row>
      <Text>{report.text}</Text>
      {reply ? (
        <Banner
          tone="info"
          icon="chatbubble-outline"
          title={t('help.replyTitle')}
          message={reply}
        />
      ) : null}
      {refusal && (
        <Banner
          tone="danger"
          title={describeError(new ApiError(refusal.code, null, refusal.details))}
          action={{
            label: t('common.edit'),
            onPress: () => navigation.navigate('ProblemReportForm', { draftId: report.id }),
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
