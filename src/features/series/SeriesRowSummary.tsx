import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Answers, FieldDefinition } from '@/api/types';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { isCalendarDate } from '@/domain/dates';
import { useAnswerText } from '@/features/fields/hooks/useAnswerText';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

interface SeriesRowSummaryProps {
  field: FieldDefinition;
  row: Answers;
}

export function SeriesRowSummary({ field, row }: SeriesRowSummaryProps): ReactElement {
  const formatter = useFormatter();
  const { formatAnswer } = useAnswerText();
  const date = String(row.date);
  return (
    <Row shouldFill align="flex-start">
      <Column gap="none" style={styles.time}>
        <Text variant="strong">{String(row.time ?? '–')}</Text>
        <Text variant="caption" color="textSecondary">
          {isCalendarDate(date) ? formatter.formatShortDate(date) : '–'}
        </Text>
      </Column>
      <View style={styles.cells}>
        {field.columns?.map((column) => {
          const text = formatAnswer(column, row[column.key]);
          return text ? (
            <Text key={column.key} variant="caption" color="textSecondary">
              {column.label} <Text variant="label">{text}</Text>
            </Text>
          ) : null;
        })}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 48 },
  cells: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: 2,
    paddingTop: 2,
  },
});
