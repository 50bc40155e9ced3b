import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldDefinition } from '@/api/types';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { SegmentedControl, type Option } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { getOptionLabel } from '@/domain/answers';

import type { AnswerInputProps } from './types';

const MAX_SEGMENT_COUNT = 3;
const MAX_SEGMENT_LABEL_LENGTH = 12;

function listOptions(field: FieldDefinition): Option<string>[] {
  return (field.options ?? []).map((value) => ({ value, label: getOptionLabel(field, value) }));
}

/** Pressing the selected segment of an optional field clears the answer. */
function SegmentedAnswerInput(
  props: AnswerInputProps & { options: Option<unknown>[] },
): ReactElement {
  const { field, frame, value, onChange, options } = props;
  return (
    <FieldFrame {...frame}>
      <SegmentedControl
        label={frame.label}
        options={options}
        value={value}
        isInvalid={Boolean(frame.error)}
        onChange={(pressed) => onChange(pressed === value && !field.required ? null : pressed)}
      />
    </FieldFrame>
  );
}

export function CheckboxAnswerInput(props: AnswerInputProps): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
  ];
  return <SegmentedAnswerInput {...props} options={options} />;
}

export function ChoiceAnswerInput(props: AnswerInputProps): ReactElement {
  const { field, frame, value, onChange } = props;
  const options = listOptions(field);
  const fitsSegments =
    options.length <= MAX_SEGMENT_COUNT &&
    options.every(({ label }) => label.length <= MAX_SEGMENT_LABEL_LENGTH);
  if (fitsSegments) return <SegmentedAnswerInput {...props} options={options} />;
  return (
    <SelectField
      {...frame}
      options={options}
      value={typeof value === 'string' ? value : null}
      onChange={onChange}
    />
  );
}

export function MultiChoiceAnswerInput(props: AnswerInputProps): ReactElement {
  const { field, frame, value, onChange } = props;
  const isSelected = (option: string): boolean => Array.isArray(value) && value.includes(option);
  const toggle = (toggled: string): void =>
    onChange(field.options?.filter((option) => isSelected(option) !== (option === toggled)));
  return (
    <FieldFrame {...frame}>
      <ChipGroup>
        {listOptions(field).map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={isSelected(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
