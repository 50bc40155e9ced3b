import type { Api } from './Api';
import type { Page, QueryParameters, Schemas, Submission } from './types';

export const GRADUATION_REPORT_PATH = '/reports/graduation';

export async function listRequirements(api: Api): Promise<Schemas['RequirementResponse'][]> {
  return (await api.get<Page<Schemas['RequirementResponse']>>('/requirements')).items;
}

export function createRequirement(
  api: Api,
  body: Schemas['RequirementCreate'],
): Promise<Schemas['RequirementResponse']> {
  return api.post('/requirements', body);
}

export function updateRequirement(
  api: Api,
  requirementId: string,
  body: Schemas['RequirementUpdate'],
): Promise<Schemas['RequirementResponse']> {
  return api.patch(`/requirements/${requirementId}`, body);
}

export function getStudentPath(studentId: string, resource: string): string {
  return `/students/${encodeURIComponent(studentId)}/${resource}`;
}

export async function listRequirementProgress(
  api: Api,
  studentId: string,
): Promise<Schemas['RequirementProgress'][]> {
  const path = getStudentPath(studentId, 'requirements');
  return (await api.get<Page<Schemas['RequirementProgress']>>(path)).items;
}

export async function listPriorCredits(
  api: Api,
  studentId: string,
): Promise<Schemas['PriorCreditResponse'][]> {
  return (
    await api.get<Page<Schemas['PriorCreditResponse']>>(getStudentPath(studentId, 'prior-credits'))
  ).items;
}

export function createPriorCredit(
  api: Api,
  studentId: string,
  body: Schemas['PriorCreditCreate'],
): Promise<Schemas['PriorCreditResponse']> {
  return api.post(getStudentPath(studentId, 'prior-credits'), body);
}

export function deletePriorCredit(
  api: Api,
  creditId: string,
): Promise<Schemas['PriorCreditResponse']> {
  return api.delete(`/prior-credits/${creditId}`);
}

export function getGraduationReport(
  api: Api,
  query: QueryParameters<'get_graduation_report'>,
): Promise<Schemas['GraduationReport']> {
  return api.get(GRADUATION_REPORT_PATH, query);
}

export function getGraduationSummary(api: Api): Promise<Schemas['GraduationSummary']> {
  return api.get(`${GRADUATION_REPORT_PATH}/summary`);
}

export function getPreset(
  api: Api,
  query: QueryParameters<'get_preset'>,
): Promise<Schemas['PresetResponse']> {
  return api.get('/presets/midwifery', query);
}

export function applyPreset(
  api: Api,
  body: Schemas['PresetApplication'],
): Promise<Schemas['PresetResponse']> {
  return api.post('/presets/midwifery', body);
}

export function redactAnswer(
  api: Api,
  submissionId: string,
  body: Schemas['RedactionCreate'],
): Promise<Submission> {
  return api.post(`/submissions/${submissionId}/redactions`, body);
}
