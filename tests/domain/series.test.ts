import type { FieldDefinition } from '@/api/types';
import { parseAnswers } from '@/domain/answers';
import { inferRowDate, suggestRowTime, toMinutes, toRowTime } from '@/domain/series';
import { listTimeTicks } from '@/features/series/chartScales';

const BEFORE_MIDNIGHT = { date: '2027-03-11', time: '23:45' };
const AFTER_MIDNIGHT = { date: '2027-03-12', time: '00:15' };

test('rows are stored in time order across midnight, with parsed numbers and no blank cell', () => {
  const columns = [{ key: 'cm', label: 'Dilatation', type: 'number' as const }];
  const field: FieldDefinition = { key: 'rows', label: 'Observations', type: 'series', columns };
  const rows = [
    { ...AFTER_MIDNIGHT, cm: '4,5' },
    { ...BEFORE_MIDNIGHT, cm: ' ' },
  ];
  expect(parseAnswers([field], { rows })).toEqual({
    rows: [BEFORE_MIDNIGHT, { ...AFTER_MIDNIGHT, cm: 4.5 }],
  });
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
