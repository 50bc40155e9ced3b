import type { Api } from './Api';
import type { Enrollment, Page, QueryParameters, Schemas } from './types';

type User = Schemas['UserResponse'];
type Assignment = Schemas['AssignmentResponse'];

export async function listUsers(api: Api): Promise<User[]> {
  return (await api.get<Page<User>>('/users')).items;
}

export function createUser(api: Api, body: Schemas['UserCreate']): Promise<User> {
  return api.post('/users', body);
}

export function updateUser(api: Api, userId: string, body: Schemas['UserUpdate']): Promise<User> {
  return api.patch(`/users/${userId}`, body);
}

export async function listEnrollments(
  api: Api,
  query?: QueryParameters<'list_enrollments'>,
): Promise<Enrollment[]> {
  return (await api.get<Page<Enrollment>>('/enrollments', query)).items;
}

export function updateEnrollment(
  api: Api,
  enrollmentId: string,
  body: Schemas['EnrollmentUpdate'],
): Promise<Enrollment> {
  return api.patch(`/enrollments/${enrollmentId}`, body);
}

export function assignConsultant(
  api: Api,
  body: Schemas['AssignmentRequest'],
): Promise<Assignment> {
  return api.post('/enrollments/assign', body);
}

export function transferEnrollments(
  api: Api,
  fromConsultantId: string,
  toConsultantId: string,
): Promise<Assignment> {
  const body: Schemas['TransferRequest'] = {
    from_consultant_id: fromConsultantId,
    to_consultant_id: toConsultantId,
  };
  return api.post('/enrollments/transfer', body);
}
