import type { Api } from './Api';
import type {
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

export function reviewSubmission(
  api: Api,
  submissionId: string,
  body: Schemas['ReviewRequest'],
): Promise<Submission> {
  return api.post(`/submissions/${submissionId}/review`, body);
}
