import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createRequirement, listRequirements, updateRequirement } from '@/api/graduation';
import type { Schemas } from '@/api/types';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { useSession } from '@/providers/sessionContext';

import type { Requirement } from '../types';

export function useRequirements(): UseQueryResult<Requirement[]> {
  const { api } = useSession();
  return useQuery({ queryKey: ['requirements'], queryFn: () => listRequirements(api) });
}

/** Creates a requirement when `requirementId` is undefined. */
export function useRequirementSave(
  requirementId: string | undefined,
  successMessage: string,
): ApiMutation<Schemas['RequirementCreate'] & { active: boolean }, Requirement> {
  return useApiMutation(
    (api, { active, ...body }) =>
      requirementId
        ? updateRequirement(api, requirementId, { ...body, active })
        : createRequirement(api, body),
    { successMessage, isErrorShownInline: true },
  );
}
