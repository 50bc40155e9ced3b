import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Answers, FieldDefinition } from '@/api/types';
import { findAnswerErrors } from '@/domain/answers';
import { useFormatter } from '@/hooks/useFormatter';

/** The state of a form whose fields a template defines. An error's `type` is its code. */
export function useAnswerForm(
  fields: FieldDefinition[],
  initialValues: Answers,
): UseFormReturn<Answers> {
  const formatter = useFormatter();
  return useForm<Answers>({
    defaultValues: initialValues as Record<string, object>,
    shouldFocusError: false,
    resolver: (values) => {
      const codes = Object.entries(findAnswerErrors(fields, values, formatter.getToday()));
      if (codes.length === 0) return { values, errors: {} };
      return {
        values: {},
        errors: Object.fromEntries(codes.map(([key, type]) => [key, { type }])),
      };
    },
  });
}
