import type { ComponentType, ReactElement } from 'react';

import type { FieldDefinition } from '@/api/types';

import { CheckboxAnswerInput, ChoiceAnswerInput, MultiChoiceAnswerInput } from './choiceInputs';
import { DateAnswerInput } from './DateAnswerInput';
import { NumberAnswerInput, TextAnswerInput } from './textInputs';
import type { AnswerInputProps } from './types';

const INPUT_BY_TYPE: Record<FieldDefinition['type'], ComponentType<AnswerInputProps>> = {
  text: TextAnswerInput,
  note: TextAnswerInput,
  number: NumberAnswerInput,
  date: DateAnswerInput,
  time: DateAnswerInput,
  choice: ChoiceAnswerInput,
  multi_choice: MultiChoiceAnswerInput,
  checkbox: CheckboxAnswerInput,
};

export function AnswerInput(props: AnswerInputProps): ReactElement {
  const Input = INPUT_BY_TYPE[props.field.type];
  return <Input {...props} />;
}
