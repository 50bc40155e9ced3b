import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Answers, FieldDefinition } from '@/api/types';
import { useConfirmation } from '@/components/feedback/Confirmation';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldFrame';
import { ButtonRow, Column, Row } from '@/components/ui/Stack';
import { hasMeasurements, type AnswerError } from '@/domain/answers';
import { inferRowDate, listRowFields } from '@/domain/series';
import { useAnswerText } from '@/features/fields/hooks/useAnswerText';
import { useFieldLayout } from '@/features/fields/hooks/useFieldLayout';
import { SimpleAnswerInput } from '@/features/fields/inputs/SimpleAnswerInput';
import { useFormatter } from '@/hooks/useFormatter';
import { defineStyles, radii, spacing } from '@/theme';

interface SeriesRowEditorProps {
  field: FieldDefinition;
  row: Answers;
  previousRow: Answers | undefined;
  errors: Record<string, AnswerError>;
  /** Shows `errors` before Done is pressed. */
  areErrorsForced: boolean;
  onChange: (row: Answers) => void;
  onDone: () => void;
  onRemove: () => void;
}

export function SeriesRowEditor(props: SeriesRowEditorProps): ReactElement {
  const { field, row, previousRow, errors, areErrorsForced, onChange, onDone, onRemove } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useFormatter().getToday();
  const requestConfirmation = useConfirmation();
  const getFieldLayout = useFieldLayout();
  const { describeAnswerError } = useAnswerText();
  const hasAnswers = hasMeasurements(field, row);
  const [isDateFixed, setIsDateFixed] = useState(hasAnswers);
  const [areErrorsShown, setAreErrorsShown] = useState(hasAnswers);
  const cells = listRowFields(field, { date: t('series.date'), time: t('series.time') });
  const invalidLabels = cells.filter(({ key }) => errors[key]).map(({ label }) => label);

  function updateCell(key: string, value: unknown): void {
    if (key === 'date') setIsDateFixed(true);
    const changed = { ...row, [key]: value };
    if (key === 'time' && typeof value === 'string' && previousRow && !isDateFixed) {
      changed.date = inferRowDate(value, previousRow, today);
    }
    onChange(changed);
  }

  function finishRow(): void {
    if (!hasAnswers) onRemove();
    else if (invalidLabels.length === 0) onDone();
    else setAreErrorsShown(true);
  }

  async function confirmRemoval(): Promise<void> {
    const request = {
      title: t('series.remove.title'),
      message: t('series.remove.message'),
      confirmLabel: t('series.remove.action'),
      isDestructive: true,
    };
    if (!hasAnswers || (await requestConfirmation(request))) onRemove();
  }

  return (
    <Column style={styles.editor}>
      <Row shouldWrap align="flex-start" gap="sm">
        {cells.map((cell) => {
          const error = (areErrorsShown || areErrorsForced) && errors[cell.key];
          const frame = {
            label: cell.label,
            isRequired: cell.required,
            error: error ? describeAnswerError(cell, error) : null,
          };
          return (
            <View key={cell.key} style={getFieldLayout(cell)}>
              <SimpleAnswerInput
                field={cell}
                frame={frame}
                value={row[cell.key]}
                onChange={(value) => updateCell(cell.key, value)}
              />
            </View>
          );
        })}
      </Row>
      {/* On a phone, the invalid cell can be above the viewport when Done is pressed. */}
      {areErrorsShown && invalidLabels.length > 0 && (
        <FieldError message={t('series.invalidCells', { labels: invalidLabels.join(', ') })} />
      )}
      <ButtonRow>
        <Button
          variant="dangerOutline"
          label={t('series.remove.action')}
          onPress={() => void confirmRemoval()}
        />
        <Button shouldGrow icon="checkmark" label={t('common.done')} onPress={finishRow} />
      </ButtonRow>
    </Column>
  );
}

const useStyles = defineStyles((palette) => ({
  editor: {
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.primaryBorder,
  },
}));
