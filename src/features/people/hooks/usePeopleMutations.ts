import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/ApiError';
import * as requests from '@/api/people';
import { enrolRows } from '@/api/roster';
import type { Enrollment, Schemas } from '@/api/types';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';

import type { User } from '../directory';

type Assignment = Schemas['AssignmentResponse'];

const INLINE_ERROR = { isErrorShownInline: true };

export function useStaffCreation(): ApiMutation<Schemas['UserCreate'], User> {
  return useApiMutation(requests.createUser, INLINE_ERROR);
}

export function useUserUpdate(userId: string): ApiMutation<Schemas['UserUpdate'], User> {
  return useApiMutation((api, body) => requests.updateUser(api, userId, body), INLINE_ERROR);
}

export function useUserActivation(userId: string): ApiMutation<boolean, User> {
  const { t } = useTranslation();
  return useApiMutation((api, active) => requests.updateUser(api, userId, { active }), {
    successMessage: t('validation.saved'),
  });
}

/** The first row error becomes an `ApiError` whose details are the row. */
export function useRowEnrollment(): ApiMutation<Schemas['RosterRow'][], void> {
  return useApiMutation(async (api, rows) => {
    const results = (await enrolRows(api, rows)).rows;
    const failure = results.find(({ error_code }) => error_code);
    if (failure?.error_code) throw new ApiError(failure.error_code, 422, failure);
    if (results.every(({ status }) => status === 'unchanged')) {
      throw new ApiError('already_enrolled', 409);
    }
  }, INLINE_ERROR);
}

export function useEnrollmentStatusUpdate(
  enrollmentId: string,
): ApiMutation<Enrollment['status'], Enrollment> {
  const { t } = useTranslation();
  return useApiMutation((api, status) => requests.updateEnrollment(api, enrollmentId, { status }), {
    successMessage: t('validation.saved'),
  });
}

export function useConsultantAssignment(): ApiMutation<Schemas['AssignmentRequest'], Assignment> {
  return useApiMutation(requests.assignConsultant, INLINE_ERROR);
}

/** The variable is the id of the new consultant. */
export function useEnrollmentTransfer(consultantId: string): ApiMutation<string, Assignment> {
  return useApiMutation(
    (api, successorId) => requests.transferEnrollments(api, consultantId, successorId),
    INLINE_ERROR,
  );
}

/** The variable is the id of the new consultant. Null leaves the enrollments as they are. */
export function useConsultantDeactivation(consultantId: string): ApiMutation<string | null, User> {
  const { t } = useTranslation();
  return useApiMutation(
    async (api, successorId) => {
      if (successorId) await requests.transferEnrollments(api, consultantId, successorId);
      return requests.updateUser(api, consultantId, { active: false });
    },
    { ...INLINE_ERROR, successMessage: t('validation.saved') },
  );
}
