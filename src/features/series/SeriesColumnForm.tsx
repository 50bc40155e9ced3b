import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledSwitch, ControlledTextField } from '@/components/composite/controlledFields';
import { Button } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/SelectField';
import { ButtonRow, Column, Row } from '@/components/ui/Stack';
import type { SeriesColumn } from '@/domain/series';
import { IdentifyingLabelWarning } from '@/features/privacy/IdentifyingLabelWarning';
import { defineStyles, radii, spacing } from '@/theme';

import { buildColumnSchema, COLUMN_TYPES, toColumn, toColumnValues } from './columnSchema';

interface SeriesColumnFormProps {
  column: SeriesColumn;
  /** Only a new column can change its type. */
  isNew: boolean;
  /** Called at every valid edit, so that saving the template never misses an open column. */
  onChange: (column: SeriesColumn) => void;
  onDone: () => void;
  onCancel: () => void;
}

export function SeriesColumnForm(props: SeriesColumnFormProps): ReactElement {
  const { column, isNew, onChange, onDone, onCancel } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, setValue, handleSubmit, subscribe } = useForm({
    defaultValues: toColumnValues(column),
    resolver: zodResolver(buildColumnSchema(t)),
  });
  const values = useWatch({ control });
  const reportValidValues = useEffectEvent((changedValues: unknown) => {
    const result = buildColumnSchema(t).safeParse(changedValues);
    if (result.success) onChange(toColumn(column, result.data));
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: (state) => reportValidValues(state.values),
      }),
    [subscribe],
  );
  const renderSwitch = (name: 'isInteger' | 'isPlotted' | 'isRequired'): ReactElement => (
    <ControlledSwitch control={control} name={name} label={t(`series.columns.${name}`)} />
  );
  return (
    <Column style={styles.form}>
      <ControlledTextField
        control={control}
        name="label"
        label={t('series.columns.label')}
        isRequired
        maxLength={200}
      />
      <IdentifyingLabelWarning label={values.label ?? ''} />
      {isNew && (
        <SelectField
          label={t('series.columns.type')}
          options={COLUMN_TYPES.map((value) => ({
            value,
            label: t(`series.columns.types.${value}`),
          }))}
          value={values.type ?? null}
          onChange={(type) => type && setValue('type', type)}
        />
      )}
      {values.type === 'number' && (
        <>
          <Row gap="sm" align="flex-start">
            {(['min', 'max', 'unit'] as const).map((name) => (
              <Column key={name} shouldFill>
                <ControlledTextField
                  control={control}
                  name={name}
                  label={t(`series.columns.${name}`)}
                  maxLength={name === 'unit' ? 40 : 12}
                  keyboardType={name === 'unit' ? 'default' : 'numbers-and-punctuation'}
                />
              </Column>
            ))}
          </Row>
          {renderSwitch('isInteger')}
          {renderSwitch('isPlotted')}
        </>
      )}
      {values.type === 'choice' && (
        <ControlledTextField
          control={control}
          name="options"
          label={t('series.columns.options')}
          isRequired
          multiline
        />
      )}
      {renderSwitch('isRequired')}
      <ButtonRow>
        <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
        <Button shouldGrow label={t('common.done')} onPress={() => void handleSubmit(onDone)()} />
      </ButtonRow>
    </Column>
  );
}

const useStyles = defineStyles((palette) => ({
  form: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.primaryBorder,
  },
}));
