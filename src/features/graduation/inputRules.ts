/**
 * react-hook-form rules. These forms use no zod schema: several lazy chunks import them, and Metro
 * would then move zod into the bundle that every student downloads first.
 */
import type { TFunction } from 'i18next';

const MAX_COUNT = 10_000;

interface TextRule {
  validate: (text: unknown) => true | string;
}

export function isCount(text: string, max: number): boolean {
  return /^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= max;
}

export function buildCountRule(t: TFunction): TextRule {
  const message = t('validation.integerRange', { min: 1, max: MAX_COUNT });
  return { validate: (text) => isCount(String(text), MAX_COUNT) || message };
}

export function buildRequiredRule(t: TFunction): TextRule {
  return { validate: (text) => String(text).trim() !== '' || t('validation.required') };
}
