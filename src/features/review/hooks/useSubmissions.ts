import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Api } from '@/api/Api';
import { getSubmission, listSubmissions, revertSubmission } from '@/api/submissions';
import type { QueryParameters, Submission, SubmissionDetail, SubmissionSummary } from '@/api/types';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useSession } from '@/providers/sessionContext';

const PREFETCH_STALE_TIME_MS = 60_000;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type
function buildDetailOptions(api: Api, submissionId: string) {
  return queryOptions({
    queryKey: ['submission', submissionId],
    queryFn: () => getSubmission(api, submissionId),
  });
}

export function useSubmissionList(
  query: QueryParameters<'list_submissions'>,
): PagedQuery<SubmissionSummary> {
  const { api } = useSession();
  return usePagedQuery(['submissions', query], (cursor) =>
    listSubmissions(api, { ...query, cursor }),
  );
}

export function useSubmissionDetail(submissionId: string): UseQueryResult<SubmissionDetail> {
  return useQuery(buildDetailOptions(useSession().api, submissionId));
}

export function useSubmissionPrefetch(submissionId: string | undefined): void {
  const { api } = useSession();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!submissionId) return;
    const options = buildDetailOptions(api, submissionId);
    void queryClient.prefetchQuery({ ...options, staleTime: PREFETCH_STALE_TIME_MS });
  }, [api, queryClient, submissionId]);
}

export function useRevertMutation(submissionId: string): ApiMutation<string, Submission> {
  const { t } = useTranslation();
  return useApiMutation((api, reason) => revertSubmission(api, submissionId, reason), {
    successMessage: t('review.revert.done'),
    isErrorShownInline: true,
  });
}
