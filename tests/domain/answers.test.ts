import type { FieldDefinition } from '@/api/types';
import { findAnswerErrors, parseAnswers } from '@/domain/answers';

import fieldCases from '../../server/tests/templates/field_cases.json';

interface FieldCase {
  field: object;
  value: unknown;
  repeat?: number;
  error: string | null;
}

function buildField(properties: object) {
  return { key: 'answer', label: 'Answer', type: 'number', ...properties } as FieldDefinition;
}

function findError(properties: object, answer: unknown) {
  return findAnswerErrors([buildField(properties)], { answer }, fieldCases.today).answer ?? null;
}

test.each(fieldCases.cases as FieldCase[])('agrees with the server on case %#', (fieldCase) => {
  const { field, value, repeat, error } = fieldCase;
  expect(findError(field, repeat ? String(value).repeat(repeat) : value)).toBe(error);
});

test.each([
  ['36,8', 36.8],
  ['36.8', 36.8],
  [' 0 ', 0],
  ['-1,5', -1.5],
  ['0.125', 0.125],
  ['1.0250', 1.025],
  ['', undefined],
])('parses the typed number %j as %j', (input, expected) => {
  expect(parseAnswers([buildField({})], { answer: input })).toEqual({ answer: expected });
});

test.each([
  [{ is_integer: true }, '3.250', 'not_an_integer'],
  [{ is_integer: true }, '3,000', 'not_an_integer'],
  [{ unit: 'g' }, '3.250', 'ambiguous_number'],
  [{ unit: 'kg', max: 7 }, '3.250', null],
  [{}, '3,2,5', 'not_a_number'],
  [{}, '1e3', 'not_a_number'],
])('in a number field with %j, the typed text %j gives %j', (properties, input, expected) => {
  expect(findError(properties, input)).toBe(expected);
});
