import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Answers, FieldDefinition } from '@/api/types';
import { findAnswerErrors, type AnswerError } from '@/domain/answers';
import { useFormatter } from '@/hooks/useFormatter';

interface AnswerForm extends UseFormReturn<Answers> {
  /** Shows the error of each invalid answer, and resolves to their keys in field order. */
  validateAnswers: () => Promise<string[]>;
}

/** The state of a form whose fields a template defines. An error's `type` is its code. */
export function useAnswerForm(fields: FieldDefinition[], initialValues: Answers): AnswerForm {
  const formatter = useFormatter();
  const findErrors = (values: Answers): Record<string, AnswerError> =>
    findAnswerErrors(fields, values, formatter.getToday());
  const form = useForm<Answers>({
    defaultValues: initialValues as Record<string, object>,
    shouldFocusError: false,
    resolver: (values) => {
      const codes = Object.entries(findErrors(values));
      if (codes.length === 0) return { values, errors: {} };
      return {
        values: {},
        errors: Object.fromEntries(codes.map(([key, type]) => [key, { type }])),
      };
    },
  });

  async function validateAnswers(): Promise<string[]> {
    const errors = findErrors(form.getValues());
    const invalidKeys = fields.map(({ key }) => key).filter((key) => key in errors);
    // `handleSubmit` renders every field, so it runs only when there is an error to show.
    if (invalidKeys.length > 0) await form.handleSubmit(() => undefined)();
    return invalidKeys;
  }

  return { ...form, validateAnswers };
}
