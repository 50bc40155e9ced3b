import type { Api } from './Api';
import { ApiError } from './ApiError';
import type { BatchResult, Schemas, Snapshot, Submission, SubmissionUpload } from './types';

export interface SnapshotDownload {
  /** Null when the snapshot still matches the ETag of the request. */
  snapshot: Snapshot | null;
  etag: string;
  serverTime: string;
}

export async function downloadSnapshot(api: Api, etag: string | null): Promise<SnapshotDownload> {
  const { status, data, headers } = await api.send<Snapshot>({
    url: '/sync',
    headers: etag ? { 'If-None-Match': etag } : {},
  });
  if (status !== 304 && !Array.isArray(data.submissions)) throw new ApiError('unexpected_response');
  return {
    snapshot: status === 304 ? null : data,
    etag: String(headers.etag),
    serverTime: String(headers['x-server-time']),
  };
}

export function uploadSubmission(api: Api, { id, ...body }: SubmissionUpload): Promise<Submission> {
  return api.put(`/submissions/${id}`, body);
}

export async function uploadSubmissionBatch(
  api: Api,
  items: SubmissionUpload[],
): Promise<BatchResult[]> {
  return (await api.post<Schemas['BatchResponse']>('/submissions/batch', { items })).items;
}
