import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { applyPreset, getPreset } from '@/api/graduation';
import type { Language, Schemas } from '@/api/types';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { useSession } from '@/providers/sessionContext';

export type Preset = Schemas['PresetResponse'];

/** Without `language`, the pack is in the department's language. */
export function usePreset(internshipId: string, language?: Language): UseQueryResult<Preset> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['preset', internshipId, language],
    queryFn: () => getPreset(api, { internship_id: internshipId, language }),
    placeholderData: keepPreviousData,
  });
}

export function usePresetApplication(
  successMessage: string,
): ApiMutation<Schemas['PresetApplication'], Preset> {
  return useApiMutation(applyPreset, { successMessage });
}
