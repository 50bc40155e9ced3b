import type { ComponentType, ReactElement } from 'react';

import type { FieldDefinition } from '@/api/types';

import { CheckboxAnswerInput, ChoiceAnswerInput, MultiChoiceAnswerInput } from './choiceInputs';
import { DateAnswerInput } from './DateAnswerInput';
import { NumberAnswerInput, TextAnswerInput } from './textInputs';
import type { AnswerInputProps } from './types';

type SimpleFieldType = Exclude<FieldDefinition['type'], 'series'>;

const INPUT_BY_TYPE: Record<SimpleFieldType, ComponentType<AnswerInputProps>> = {
  text: TextAnswerInput,
  note: TextAnswerInput,
  number: NumberAnswerInput,
  date: DateAnswerInput,
  time: DateAnswerInput,
  choice: ChoiceAnswerInput,
  multi_choice: MultiChoiceAnswerInput,
  checkbox: CheckboxAnswerInput,
};

/** The input of any field that is not a series. */
export function SimpleAnswerInput(props: AnswerInputProps): ReactElement {
  const Input = INPUT_BY_TYPE[props.field.type as SimpleFieldType];
  return <Input {...props} />;
}
