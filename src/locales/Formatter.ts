import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';

import type { Language } from '@/api/types';
import type { Clock } from '@/domain/clock';
import { countDaysBetween, getZonedTime, parseCalendarDate } from '@/domain/dates';

const CONVENTIONS_BY_LANGUAGE = {
  en: {
    locale: enGB,
    decimalSeparator: '.',
    weekdayPattern: 'EEEE d MMMM',
    numberFormat: new Intl.NumberFormat('en-GB', { maximumFractionDigits: 6 }),
    collator: new Intl.Collator('en'),
  },
  tr: {
    locale: tr,
    decimalSeparator: ',',
    weekdayPattern: 'd MMMM EEEE',
    numberFormat: new Intl.NumberFormat('tr-TR', { maximumFractionDigits: 6 }),
    collator: new Intl.Collator('tr'),
  },
};

/** A `date` is `YYYY-MM-DD`; a `timestamp` is an ISO 8601 instant. */
export class Formatter {
  private readonly conventions;

  constructor(
    language: Language,
    private readonly timeZone: string,
    private readonly clock: Clock,
  ) {
    this.conventions = CONVENTIONS_BY_LANGUAGE[language];
  }

  getCurrentTime(): { date: string; time: string } {
    return getZonedTime(this.clock.getTime(), this.timeZone);
  }

  getToday(): string {
    return this.getCurrentTime().date;
  }

  getDateOf(timestamp: string): string {
    return getZonedTime(timestamp, this.timeZone).date;
  }

  countDaysSince(timestamp: string): number {
    return Math.max(0, countDaysBetween(this.getDateOf(timestamp), this.getToday()));
  }

  /** `12 Mar 2027` */
  formatDate(date: string): string {
    return this.applyPattern(date, 'd MMM yyyy');
  }

  /** `12 Mar`, with the year when it is not the current one. */
  formatShortDate(date: string): string {
    return this.isInCurrentYear(date) ? this.applyPattern(date, 'd MMM') : this.formatDate(date);
  }

  /** `Friday 12 March`, or the full date in another year. */
  formatWeekday(date: string): string {
    const pattern = this.isInCurrentYear(date) ? this.conventions.weekdayPattern : 'd MMMM yyyy';
    return this.applyPattern(date, pattern);
  }

  /** `8 Feb – 16 Apr` */
  formatDateRange(startDate: string, endDate: string): string {
    return `${this.formatShortDate(startDate)} – ${this.formatShortDate(endDate)}`;
  }

  /** `13 Mar, 08:12` */
  formatTimestamp(timestamp: string): string {
    const { date, time } = getZonedTime(timestamp, this.timeZone);
    return `${this.formatShortDate(date)}, ${time}`;
  }

  formatNumber(value: number): string {
    return this.conventions.numberFormat.format(value);
  }

  /** Without thousands separators, for an input. */
  formatPlainNumber(value: number): string {
    return String(value).replace('.', this.conventions.decimalSeparator);
  }

  /** Returns a copy of `items` in the alphabetical order of the user's language. */
  sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
    return [...items].sort((a, b) => this.conventions.collator.compare(getText(a), getText(b)));
  }

  private isInCurrentYear(date: string): boolean {
    return date.slice(0, 4) === this.getToday().slice(0, 4);
  }

  private applyPattern(date: string, pattern: string): string {
    return format(parseCalendarDate(date), pattern, { locale: this.conventions.locale });
  }
}
