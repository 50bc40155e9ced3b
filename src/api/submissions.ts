import type { Api } from './Api';
import type {
  BatchResult,
  Page,
  QueryParameters,
  Schemas,
  Submission,
  SubmissionDetail,
  SubmissionSummary,
} from './types';

export function listSubmissions(
  api: Api,
  query: QueryParameters<'list_submissions'>,
): Promise<Page<SubmissionSummary>> {
  return api.get('/submissions', query);
}

export function getSubmission(api: Api, submissionId: string): Promise<SubmissionDetail> {
  return api.get(`/submissions/${encodeURIComponent(submissionId)}`);
}

export function getQueueSummary(
  api: Api,
  scope: QueryParameters<'summarize_queue'>,
): Promise<Schemas['QueueSummary']> {
  return api.get('/reviews/summary', scope);
}

export function reviewSubmission(
  api: Api,
  submissionId: string,
  body: Schemas['ReviewRequest'],
): Promise<Submission> {
  return api.post(`/submissions/${submissionId}/review`, body);
}

export async function approveSubmissions(
  api: Api,
  targets: Schemas['ReviewTarget'][],
): Promise<BatchResult[]> {
  const items = targets.map(({ id, revision, reviewed_at }) => ({ id, revision, reviewed_at }));
  return (await api.post<Schemas['BatchResponse']>('/reviews/batch', { items })).items;
}

export function revertSubmission(
  api: Api,
  submissionId: string,
  reason: string,
): Promise<Submission> {
  return api.post(`/submissions/${submissionId}/revert`, { reason });
}
