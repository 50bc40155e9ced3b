import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  downloadScreenshot,
  getProblemReport,
  listProblemReports,
  updateProblemReport,
} from '@/api/problemReports';
import type { Schemas } from '@/api/types';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useSession } from '@/providers/sessionContext';

import type { ProblemReport, ProblemStatus } from '../types';

export function useProblemReports(status: ProblemStatus[]): PagedQuery<ProblemReport> {
  const { api } = useSession();
  return usePagedQuery(['problemReports', status], (cursor) =>
    listProblemReports(api, { status, cursor }),
  );
}

export function useProblemReport(reportId: string): UseQueryResult<ProblemReport> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['problemReport', reportId],
    queryFn: () => getProblemReport(api, reportId),
    // The reply form starts from this data, so it must not come from an earlier visit.
    gcTime: 0,
  });
}

export function useScreenshot(imagePath: string): UseQueryResult<string> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['screenshot', imagePath],
    queryFn: () => downloadScreenshot(api, imagePath),
    staleTime: 'static',
  });
}

export function useProblemReportUpdate(
  reportId: string,
): ApiMutation<Schemas['ProblemReportUpdate'], ProblemReport> {
  return useApiMutation((api, body) => updateProblemReport(api, reportId, body), {
    isErrorShownInline: true,
  });
}
