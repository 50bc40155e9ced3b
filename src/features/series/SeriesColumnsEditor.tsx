import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import type { SeriesColumn } from '@/domain/series';
import { joinDetails } from '@/domain/text';
import { defineStyles, radii } from '@/theme';

import { SeriesColumnForm } from './SeriesColumnForm';

const MAX_COLUMN_COUNT = 20;

interface SeriesColumnsEditorProps {
  columns: SeriesColumn[];
  /** Receives valid columns only: a column is edited apart, and passed on when it is confirmed. */
  onChange: (columns: SeriesColumn[]) => void;
}

export function SeriesColumnsEditor({ columns, onChange }: SeriesColumnsEditorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openColumn, setOpenColumn] = useState<SeriesColumn | null>(null);
  const isNew = !columns.some(({ key }) => key === openColumn?.key);

  function saveColumn(saved: SeriesColumn): void {
    const replaced = columns.map((column) => (column.key === saved.key ? saved : column));
    onChange(isNew ? [...columns, saved] : replaced);
    setOpenColumn(null);
  }

  function moveColumnUp(column: SeriesColumn, index: number): void {
    const others = columns.filter((other) => other !== column);
    onChange([...others.slice(0, index - 1), column, ...others.slice(index - 1)]);
  }

  const form = openColumn && (
    <SeriesColumnForm
      key={openColumn.key}
      column={openColumn}
      isNew={isNew}
      onSave={saveColumn}
      onCancel={() => setOpenColumn(null)}
    />
  );

  function renderColumn(column: SeriesColumn, index: number): ReactElement {
    const { key, label } = column;
    if (form && key === openColumn.key) return form;
    return (
      <Row key={key} gap="none" style={styles.column}>
        <Column shouldFill>
          <ListRow
            title={label}
            subtitle={joinDetails(
              t(`series.columns.types.${column.type}`),
              column.unit,
              column.is_plotted && t('series.columns.plotted'),
            )}
            trailing={null}
            onPress={() => setOpenColumn(column)}
          />
        </Column>
        <IconButton
          icon="arrow-up"
          label={t('series.columns.moveUp', { label })}
          isDisabled={index === 0}
          onPress={() => moveColumnUp(column, index)}
        />
        <IconButton
          icon="trash-outline"
          label={t('series.columns.remove', { label })}
          onPress={() => onChange(columns.filter((other) => other !== column))}
        />
      </Row>
    );
  }

  return (
    <FieldFrame label={t('series.columns.title')} hint={t('series.columns.hint')}>
      <Column gap="sm">
        {columns.map(renderColumn)}
        {isNew && form}
        {!form && (
          <Button
            variant="outline"
            icon="add"
            label={t('series.columns.add')}
            isDisabled={columns.length >= MAX_COLUMN_COUNT}
            onPress={() =>
              setOpenColumn({
                key: `column_${randomUUID().slice(0, 8)}`,
                label: '',
                type: 'number',
              })
            }
          />
        )}
      </Column>
    </FieldFrame>
  );
}

const useStyles = defineStyles((palette) => ({
  column: { borderRadius: radii.input, overflow: 'hidden', backgroundColor: palette.input },
}));
