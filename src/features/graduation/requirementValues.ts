import type { Schemas } from '@/api/types';

import type { Requirement } from './types';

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

export function toRequirementBody(
  values: RequirementValues,
): Schemas['RequirementCreate'] & { active: boolean } {
  return {
    title: values.title,
    target_count: Number(values.targetCount),
    is_mandatory: values.isMandatory,
    active: values.isActive,
    alternative: values.otherRequirementId
      ? {
          target_count: Number(values.alternativeCount),
          other_requirement_id: values.otherRequirementId,
          other_count: Number(values.otherCount),
        }
      : null,
  };
}
