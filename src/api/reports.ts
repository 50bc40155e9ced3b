import type { Api } from './Api';
import type { Page, QueryParameters, Schemas } from './types';

/** The query and the row of each report below `/reports`. */
export interface Reports {
  students: { query: QueryParameters<'report_students'>; row: Schemas['StudentReportRow'] };
  goals: { query: QueryParameters<'report_goals'>; row: Schemas['GoalReportRow'] };
  internships: {
    query: QueryParameters<'report_internships'>;
    row: Schemas['InternshipReportRow'];
  };
  consultants: {
    query: QueryParameters<'report_consultants'>;
    row: Schemas['ConsultantReportRow'];
  };
  'weekly-reviews': {
    query: QueryParameters<'report_weekly_reviews'>;
    row: Schemas['WeeklyReviewRow'];
  };
  'weekly-submissions': {
    query: QueryParameters<'report_weekly_submissions'>;
    row: Schemas['WeeklySubmissionRow'];
  };
}

export async function listReportRows<Name extends keyof Reports>(
  api: Api,
  name: Name,
  query: Reports[Name]['query'],
): Promise<Reports[Name]['row'][]> {
  return (await api.get<Page<Reports[Name]['row']>>(`/reports/${name}`, query)).items;
}

export function getFilterOptions(api: Api): Promise<Schemas['FilterOptions']> {
  return api.get('/reports/filters');
}

export async function listStudentGoals(
  api: Api,
  studentId: string,
): Promise<Schemas['GoalProgressResponse'][]> {
  const query = { student_id: studentId };
  return (await api.get<Page<Schemas['GoalProgressResponse']>>('/goals', query)).items;
}
