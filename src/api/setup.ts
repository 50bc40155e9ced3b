import type { Api } from './Api';
import type { GoalRule, Internship, Page, Schemas, Template } from './types';

type Course = Schemas['CourseResponse'];
type Goal = Schemas['GoalResponse'];
type GoalCountChange = Schemas['GoalCountChange'];

export async function listCourses(api: Api): Promise<Course[]> {
  return (await api.get<Page<Course>>('/courses')).items;
}

export function createCourse(api: Api, body: Schemas['CourseCreate']): Promise<Course> {
  return api.post('/courses', body);
}

export function updateCourse(api: Api, id: string, body: Schemas['CourseUpdate']): Promise<Course> {
  return api.patch(`/courses/${id}`, body);
}

export async function listInternships(api: Api): Promise<Internship[]> {
  return (await api.get<Page<Internship>>('/internships')).items;
}

export function createInternship(api: Api, body: Schemas['InternshipCreate']): Promise<Internship> {
  return api.post('/internships', body);
}

export function updateInternship(
  api: Api,
  id: string,
  body: Schemas['InternshipUpdate'],
): Promise<Internship> {
  return api.patch(`/internships/${id}`, body);
}

export function copyInternship(
  api: Api,
  sourceId: string,
  body: Schemas['InternshipCreate'],
): Promise<Internship> {
  return api.post(`/internships/${sourceId}/copy`, body);
}

export function closeInternship(
  api: Api,
  id: string,
  body: Schemas['InternshipClose'],
): Promise<Internship> {
  return api.post(`/internships/${id}/close`, body);
}

export async function listGoals(api: Api, internshipId: string): Promise<Goal[]> {
  return (await api.get<Page<Goal>>('/goals', { internship_id: internshipId })).items;
}

export function createGoal(api: Api, body: Schemas['GoalCreate']): Promise<Goal> {
  return api.post('/goals', body);
}

export function updateGoal(api: Api, id: string, body: Schemas['GoalUpdate']): Promise<Goal> {
  return api.patch(`/goals/${id}`, body);
}

export async function listTemplates(api: Api, internshipId: string): Promise<Template[]> {
  return (await api.get<Page<Template>>('/templates', { internship_id: internshipId })).items;
}

export function createTemplate(api: Api, body: Schemas['TemplateWrite']): Promise<Template> {
  return api.post('/templates', body);
}

export function createTemplateVersion(
  api: Api,
  id: string,
  body: Schemas['TemplateWrite'],
): Promise<Template> {
  return api.put(`/templates/${id}`, body);
}

export function updateTemplate(
  api: Api,
  id: string,
  body: Schemas['TemplateUpdate'],
): Promise<Template> {
  return api.patch(`/templates/${id}`, body);
}

export async function previewRules(
  api: Api,
  templateId: string,
  rules: GoalRule[],
): Promise<GoalCountChange[]> {
  const path = `/templates/${templateId}/rule-preview`;
  return (await api.post<Page<GoalCountChange>>(path, { goal_rules: rules })).items;
}
