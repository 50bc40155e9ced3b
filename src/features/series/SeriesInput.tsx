import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Answers } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { findAnswerErrors } from '@/domain/answers';
import { listRowFields, MAX_ROW_COUNT, sortRows, suggestRowTime, toRows } from '@/domain/series';
import type { AnswerInputProps } from '@/features/fields/inputs/types';
import { useFormatter } from '@/hooks/useFormatter';
import { defineStyles, radii, sizes, spacing } from '@/theme';

import { SeriesRowEditor } from './SeriesRowEditor';
import { SeriesRowSummary } from './SeriesRowSummary';

/** One row at a time is open. It is edited in place, so that every keystroke is in the draft. */
export function SeriesInput({ field, frame, value, onChange }: AnswerInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const rows = toRows(value);

  function addRow(): void {
    const sortedRows = sortRows(rows);
    onChange([...sortedRows, suggestRowTime(sortedRows.at(-1), formatter.getCurrentTime())]);
    setOpenIndex(rows.length);
  }

  function closeRow(remainingRows: Answers[]): void {
    onChange(sortRows(remainingRows));
    setOpenIndex(null);
  }

  function renderRow(row: Answers, index: number): ReactElement {
    const errors = findAnswerErrors(listRowFields(field), row, formatter.getToday());
    const isInvalid = Object.keys(errors).length > 0;
    if (index === openIndex) {
      return (
        <SeriesRowEditor
          key={index}
          {...{ field, row, errors }}
          previousRow={rows[index - 1]}
          areErrorsForced={Boolean(frame.error)}
          onChange={(changed) => onChange(rows.map((other) => (other === row ? changed : other)))}
          onDone={() => closeRow(rows)}
          onRemove={() => closeRow(rows.filter((other) => other !== row))}
        />
      );
    }
    return (
      <Touchable key={index} onPress={() => setOpenIndex(index)}>
        <Row style={[styles.row, isInvalid && styles.invalidRow]}>
          <SeriesRowSummary field={field} row={row} />
          {isInvalid ? <Icon name="alert-circle" color="danger" /> : <Icon name="create-outline" />}
        </Row>
      </Touchable>
    );
  }

  return (
    <FieldFrame {...frame}>
      <Column gap="sm">
        {rows.map(renderRow)}
        {openIndex === null && (
          <Button
            variant="outline"
            icon="add"
            label={t('series.add')}
            isDisabled={rows.length >= MAX_ROW_COUNT}
            onPress={addRow}
          />
        )}
      </Column>
    </FieldFrame>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: palette.input,
  },
  invalidRow: { borderWidth: 1, borderColor: palette.danger, backgroundColor: palette.dangerInput },
}));
