import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { PressableRow } from '@/components/ui/PressableRow';
import { joinDetails } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import type { ProblemReport } from '../types';
import { ReportHeading } from './ReportHeading';

export function InboxRow({ report }: { report: ProblemReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  return (
    <PressableRow
      style={styles.row}
      onPress={() => navigation.navigate('ProblemDetail', { reportId: report.id })}
    >
      <ReportHeading
        title={report.reporter_name}
        details={joinDetails(
          t(`help.categories.${report.category}`),
          formatter.formatShortDate(formatter.getDateOf(report.created_at)),
          report.image_path && t('help.screenshot.alt'),
        )}
        status={report.status}
      />
      <Text numberOfLines={2}>{report.text}</Text>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.lg, outlineOffset: -2 },
});
