import type { FieldDefinition } from '@/api/types';
import { findAnswerErrors, parseAnswers } from '@/domain/answers';
import { inferRowDate, suggestRowTime, toMinutes, toRowTime } from '@/domain/series';
import { listTimeTicks } from '@/features/series/chartScales';

const BEFORE_MIDNIGHT = { date: '2027-03-11', time: '23:45' };
const AFTER_MIDNIGHT = { date: '2027-03-12', time: '00:15' };
const SERIES: FieldDefinition = {
  key: 'rows',
  label: 'Observations',
  type: 'series',
  columns: [
    { key: 'cm', label: 'Dilatation', type: 'number' },
    { key: 'pulse', label: 'Pulse', type: 'number' },
  ],
};

test('rows are stored in time order across midnight, with parsed numbers and no blank cell', () => {
  const rows = [
    { ...AFTER_MIDNIGHT, cm: '4,5' },
    { ...BEFORE_MIDNIGHT, cm: ' ', pulse: '80' },
  ];
  expect(parseAnswers([SERIES], { rows })).toEqual({
    rows: [
      { ...BEFORE_MIDNIGHT, pulse: 80 },
      { ...AFTER_MIDNIGHT, cm: 4.5 },
    ],
  });
});

test('a row without measurements is not stored', () => {
  const row = { ...BEFORE_MIDNIGHT, cm: 4 };
  expect(parseAnswers([SERIES], { rows: [row, AFTER_MIDNIGHT] })).toEqual({ rows: [row] });
});

test('a series without measurements is not stored', () => {
  expect(parseAnswers([SERIES], { rows: [AFTER_MIDNIGHT] })).toEqual({});
});

test('a row without measurements does not answer a required series', () => {
  const fields = [{ ...SERIES, required: true }];
  const errors = findAnswerErrors(fields, { rows: [AFTER_MIDNIGHT] }, AFTER_MIDNIGHT.date);
  expect(errors).toEqual({ rows: 'required' });
});

test('a new row of a labour in progress has the current time', () => {
  const now = { date: '2027-03-12', time: '01:07' };
  expect(suggestRowTime(BEFORE_MIDNIGHT, now)).toEqual(now);
});

test('a new row of a labour written up later follows the previous row', () => {
  const now = { date: '2027-03-14', time: '10:00' };
  expect(suggestRowTime(BEFORE_MIDNIGHT, now)).toEqual(AFTER_MIDNIGHT);
});

test.each([
  ['00:30', BEFORE_MIDNIGHT, '2027-03-14', '2027-03-12'],
  ['23:00', BEFORE_MIDNIGHT, '2027-03-14', '2027-03-11'],
  ['23:50', AFTER_MIDNIGHT, '2027-03-12', '2027-03-11'],
  ['00:30', BEFORE_MIDNIGHT, '2027-03-11', '2027-03-11'],
])('%s beside %j, typed on %s, is dated %s', (time, referenceRow, today, expectedDate) => {
  expect(inferRowDate(time, referenceRow, today)).toBe(expectedDate);
});

test('time ticks are round and continue across midnight', () => {
  const ticks = listTimeTicks(
    [{ date: '2027-03-11', time: '21:10' }, AFTER_MIDNIGHT].map(toMinutes),
    4,
  );
  const times = ticks.map((tick) => toRowTime(tick).time);
  expect(times).toEqual(['21:00', '22:00', '23:00', '00:00', '01:00']);
});
