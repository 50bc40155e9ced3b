import type { QueryParameters, Schemas } from '@/api/types';

export type Requirement = Schemas['RequirementResponse'];
export type RequirementProgress = Schemas['RequirementProgress'];
export type PriorCredit = Schemas['PriorCreditResponse'];
export type GraduationReport = Schemas['GraduationReport'];
export type GraduationRow = Schemas['GraduationRow'];
export type GraduationQuery = QueryParameters<'get_graduation_report'>;
