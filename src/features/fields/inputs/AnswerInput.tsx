import type { ReactElement } from 'react';

import { SeriesInput } from '@/features/series/SeriesInput';

import { SimpleAnswerInput } from './SimpleAnswerInput';
import type { AnswerInputProps } from './types';

export function AnswerInput(props: AnswerInputProps): ReactElement {
  const Input = props.field.type === 'series' ? SeriesInput : SimpleAnswerInput;
  return <Input {...props} />;
}
