import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getSubmission, listSubmissions, reviewSubmission } from '@/api/submissions';
import type { Schemas, Submission, SubmissionDetail, SubmissionSummary } from '@/api/types';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useSession } from '@/providers/sessionContext';

export function useReviewQueue(): PagedQuery<SubmissionSummary> {
  const { api } = useSession();
  return usePagedQuery(['submissions', 'pending'], (cursor) =>
    listSubmissions(api, { status: 'pending', cursor }),
  );
}

export function useSubmissionDetail(submissionId: string): UseQueryResult<SubmissionDetail> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['submission', submissionId],
    queryFn: () => getSubmission(api, submissionId),
  });
}

export function useReviewMutation(
  submissionId: string,
  successMessage: string,
): ApiMutation<Schemas['ReviewRequest'], Submission> {
  return useApiMutation((api, body) => reviewSubmission(api, submissionId, body), {
    successMessage,
  });
}
