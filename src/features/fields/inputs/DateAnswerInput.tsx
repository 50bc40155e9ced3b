import type { ReactElement } from 'react';

import { DateField } from '@/components/composite/DateField';
import { useFormatter } from '@/hooks/useFormatter';

import type { AnswerInputProps } from './types';

export function DateAnswerInput({ field, frame, value, onChange }: AnswerInputProps): ReactElement {
  const today = useFormatter().getToday();
  const mode = field.type === 'time' ? 'time' : 'date';
  return (
    <DateField
      {...frame}
      mode={mode}
      maxDate={mode === 'date' && !field.allow_future_date ? today : undefined}
      value={typeof value === 'string' ? value : null}
      onChange={onChange}
    />
  );
}
