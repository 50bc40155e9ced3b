import { getZonedTime } from '@/domain/dates';
import { Formatter } from '@/locales/Formatter';

function createFormatter(language: 'en' | 'tr', timeZone: string) {
  const clock = { getTime: () => new Date('2027-02-07T22:30:00Z'), schedule: () => () => {} };
  return new Formatter(language, timeZone, clock);
}

test("today is the department's date while UTC is still on the day before", () => {
  expect(createFormatter('en', 'Europe/Istanbul').getToday()).toBe('2027-02-08');
});

test('midnight is hour 00', () => {
  expect(getZonedTime('2027-03-14T21:20:00Z', 'Europe/Istanbul')).toEqual({
    date: '2027-03-15',
    time: '00:20',
  });
});

test.each(['Europe/Istanbul', 'America/New_York'])('a calendar date is the same in %s', (zone) => {
  expect(createFormatter('en', zone).formatDate('2027-03-15')).toBe('15 Mar 2027');
});

test('Turkish has its own weekday order and decimal separator', () => {
  const formatter = createFormatter('tr', 'Europe/Istanbul');
  expect([formatter.formatWeekday('2027-03-12'), formatter.formatNumber(36.8)]).toEqual([
    '12 Mart Cuma',
    '36,8',
  ]);
});
