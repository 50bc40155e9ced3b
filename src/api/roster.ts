import type { Api } from './Api';
import { postMultipart, type FilePart } from './multipart';
import type { QueryParameters, Schemas } from './types';

export function enrolRows(
  api: Api,
  rows: Schemas['RosterRow'][],
): Promise<Schemas['RosterResponse']> {
  return api.post('/enrol', { rows });
}

export function enrolFromFile(
  api: Api,
  file: FilePart,
  query: QueryParameters<'enrol_from_file'>,
): Promise<Schemas['RosterResponse']> {
  return postMultipart(api, '/enrol/csv', { file }, query);
}
