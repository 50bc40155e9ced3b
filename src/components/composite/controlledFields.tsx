/** Inputs bound to a react-hook-form field. The field's error message is shown as it is. */
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
  type UseControllerProps,
} from 'react-hook-form';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { FieldFrame, type FieldFrameProps } from '@/components/ui/FieldFrame';
import type { Option } from '@/components/ui/SegmentedControl';
import { SelectField, type SelectFieldProps } from '@/components/ui/SelectField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

import { DateField } from './DateField';

interface Binding<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
  /** For a form without a schema. */
  rules?: UseControllerProps<Values>['rules'];
}

export function ControlledTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...props
}: Binding<Values> & TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** An empty string is no date. */
export function ControlledDateField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...props
}: Binding<Values> & FieldFrameProps): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <DateField
      value={field.value || null}
      onChange={(date) => field.onChange(date ?? '')}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** An empty string is no selection. */
export function ControlledSelectField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...props
}: Binding<Values> & Omit<SelectFieldProps<string>, 'value' | 'onChange'>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <SelectField
      value={field.value || null}
      onChange={(value) => field.onChange(value ?? '')}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function ControlledChipField<Values extends FieldValues>({
  control,
  name,
  rules,
  options,
  ...props
}: Binding<Values> & FieldFrameProps & { options: Option<string>[] }): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <FieldFrame error={fieldState.error?.message} {...props}>
      <ChipGroup>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

export function ControlledSwitch<Values extends FieldValues>({
  control,
  name,
  rules,
  ...props
}: Binding<Values> & { label: string; hint?: string }): ReactElement {
  const { field } = useController({ control, name, rules });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}
