import type { Api } from './Api';
import { postMultipart, type FilePart } from './multipart';
import type { Page, QueryParameters, Schemas } from './types';

type ProblemReport = Schemas['ProblemReportResponse'];

export function uploadProblemReport(
  api: Api,
  { id, category, text }: Pick<ProblemReport, 'id' | 'category' | 'text'>,
  screenshot?: FilePart,
): Promise<ProblemReport> {
  return postMultipart(api, '/problem-reports', { id, category, text, screenshot });
}

export function listProblemReports(
  api: Api,
  query: QueryParameters<'list_problem_reports'>,
): Promise<Page<ProblemReport>> {
  return api.get('/problem-reports', query);
}

export function getProblemReport(api: Api, reportId: string): Promise<ProblemReport> {
  return api.get(`/problem-reports/${encodeURIComponent(reportId)}`);
}

export function updateProblemReport(
  api: Api,
  reportId: string,
  body: Schemas['ProblemReportUpdate'],
): Promise<ProblemReport> {
  return api.patch(`/problem-reports/${reportId}`, body);
}

/** Returns a data URI, so that the image needs no token and enters no disk cache. */
export async function downloadScreenshot(api: Api, imagePath: string): Promise<string> {
  const bytes = await api.getBytes(imagePath);
  const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return `data:image/jpeg;base64,${btoa(binaryText)}`;
}
