import type { SeriesColumn } from '@/domain/series';

const DAY_MINUTES = 24 * 60;
const TICK_INTERVALS_MINUTES = [15, 30, 60, 120, 180, 240, 360, 720, DAY_MINUTES];
const MAX_FIXED_RANGE = 20;

/** Returns ticks at round times of day that enclose `minutes`. */
export function listTimeTicks(minutes: number[], maxIntervalCount: number): number[] {
  const start = Math.min(...minutes);
  const end = Math.max(...minutes);
  const minInterval = (end - start) / maxIntervalCount;
  const interval =
    TICK_INTERVALS_MINUTES.find((candidate) => candidate >= minInterval) ??
    Math.ceil(minInterval / DAY_MINUTES) * DAY_MINUTES;
  const firstTick = Math.floor(start / interval) * interval;
  const intervalCount = Math.max(1, Math.ceil((end - firstTick) / interval));
  return Array.from({ length: intervalCount + 1 }, (_, index) => firstTick + index * interval);
}

/** A short range, such as 0–10 cm, is shown whole. A wide one is narrowed to the values. */
export function getValueDomain({ min, max }: SeriesColumn, values: number[]): [number, number] {
  const range = (max ?? Infinity) - (min ?? -Infinity);
  if (range > 0 && range <= MAX_FIXED_RANGE) return [Number(min), Number(max)];
  return [
    Math.max(min ?? -Infinity, Math.floor(Math.min(...values) / 10) * 10 - 10),
    Math.ceil(Math.max(...values) / 10) * 10 + 10,
  ];
}
