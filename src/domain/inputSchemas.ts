/** The rules of the inputs that staff forms share. They mirror the server's `schemas.py`. */
import type { TFunction } from 'i18next';
import * as z from 'zod/mini';

import { isCalendarDate } from './dates';

export const MAX_TITLE_LENGTH = 200;
export const MAX_CODE_LENGTH = 40;
const MIN_YEAR = 1990;
const MAX_YEAR = 2199;

type TextSchema<Output = string> = z.ZodMiniType<Output, string>;

export function buildTextSchema(t: TFunction, maxLength = MAX_TITLE_LENGTH): TextSchema {
  return z
    .string()
    .check(
      z.trim(),
      z.minLength(1, t('validation.required')),
      z.maxLength(maxLength, t('validation.tooLong', { maxLength })),
    );
}

export function buildEmailSchema(t: TFunction): TextSchema {
  return z.pipe(z.string().check(z.trim()), z.email(t('validation.email')));
}

function isIntegerBetween(text: string, min: number, max: number): boolean {
  return /^\d+$/.test(text.trim()) && Number(text) >= min && Number(text) <= max;
}

export function buildIntegerSchema(t: TFunction, min: number, max: number): TextSchema<number> {
  const message = t('validation.integerRange', { min, max });
  return z.pipe(
    z.string().check(z.refine((text) => isIntegerBetween(text, min, max), message)),
    z.transform(Number),
  );
}

export function buildOptionalYearSchema(t: TFunction): TextSchema<number | null> {
  const isValid = (text: string): boolean =>
    !text.trim() || isIntegerBetween(text, MIN_YEAR, MAX_YEAR);
  return z.pipe(
    z.string().check(z.refine(isValid, t('validation.year'))),
    z.transform((text) => Number(text) || null),
  );
}

export function buildDateSchema(t: TFunction): TextSchema {
  const isValid = (text: string): boolean =>
    isCalendarDate(text) && isIntegerBetween(text.slice(0, 4), MIN_YEAR, MAX_YEAR);
  return z.string().check(z.refine(isValid, t('validation.date')));
}
