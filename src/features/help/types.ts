import type { Schemas } from '@/api/types';

export type ProblemReport = Schemas['ProblemReportResponse'];
export type ProblemCategory = ProblemReport['category'];
export type ProblemStatus = ProblemReport['status'];

export const MAX_PROBLEM_TEXT_LENGTH = 2000;
