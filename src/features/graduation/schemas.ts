import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Requirement } from '@/api/graduation';
import type { Schemas } from '@/api/types';

const MAX_COUNT = 10_000;

export interface RequirementValues {
  title: string;
  targetCount: string;
  isMandatory: boolean;
  isActive: boolean;
  /** Null for a requirement without an alternative, whose two counts are then ignored. */
  otherRequirementId: string | null;
  alternativeCount: string;
  otherCount: string;
}

export interface PriorCreditValues {
  requirementId: string | null;
  creditCount: string;
  note: string;
}

export function isCount(text: string, max = MAX_COUNT): boolean {
  return /^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= max;
}

export function buildRequirementSchema(
  t: TFunction,
): z.ZodType<RequirementValues, RequirementValues> {
  const error = t('requirements.invalidCount', { max: MAX_COUNT });
  return z
    .object({
      title: z.string().trim().min(1, t('fields.errors.required')),
      targetCount: z.string().refine((text) => isCount(text), error),
      isMandatory: z.boolean(),
      isActive: z.boolean(),
      otherRequirementId: z.string().nullable(),
      alternativeCount: z.string(),
      otherCount: z.string(),
    })
    .refine((values) => !values.otherRequirementId || isCount(values.otherCount), {
      path: ['otherCount'],
      error,
    })
    .refine(
      ({ otherRequirementId, alternativeCount, targetCount }) =>
        !otherRequirementId || isCount(alternativeCount, Number(targetCount) - 1),
      { path: ['alternativeCount'], error: t('requirements.alternative.invalidCount') },
    );
}

export function toRequirementValues(requirement: Requirement | null): RequirementValues {
  return {
    title: requirement?.title ?? '',
    targetCount: String(requirement?.target_count ?? ''),
    isMandatory: requirement?.is_mandatory ?? true,
    isActive: requirement?.active ?? true,
    otherRequirementId: requirement?.alternative?.other_requirement_id ?? null,
    alternativeCount: String(requirement?.alternative?.target_count ?? ''),
    otherCount: String(requirement?.alternative?.other_count ?? ''),
  };
}

export function toRequirementBody(values: RequirementValues): Schemas['RequirementCreate'] {
  return {
    title: values.title,
    target_count: Number(values.targetCount),
    is_mandatory: values.isMandatory,
    alternative: values.otherRequirementId
      ? {
          target_count: Number(values.alternativeCount),
          other_requirement_id: values.otherRequirementId,
          other_count: Number(values.otherCount),
        }
      : null,
  };
}

export function buildPriorCreditSchema(
  t: TFunction,
): z.ZodType<PriorCreditValues, PriorCreditValues> {
  const requiredError = t('fields.errors.required');
  const countError = t('requirements.invalidCount', { max: MAX_COUNT });
  return z.object({
    requirementId: z.string().nullable().refine(Boolean, requiredError),
    creditCount: z.string().refine((text) => isCount(text), countError),
    note: z.string().trim().min(1, requiredError),
  });
}
