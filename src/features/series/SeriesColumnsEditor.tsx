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
  /** Receives valid columns only. */
  onChange: (columns: SeriesColumn[]) => void;
}

export function SeriesColumnsEditor({ columns, onChange }: SeriesColumnsEditorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // The open column as it was when it was opened, which Cancel restores.
  const [opened, setOpened] = useState<{ column: SeriesColumn; isNew: boolean } | null>(null);
  const isOpened = ({ key }: SeriesColumn): boolean => key === opened?.column.key;
  const shownColumns = opened && !columns.some(isOpened) ? [...columns, opened.column] : columns;

  function replaceOpenedColumn(replacement: SeriesColumn | null): void {
    onChange(shownColumns.flatMap((column) => (isOpened(column) ? (replacement ?? []) : column)));
  }

  function addColumn(): void {
    const key = `column_${randomUUID().slice(0, 8)}`;
    setOpened({ column: { key, label: '', type: 'number' }, isNew: true });
  }

  function moveColumnUp(column: SeriesColumn, index: number): void {
    const others = columns.filter((other) => other !== column);
    onChange([...others.slice(0, index - 1), column, ...others.slice(index - 1)]);
  }

  function renderColumn(column: SeriesColumn, index: number): ReactElement {
    const { key, label } = column;
    if (opened && isOpened(column)) {
      return (
        <SeriesColumnForm
          key={key}
          {...opened}
          onChange={replaceOpenedColumn}
          onDone={() => setOpened(null)}
          onCancel={() => {
            replaceOpenedColumn(opened.isNew ? null : opened.column);
            setOpened(null);
          }}
        />
      );
    }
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
            onPress={() => setOpened({ column, isNew: false })}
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
        {shownColumns.map(renderColumn)}
        {!opened && (
          <Button
            variant="outline"
            icon="add"
            label={t('series.columns.add')}
            isDisabled={columns.length >= MAX_COLUMN_COUNT}
            onPress={addColumn}
          />
        )}
      </Column>
    </FieldFrame>
  );
}

const useStyles = defineStyles((palette) => ({
  column: { borderRadius: radii.input, overflow: 'hidden', backgroundColor: palette.input },
}));
