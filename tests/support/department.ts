/** Builds test data through the real API. Each test has its own department. */
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import { Api } from '@/api/Api';
import { getProfile, requestCode, verifyCode } from '@/api/auth';
import { createHttpClient } from '@/api/httpClient';
import type {
  Answers,
  Enrollment,
  FieldDefinition,
  Internship,
  Page,
  Profile,
  Schemas,
  Submission,
  SubmissionSummary,
  Template,
} from '@/api/types';
import { getZonedTime } from '@/domain/dates';

import { getServerUrl } from './testServer';

export interface Account {
  token: string;
  profile: Profile;
  api: Api;
}

export const BIRTH_FIELDS: FieldDefinition[] = [
  { key: 'date', label: 'Date', type: 'date', required: true },
  { key: 'part', label: 'Your part', type: 'choice', options: ['Assisted', 'Conducted'] },
  {
    key: 'weight',
    label: 'Birth weight',
    type: 'number',
    required: true,
    is_integer: true,
    min: 250,
    max: 7000,
    unit: 'g',
    show_in_list: true,
  },
  { key: 'note', label: 'Note', type: 'note' },
];

/** Returns the department's date, `dayOffset` days from today. */
export function getDate(dayOffset = 0) {
  return getZonedTime(new Date(Date.now() + dayOffset * 86_400_000), 'Europe/Istanbul').date;
}

export function createTestHttpClient() {
  const httpClient = createHttpClient(getServerUrl());
  // A reused socket can be closed by the server while a slow test is rendering.
  httpClient.defaults.httpAgent = new Agent({ keepAlive: false });
  httpClient.defaults.adapter = 'http';
  return httpClient;
}

export function createApi(token?: string) {
  return new Api(createTestHttpClient(), { token, getLanguage: () => 'en' });
}

export async function readLatestCode(recipient: string) {
  const { data } = await createTestHttpClient().get<{ body: string }[]>('/dev/mailbox/messages', {
    params: { recipient },
  });
  return String(/\d{6}/.exec(data.at(-1)?.body ?? '')?.[0]);
}

export async function signIn(email: string): Promise<Account> {
  await requestCode(createApi(), email);
  const token = await verifyCode(createApi(), { email, code: await readLatestCode(email) });
  return { token, api: createApi(token), profile: await getProfile(createApi(token)) };
}

export function buildEmail(name: string) {
  return `${name}.${randomUUID().slice(0, 8)}@example.edu`;
}

/** Returns the head of a new department that has nothing else. */
export async function createEmptyDepartment() {
  const email = buildEmail('nur');
  await createTestHttpClient().post('/dev/departments', {
    name: 'Department of Midwifery',
    timezone: 'Europe/Istanbul',
    language: 'en',
    head_email: email,
    head_name: 'Nur Aydın',
  });
  return signIn(email);
}

export async function createConsultant(head: Account, fullName: string) {
  const email = buildEmail('consultant');
  await head.api.post('/users', { email, full_name: fullName, role: 'consultant' });
  return signIn(email);
}

export async function enrolStudent(
  head: Account,
  fullName: string,
  consultant?: Account,
  internshipCode = 'EBE-402',
) {
  const email = buildEmail('student');
  const row = {
    email,
    full_name: fullName,
    student_number: randomUUID().slice(0, 8),
    internship_code: internshipCode,
    consultant_email: consultant?.profile.email,
  };
  await head.api.post('/enrol', { rows: [row] });
  const student = await signIn(email);
  const { items } = await student.api.get<Page<Enrollment>>('/enrollments');
  return { ...student, enrollmentId: String(items[0]?.id) };
}

export type StudentAccount = Awaited<ReturnType<typeof enrolStudent>>;

export async function createInternship(head: Account, code = 'EBE-402') {
  const course = await head.api.post<Schemas['CourseResponse']>('/courses', {
    code: 'EBE-4',
    title: 'Labour and birth',
    term: 'Spring',
  });
  const internship = await head.api.post<Internship>('/internships', {
    course_id: course.id,
    code,
    site_name: 'City Hospital',
    unit: 'Labour ward',
    start_date: getDate(-30),
    end_date: getDate(30),
  });
  return { course, internship };
}

/** A running internship with a goal of 20, a "Birth record", one consultant and one student. */
export async function createDepartment(fields = BIRTH_FIELDS) {
  const head = await createEmptyDepartment();
  const { course, internship } = await createInternship(head);
  const goal = await head.api.post<Schemas['GoalResponse']>('/goals', {
    internship_id: internship.id,
    title: 'Births',
    target_count: 20,
  });
  const template = await head.api.post<Template>('/templates', {
    internship_id: internship.id,
    title: 'Birth record',
    fields,
    goal_rules: [{ goal_id: goal.id }],
  });
  const consultant = await createConsultant(head, 'Ayşe Arslan');
  const student = await enrolStudent(head, 'Elif Kaya', consultant);

  const review = ({ id, revision }: { id: string; revision: number }, body: object) =>
    consultant.api.post<Submission>(`/submissions/${id}/review`, { revision, ...body });

  return {
    ...{ head, consultant, student, course, internship, goal, template },
    submit: (values: Answers = {}, author = student) =>
      author.api.put<Submission>(`/submissions/${randomUUID()}`, {
        enrollment_id: author.enrollmentId,
        template_id: template.id,
        template_version: 1,
        revision: 1,
        started_on: getDate(),
        values: { date: getDate(), weight: 3250, ...values },
      }),
    approve: (submission: { id: string; revision: number }) =>
      review(submission, { decision: 'approve' }),
    reject: (submission: { id: string; revision: number }) =>
      review(submission, { decision: 'reject', reason: 'Please check the birth weight.' }),
    listSubmissions: async () =>
      (await head.api.get<Page<SubmissionSummary>>('/submissions', { limit: 500 })).items,
    getSubmission: (id: string) => head.api.get<Submission>(`/submissions/${id}`),
  };
}

export type Department = Awaited<ReturnType<typeof createDepartment>>;
