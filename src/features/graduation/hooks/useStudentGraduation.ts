import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createPriorCredit,
  deletePriorCredit,
  listPriorCredits,
  listRequirementProgress,
} from '@/api/graduation';
import type { Schemas } from '@/api/types';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { useSession } from '@/providers/sessionContext';

import type { PriorCredit, RequirementProgress } from '../types';

interface StudentGraduation {
  requirements: RequirementProgress[];
  priorCredits: PriorCredit[];
}

export function useStudentGraduation(studentId: string): UseQueryResult<StudentGraduation> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['graduation', 'student', studentId],
    async queryFn() {
      const [requirements, priorCredits] = await Promise.all([
        listRequirementProgress(api, studentId),
        listPriorCredits(api, studentId),
      ]);
      return { requirements, priorCredits };
    },
  });
}

export function usePriorCreditCreation(
  studentId: string,
): ApiMutation<Schemas['PriorCreditCreate'], PriorCredit> {
  const { t } = useTranslation();
  return useApiMutation((api, body) => createPriorCredit(api, studentId, body), {
    successMessage: t('priorCredit.saved'),
    isErrorShownInline: true,
  });
}

export function usePriorCreditDeletion(): ApiMutation<string, PriorCredit> {
  const { t } = useTranslation();
  return useApiMutation(deletePriorCredit, { successMessage: t('priorCredit.deleted') });
}
