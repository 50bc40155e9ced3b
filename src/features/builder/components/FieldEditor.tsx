import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GoalRule } from '@/api/types';
import { FieldRow } from '@/components/composite/FieldRow';
import { useSnackbar } from '@/components/feedback/Snackbar';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldFrame';
import { Column } from '@/components/ui/Stack';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { MAX_CODE_LENGTH, MAX_TITLE_LENGTH } from '@/domain/inputSchemas';
import { IdentifyingLabelWarning } from '@/features/privacy/IdentifyingLabelWarning';
import { SeriesColumnsEditor } from '@/features/series/SeriesColumnsEditor';
import { spacing } from '@/theme';

import { hasOptions, isUsedByRules, type DraftField, type DraftOption } from '../draft';
import { findFieldErrors, type FieldErrors } from '../validation';
import { OptionsEditor } from './OptionsEditor';

const MAX_HINT_LENGTH = 500;
const MAX_BOUND_LENGTH = 12;

type FlagName = 'required' | 'is_integer' | 'allow_future_date' | 'show_in_list';
type TextName = 'label' | 'unit' | 'min' | 'max' | 'hint' | 'section';

function listFlags({ type }: DraftField): FlagName[] {
  if (type === 'number') return ['required', 'is_integer', 'show_in_list'];
  if (type === 'date') return ['required', 'allow_future_date', 'show_in_list'];
  return type === 'note' || type === 'series' ? ['required'] : ['required', 'show_in_list'];
}

interface FieldEditorProps {
  field: DraftField;
  rules: GoalRule[];
  shouldShowErrors: boolean;
  onChange: (field: DraftField) => void;
}

export function FieldEditor(props: FieldEditorProps): ReactElement {
  const { field, rules, shouldShowErrors, onChange } = props;
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const errors = shouldShowErrors ? findFieldErrors(field) : {};
  const isRequiredByRule = isUsedByRules(rules, field.key);

  function describeError(name: string): string | undefined {
    const code = errors[name as keyof FieldErrors];
    return code && t(`builder.errors.${code}`);
  }

  function renderInput(name: TextName, inputProps: Partial<TextFieldProps> = {}): ReactElement {
    return (
      <TextField
        label={t(`builder.properties.${name}`)}
        value={field[name] ?? ''}
        maxLength={MAX_TITLE_LENGTH}
        error={describeError(name)}
        onChangeText={(text) => onChange({ ...field, [name]: text })}
        {...inputProps}
      />
    );
  }

  function toggleFlag(name: FlagName): void {
    if (name === 'required' && isRequiredByRule) showSnackbar(t('builder.usedByRule'), 'error');
    else onChange({ ...field, [name]: !field[name] });
  }

  function removeOption(removed: DraftOption): void {
    if (isUsedByRules(rules, field.key, removed.value)) {
      showSnackbar(t('builder.usedByRule'), 'error');
    } else {
      onChange({ ...field, options: field.options.filter((option) => option !== removed) });
    }
  }

  // The decimal keypad of iOS has no minus sign.
  const boundProps = {
    maxLength: MAX_BOUND_LENGTH,
    keyboardType: 'numbers-and-punctuation',
  } as const;
  const columnsError = describeError('columns');
  return (
    <Column style={styles.editor}>
      {renderInput('label', { autoFocus: !field.label })}
      <IdentifyingLabelWarning label={field.label} />
      {field.type === 'number' && (
        <FieldRow minFieldWidth={84}>
          {renderInput('unit', { maxLength: MAX_CODE_LENGTH, autoCapitalize: 'none' })}
          {renderInput('min', boundProps)}
          {renderInput('max', boundProps)}
        </FieldRow>
      )}
      {hasOptions(field) && (
        <OptionsEditor
          options={field.options}
          error={describeError('options')}
          onChange={(options) => onChange({ ...field, options })}
          onRemove={removeOption}
        />
      )}
      {field.type === 'series' && (
        <SeriesColumnsEditor
          columns={field.columns ?? []}
          onChange={(columns) => onChange({ ...field, columns })}
        />
      )}
      {columnsError && <FieldError message={columnsError} />}
      <ChipGroup>
        {listFlags(field).map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={t(`builder.properties.${name}`)}
            isSelected={field[name] || (name === 'required' && isRequiredByRule)}
            onPress={() => toggleFlag(name)}
          />
        ))}
      </ChipGroup>
      <FieldRow>
        {renderInput('hint', { maxLength: MAX_HINT_LENGTH, placeholder: t('validation.optional') })}
        {renderInput('section', { placeholder: t('validation.optional') })}
      </FieldRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  editor: { padding: spacing.lg, paddingTop: spacing.sm },
});
