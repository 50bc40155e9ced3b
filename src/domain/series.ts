/** A series is a list of rows, each with a `date`, a `time` and an answer per column. */
import type { Answers, FieldDefinition, Schemas } from '@/api/types';

export type SeriesColumn = Schemas['ColumnDefinition'];

export interface RowTime {
  date: string;
  time: string;
}

export const MAX_ROW_COUNT = 200;

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;
const DEFAULT_INTERVAL_MINUTES = 30;
const MAX_LIVE_GAP_MINUTES = 6 * 60;

export function toRows(value: unknown): Answers[] {
  if (!Array.isArray(value)) return [];
  return value.filter((row): row is Answers => typeof row === 'object' && row !== null);
}

export function listRowFields(
  series: FieldDefinition,
  labels: RowTime = { date: 'Date', time: 'Time' },
): FieldDefinition[] {
  return [
    { key: 'date', label: labels.date, type: 'date', required: true },
    { key: 'time', label: labels.time, type: 'time', required: true },
    ...(series.columns ?? []),
  ];
}

/** Places a wall-clock time on one axis, without time zones. NaN if `date` or `time` is missing. */
export function toMinutes({ date, time }: Answers | RowTime): number {
  return Date.parse(`${String(date)}T${String(time)}:00Z`) / MINUTE_MS;
}

export function toRowTime(minutes: number): RowTime {
  const text = new Date(minutes * MINUTE_MS).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export function sortRows(rows: Answers[]): Answers[] {
  return [...rows].sort((a, b) => toMinutes(a) - toMinutes(b));
}

/** Returns `now` during a labour, and a time after `previousRow` for one written up later. */
export function suggestRowTime(previousRow: Answers | undefined, now: RowTime): RowTime {
  const previousMinutes = toMinutes(previousRow ?? now);
  const isWrittenLater = toMinutes(now) - previousMinutes > MAX_LIVE_GAP_MINUTES;
  return isWrittenLater ? toRowTime(previousMinutes + DEFAULT_INTERVAL_MINUTES) : now;
}

/** Returns the date, no later than `today`, that puts `time` nearest to `referenceRow`. */
export function inferRowDate(time: string, referenceRow: Answers, today: string): string {
  const minutesToday = toMinutes({ date: today, time });
  const dayOffset = Math.round((toMinutes(referenceRow) - minutesToday) / DAY_MINUTES);
  return dayOffset < 0 ? toRowTime(minutesToday + dayOffset * DAY_MINUTES).date : today;
}
