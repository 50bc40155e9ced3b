/** A calendar date is a `YYYY-MM-DD` string, and is never converted through UTC. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the calendar date and the `HH:mm` time of `instant` in `timeZone`. */
export function getZonedTime(
  instant: Date | string,
  timeZone: string,
): { date: string; time: string } {
  const formatter =
    formatterByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatterByTimeZone.set(timeZone, formatter);
  const parts = formatter.formatToParts(typeof instant === 'string' ? parseISO(instant) : instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** Returns noon of `date` in the time zone of the device, for pickers and formatters. */
export function parseCalendarDate(date: string): Date {
  return parseISO(`${date}T12:00`);
}

export function toCalendarDate(deviceDate: Date): string {
  return lightFormat(deviceDate, 'yyyy-MM-dd');
}

export function getPreviousDate(date: string): string {
  return toCalendarDate(subDays(parseCalendarDate(date), 1));
}

export function isCalendarDate(text: string): boolean {
  return /^[12]\d{3}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(parseCalendarDate(text).getTime());
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}
