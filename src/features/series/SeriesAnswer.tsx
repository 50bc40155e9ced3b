import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Answers, FieldDefinition } from '@/api/types';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { sortRows, toMinutes, toRows } from '@/domain/series';
import { defineStyles, radii, spacing } from '@/theme';

import { SeriesChart } from './SeriesChart';
import { SeriesRowSummary } from './SeriesRowSummary';

interface SeriesAnswerProps {
  field: FieldDefinition;
  value: unknown;
  /** The answer of the preceding revision, if it differs. */
  previousValue?: unknown;
}

/** Returns the rows of `rows` that `otherRows` lacks. */
function subtractRows(rows: Answers[], otherRows: Answers[]): Answers[] {
  const otherTexts = new Set(otherRows.map((row) => JSON.stringify(row)));
  return rows.filter((row) => !otherTexts.has(JSON.stringify(row)));
}

/** A series, read-only: a chart per plotted column, then every row. */
export function SeriesAnswer({ field, value, previousValue }: SeriesAnswerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const rows = sortRows(toRows(value));
  const previousRows = toRows(previousValue ?? value);
  const addedRows = subtractRows(rows, previousRows);
  const removedRows = subtractRows(previousRows, rows);
  const timedRows = rows.filter((row) => Number.isFinite(toMinutes(row)));
  const plottedColumns = (field.columns ?? []).filter(
    ({ key, is_plotted }) =>
      is_plotted && timedRows.filter((row) => typeof row[key] === 'number').length > 1,
  );
  return (
    <Column style={styles.answer}>
      <Row justify="space-between">
        <Text color="textSecondary">{field.label}</Text>
        <Text variant="strong">{t('series.rowCount', { count: rows.length })}</Text>
      </Row>
      {plottedColumns.map((column) => (
        <SeriesChart key={column.key} column={column} rows={timedRows} />
      ))}
      {plottedColumns.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('series.disclaimer')}
        </Text>
      )}
      <Column gap="xs">
        {sortRows([...removedRows, ...rows]).map((row, index) => (
          <Row key={index} gap="sm" style={styles.row}>
            <SeriesRowSummary field={field} row={row} />
            {removedRows.includes(row) && <Pill label={t('series.before')} />}
            {addedRows.includes(row) && <Pill tone="warning" label={t('series.after')} />}
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const useStyles = defineStyles((palette) => ({
  answer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.icon,
    backgroundColor: palette.input,
  },
}));
