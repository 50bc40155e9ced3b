/** Validation of answers. `field_cases.json` tests this module and the server's equivalent. */
import type { Answers, FieldDefinition } from '@/api/types';

import { isCalendarDate } from './dates';
import { containsNationalId } from './privacy';
import { listRowFields, MAX_ROW_COUNT, sortRows, toRows } from './series';

export type AnswerError =
  | 'required'
  | 'invalid'
  | 'too_long'
  | 'not_a_number'
  | 'not_an_integer'
  | 'ambiguous_number'
  | 'below_min'
  | 'above_max'
  | 'future_date'
  | 'national_id'
  | 'invalid_row'
  | 'too_many_rows';

type Validator = (field: FieldDefinition, value: unknown, today: string) => AnswerError | null;

const MAX_NUMBER_MAGNITUDE = 1e12;
const DECIMAL_PATTERN = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

export function getMaxLength(field: FieldDefinition): number {
  return field.type === 'note' ? 4000 : 500;
}

/** `0` and `false` are answers; null, blank text and an empty list are not. */
export function isAnswered(value: unknown): boolean {
  if (typeof value === 'string') return value.trim() !== '';
  return Array.isArray(value) ? value.length > 0 : value !== null && value !== undefined;
}

/** A row with only its date and time is not an observation. */
export function hasMeasurements(series: FieldDefinition, row: Answers): boolean {
  return series.columns?.some(({ key }) => isAnswered(row[key])) ?? false;
}

function findRangeError(field: FieldDefinition, value: number): AnswerError | null {
  if (value < (field.min ?? -Infinity)) return 'below_min';
  return value > (field.max ?? Infinity) ? 'above_max' : null;
}

/** Reads typed text with either decimal separator. `3.250` is never guessed to be 3.25. */
export function parseDecimal(field: FieldDefinition, input: string): number | AnswerError {
  const text = input.trim();
  if (!DECIMAL_PATTERN.test(text)) return 'not_a_number';
  if (field.is_integer && /[.,]/.test(text)) return 'not_an_integer';
  if (THOUSANDS_PATTERN.test(text) && !findRangeError(field, Number(text.replace(/[.,]/, '')))) {
    return 'ambiguous_number';
  }
  return Number(text.replace(',', '.'));
}

const validateText: Validator = (field, value) => {
  if (typeof value !== 'string' || value.includes('\0')) return 'invalid';
  if ([...value].length > getMaxLength(field)) return 'too_long';
  return containsNationalId(value) ? 'national_id' : null;
};

const validateNumber: Validator = (field, input) => {
  const value = typeof input === 'string' ? parseDecimal(field, input) : input;
  if (typeof value === 'string') return value as AnswerError;
  if (typeof value !== 'number' || Math.abs(value) > MAX_NUMBER_MAGNITUDE) return 'not_a_number';
  if (containsNationalId(String(Math.trunc(value)))) return 'national_id';
  if (field.is_integer && !Number.isInteger(value)) return 'not_an_integer';
  return findRangeError(field, value);
};

const validateDate: Validator = (field, value, today) => {
  if (typeof value !== 'string' || !isCalendarDate(value)) return 'invalid';
  return value > today && !field.allow_future_date ? 'future_date' : null;
};

const validateChoice: Validator = (field, value) =>
  field.options?.some((option) => option === value) ? null : 'invalid';

const validateMultiChoice: Validator = (field, value, today) =>
  Array.isArray(value) &&
  new Set(value).size === value.length &&
  value.every((item) => !validateChoice(field, item, today))
    ? null
    : 'invalid';

const validateSeries: Validator = (field, value, today) => {
  const rows = toRows(value);
  if (!Array.isArray(value) || rows.length < value.length) return 'invalid';
  if (rows.length > MAX_ROW_COUNT) return 'too_many_rows';
  const rowFields = listRowFields(field);
  const errors = rows.flatMap((row) => Object.values(findAnswerErrors(rowFields, row, today)));
  if (errors.includes('national_id')) return 'national_id';
  if (errors.length > 0) return 'invalid_row';
  return field.required && !rows.some((row) => hasMeasurements(field, row)) ? 'required' : null;
};

const VALIDATOR_BY_TYPE: Record<FieldDefinition['type'], Validator> = {
  text: validateText,
  note: validateText,
  number: validateNumber,
  date: validateDate,
  time: (_, value) =>
    typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value) ? null : 'invalid',
  choice: validateChoice,
  multi_choice: validateMultiChoice,
  checkbox: (_, value) => (typeof value === 'boolean' ? null : 'invalid'),
  series: validateSeries,
};

/** Returns an error per invalid key. In `inputs`, a number may still be the typed text. */
export function findAnswerErrors(
  fields: FieldDefinition[],
  inputs: Answers,
  today: string,
): Record<string, AnswerError> {
  const errors: Record<string, AnswerError> = {};
  for (const field of fields) {
    const value = inputs[field.key];
    if (isAnswered(value)) {
      const error = VALIDATOR_BY_TYPE[field.type](field, value, today);
      if (error) errors[field.key] = error;
    } else if (field.required) {
      errors[field.key] = 'required';
    }
  }
  return errors;
}

function parseAnswer(field: FieldDefinition, input: unknown): unknown {
  if (field.type === 'series') {
    const rows = toRows(input).filter((row) => hasMeasurements(field, row));
    return sortRows(rows).map((row) => parseAnswers(listRowFields(field), row));
  }
  return field.type === 'number' && typeof input === 'string' ? parseDecimal(field, input) : input;
}

/** Converts validated `inputs` to the answers that the server stores. */
export function parseAnswers(fields: FieldDefinition[], inputs: Answers): Answers {
  const answers: Answers = {};
  for (const field of fields.filter(({ key }) => isAnswered(inputs[key]))) {
    const answer = parseAnswer(field, inputs[field.key]);
    if (isAnswered(answer)) answers[field.key] = answer;
  }
  return answers;
}

export function getOptionLabel(field: FieldDefinition, option: string): string {
  return Object.entries(field.option_labels ?? {}).find(([key]) => key === option)?.[1] ?? option;
}
