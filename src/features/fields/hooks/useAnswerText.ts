import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Answers, FieldDefinition } from '@/api/types';
import { getMaxLength, getOptionLabel, isAnswered } from '@/domain/answers';
import { isCalendarDate } from '@/domain/dates';
import { MAX_ROW_COUNT, toRows } from '@/domain/series';
import { joinDetails } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';

/** Excludes free text, which may describe a patient, and dates, by which a list is grouped. */
const FALLBACK_SUMMARY_TYPES: FieldDefinition['type'][] = [
  'time',
  'choice',
  'multi_choice',
  'number',
  'checkbox',
];
const MAX_FALLBACK_ANSWER_COUNT = 3;
const MAX_FALLBACK_ANSWER_LENGTH = 40;

interface AnswerText {
  /** Returns null for a field without an answer. */
  formatAnswer(field: FieldDefinition, value: unknown): string | null;
  /** Joins the `show_in_list` answers, or the first short answers if no field has that flag. */
  summarizeAnswers(fields: FieldDefinition[], values: Answers): string;
  describeAnswerError(field: FieldDefinition, code: string): string;
}

export function useAnswerText(): AnswerText {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => {
    function formatQuantity(field: FieldDefinition, value: unknown): string {
      const text = typeof value === 'number' ? formatter.formatNumber(value) : String(value);
      return field.unit ? `${text} ${field.unit}` : text;
    }

    function formatAnswer(field: FieldDefinition, value: unknown): string | null {
      if (!isAnswered(value)) return null;
      switch (field.type) {
        case 'number':
          return formatQuantity(field, value);
        case 'date':
          return isCalendarDate(String(value)) ? formatter.formatDate(String(value)) : null;
        case 'series':
          return t('series.rowCount', { count: toRows(value).length });
        case 'checkbox':
          return t(value ? 'common.yes' : 'common.no');
        case 'choice':
        case 'multi_choice':
          return [value]
            .flat()
            .map((option) => getOptionLabel(field, String(option)))
            .join(', ');
        default:
          return String(value);
      }
    }

    function summarizeAnswer(field: FieldDefinition, value: unknown): string | null {
      if (field.type === 'checkbox') return value === true ? field.label : null;
      const text = formatAnswer(field, value);
      if (!text || field.type !== 'number') return text;
      // A no-break space keeps the number on one line with its unit or label.
      return field.unit ? text.replace(' ', '\u00a0') : `${field.label}\u00a0${text}`;
    }

    function summarizeAnswers(fields: FieldDefinition[], values: Answers): string {
      const summarizeField = (field: FieldDefinition): string | null =>
        summarizeAnswer(field, values[field.key]);
      const listedFields = fields.filter((field) => field.show_in_list);
      if (listedFields.length > 0) return joinDetails(...listedFields.map(summarizeField));
      const shortAnswers = fields
        .filter(({ type }) => FALLBACK_SUMMARY_TYPES.includes(type))
        .map(summarizeField)
        .filter((text) => text && text.length <= MAX_FALLBACK_ANSWER_LENGTH);
      return joinDetails(...shortAnswers.slice(0, MAX_FALLBACK_ANSWER_COUNT));
    }

    return {
      formatAnswer,
      summarizeAnswers,
      describeAnswerError: (field, code) =>
        t(`fields.errors.${code}` as 'fields.errors.invalid', {
          defaultValue: t('fields.errors.invalid'),
          replace: {
            min: formatQuantity(field, field.min),
            max: formatQuantity(field, field.max),
            maxRowCount: MAX_ROW_COUNT,
            maxLength: formatter.formatNumber(getMaxLength(field)),
          },
        }),
    };
  }, [t, formatter]);
}
