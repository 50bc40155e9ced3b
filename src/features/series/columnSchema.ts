import type { TFunction } from 'i18next';
import * as z from 'zod/mini';

import { getOptionLabel } from '@/domain/answers';
import { buildTextSchema } from '@/domain/inputSchemas';
import type { SeriesColumn } from '@/domain/series';

export const COLUMN_TYPES = ['number', 'choice', 'checkbox', 'text'] as const;

const MAX_OPTION_COUNT = 100;
const MAX_OPTION_LENGTH = 200;

interface ColumnValues {
  label: string;
  type: SeriesColumn['type'];
  min: string;
  max: string;
  unit: string;
  /** One option a line. */
  options: string;
  isInteger: boolean;
  isPlotted: boolean;
  isRequired: boolean;
}

function parseBound(text: string): number | null {
  return text.trim() === '' ? null : Number(text.replace(',', '.'));
}

function parseOptions(text: string): string[] {
  const lines = text.split('\n').map((line) => line.trim().replace(/\s+/g, ' '));
  return [...new Set(lines.filter(Boolean))];
}

function areOptionsValid(options: string[]): boolean {
  const hasValidCount = options.length > 0 && options.length <= MAX_OPTION_COUNT;
  return hasValidCount && options.every((option) => option.length <= MAX_OPTION_LENGTH);
}

function isRangeValid({ min, max }: ColumnValues): boolean {
  return !((parseBound(min) ?? -Infinity) > (parseBound(max) ?? Infinity));
}

export function buildColumnSchema(t: TFunction): z.ZodMiniType<ColumnValues, ColumnValues> {
  const bound = z
    .string()
    .check(
      z.refine((text) => Number.isFinite(parseBound(text) ?? 0), t('fields.errors.not_a_number')),
    );
  return z
    .object({
      label: buildTextSchema(t),
      type: z.enum(COLUMN_TYPES),
      min: bound,
      max: bound,
      unit: z.string().check(z.trim()),
      options: z.string(),
      isInteger: z.boolean(),
      isPlotted: z.boolean(),
      isRequired: z.boolean(),
    })
    .check(
      z.refine(isRangeValid, { path: ['max'], error: t('series.columns.invalidRange') }),
      z.refine(({ type, options }) => type !== 'choice' || areOptionsValid(parseOptions(options)), {
        path: ['options'],
        error: t('series.columns.invalidOptions'),
      }),
    );
}

export function toColumnValues(column: SeriesColumn): ColumnValues {
  return {
    label: column.label,
    type: column.type,
    min: String(column.min ?? ''),
    max: String(column.max ?? ''),
    unit: column.unit ?? '',
    options: (column.options ?? []).map((option) => getOptionLabel(column, option)).join('\n'),
    isInteger: column.is_integer ?? false,
    isPlotted: column.is_plotted ?? false,
    isRequired: column.required ?? false,
  };
}

/** No goal rule can name a column, so its options are stored as their labels. */
export function toColumn({ key }: SeriesColumn, values: ColumnValues): SeriesColumn {
  const { label, type } = values;
  const column = { key, label, type, required: values.isRequired };
  if (type === 'choice') return { ...column, options: parseOptions(values.options) };
  if (type !== 'number') return column;
  return {
    ...column,
    min: parseBound(values.min),
    max: parseBound(values.max),
    unit: values.unit || null,
    is_integer: values.isInteger,
    is_plotted: values.isPlotted,
  };
}
