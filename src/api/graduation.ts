import type { Api } from './Api';
import type { Page, QueryParameters, Schemas, Submission } from './types';

export type Requirement = Schemas['RequirementResponse'];
export type RequirementProgress = Schemas['RequirementProgress'];
export type PriorCredit = Schemas['PriorCreditResponse'];
export type GraduationReport = Schemas['GraduationReport'];
export type GraduationRow = Schemas['GraduationRow'];
export type GraduationQuery = QueryParameters<'get_graduation_report'>;
export type Preset = Schemas['PresetResponse'];

export const GRADUATION_REPORT_PATH = '/reports/graduation';

export async function listRequirements(api: Api): Promise<Requirement[]> {
  return (await api.get<Page<Requirement>>('/requirements')).items;
}

export function createRequirement(
  api: Api,
  body: Schemas['RequirementCreate'],
): Promise<Requirement> {
  return api.post('/requirements', body);
}

export function updateRequirement(
  api: Api,
  requirementId: string,
  body: Schemas['RequirementUpdate'],
): Promise<Requirement> {
  return api.patch(`/requirements/${requirementId}`, body);
}

export function getStudentPath(studentId: string, resource: string): string {
  return `/students/${encodeURIComponent(studentId)}/${resource}`;
}

export async function listRequirementProgress(
  api: Api,
  studentId: string,
): Promise<RequirementProgress[]> {
  const path = getStudentPath(studentId, 'requirements');
  return (await api.get<Page<RequirementProgress>>(path)).items;
}

export async function listPriorCredits(api: Api, studentId: string): Promise<PriorCredit[]> {
  return (await api.get<Page<PriorCredit>>(getStudentPath(studentId, 'prior-credits'))).items;
}

export function createPriorCredit(
  api: Api,
  studentId: string,
  body: Schemas['PriorCreditCreate'],
): Promise<PriorCredit> {
  return api.post(getStudentPath(studentId, 'prior-credits'), body);
}

export function deletePriorCredit(api: Api, creditId: string): Promise<PriorCredit> {
  return api.delete(`/prior-credits/${creditId}`);
}

export function getGraduationReport(api: Api, query: GraduationQuery): Promise<GraduationReport> {
  return api.get(GRADUATION_REPORT_PATH, query);
}

export function getGraduationSummary(api: Api): Promise<Schemas['GraduationSummary']> {
  return api.get(`${GRADUATION_REPORT_PATH}/summary`);
}

export function getPreset(api: Api, query: QueryParameters<'get_preset'>): Promise<Preset> {
  return api.get('/presets/midwifery', query);
}

export function applyPreset(api: Api, body: Schemas['PresetApplication']): Promise<Preset> {
  return api.post('/presets/midwifery', body);
}

export function redactAnswer(
  api: Api,
  submissionId: string,
  body: Schemas['RedactionCreate'],
): Promise<Submission> {
  return api.post(`/submissions/${submissionId}/redactions`, body);
}
