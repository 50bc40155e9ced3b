import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Answers, FieldDefinition } from '@/api/types';
import { RowCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { isAnswered } from '@/domain/answers';
import { SeriesAnswer } from '@/features/series/SeriesAnswer';
import { defineStyles, spacing } from '@/theme';

import { useAnswerText } from '../hooks/useAnswerText';

interface AnswerListProps {
  fields: FieldDefinition[];
  values: Answers;
  /** The preceding revision. Answers that differ from it are highlighted. */
  previousValues?: Answers | null;
  redactedKeys?: string[];
}

export function hasAnswerChanged(key: string, values: Answers, previousValues: Answers): boolean {
  return JSON.stringify(values[key]) !== JSON.stringify(previousValues[key]);
}

function AnswerRow(
  props: Omit<AnswerListProps, 'fields'> & { field: FieldDefinition },
): ReactElement {
  const { field, values, previousValues, redactedKeys } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAnswer } = useAnswerText();
  const text = formatAnswer(field, values[field.key]);
  const isChanged = previousValues && hasAnswerChanged(field.key, values, previousValues);
  const previousText = isChanged ? formatAnswer(field, previousValues[field.key]) : null;
  const missingText = t(redactedKeys?.includes(field.key) ? 'fields.redacted' : 'fields.noAnswer');
  if (field.type === 'series' && text) {
    const previousValue = isChanged ? (previousValues[field.key] ?? []) : undefined;
    return <SeriesAnswer field={field} value={values[field.key]} previousValue={previousValue} />;
  }
  return (
    <Row shouldWrap justify="space-between" gap="xs" style={styles.row}>
      <Text color="textSecondary" style={field.type === 'note' ? styles.noteLabel : styles.label}>
        {field.label}
      </Text>
      <Row shouldWrap gap="sm" style={styles.answer}>
        {previousText && (
          <Text
            variant="caption"
            color="textSecondary"
            accessibilityLabel={t('fields.previousAnswer', { answer: previousText })}
            style={styles.previous}
          >
            {previousText}
          </Text>
        )}
        <View style={[styles.answer, isChanged && styles.changed]}>
          <Text
            selectable
            variant={text && field.type !== 'note' ? 'strong' : 'body'}
            color={text ? 'text' : 'textSecondary'}
            tone={isChanged ? 'warning' : undefined}
          >
            {text ?? missingText}
          </Text>
        </View>
      </Row>
    </Row>
  );
}

/** The answers of a form, read-only. Optional fields that were never answered are left out. */
export function AnswerList({ fields, ...props }: AnswerListProps): ReactElement {
  const { values, previousValues, redactedKeys } = props;
  const shownFields = fields.filter(
    ({ key, required }) =>
      required ||
      isAnswered(values[key]) ||
      isAnswered(previousValues?.[key]) ||
      redactedKeys?.includes(key),
  );
  return (
    <RowCard>
      {(shownFields.length > 0 ? shownFields : fields).map((field) => (
        <AnswerRow key={field.key} field={field} {...props} />
      ))}
    </RowCard>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  label: { flexGrow: 1, flexBasis: '40%', paddingRight: spacing.sm },
  noteLabel: { width: '100%' },
  answer: { flexShrink: 1 },
  previous: { textDecorationLine: 'line-through' },
  changed: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: spacing.sm,
    backgroundColor: palette.tones.warning.fill,
  },
}));
