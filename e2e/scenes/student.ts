import type { Page as BrowserPage } from '@playwright/test';

import type { Page, Snapshot, SubmissionSummary } from '@/api/types';
import { buildEmail, type Account } from '@tests/support/department';

import { press, typeInto } from '../support/actions';
import type { Scene, SceneContext } from './types';

export async function findSubmissionId({ api }: Account, status: string) {
  return (await api.get<Page<SubmissionSummary>>('/submissions', { status })).items[0]?.id;
}

async function startBirthRecord({ page, text }: SceneContext) {
  await press(page, text.forms.new);
  await page.getByText(text.forms.pickTemplate).waitFor();
  await press(page, /^Birth record/);
}

async function getCorrectionPath(account: Account) {
  return `forms/${await findSubmissionId(account, 'rejected')}/edit`;
}

/** Leaves one form queued. Its upload fails, so the server's data does not change. */
async function queueCorrection({ page, text }: SceneContext) {
  await page.route('**/submissions/*', (route) => route.abort());
  await press(page, text.editor.resubmit);
  await page.getByText(text.sync.savedOnDevice, { exact: true }).waitFor();
}

function refuseRequests(page: BrowserPage, url: string, status: number, code: string) {
  const json = { code, message: '', details: { max_megabytes: 5 } };
  const headers = { 'X-Server-Time': new Date().toISOString() };
  return page.route(url, (route) =>
    route.request().method() === 'GET'
      ? route.fallback()
      : route.fulfill({ status, json, headers }),
  );
}

async function expireSessionWithQueuedForm({ page, text }: SceneContext) {
  await refuseRequests(page, '**/submissions/*', 401, 'unauthorized');
  await press(page, text.editor.resubmit);
  await page.getByText(text.signIn.sessionEnded).waitFor();
}

/** Edits a rejected form, then downloads a snapshot in which another device has resubmitted it. */
async function createConflictDraft({ page, text, account }: SceneContext) {
  const formId = await findSubmissionId(account, 'rejected');
  await typeInto(page, 'Birth weight', '3250');
  await press(page, text.editor.save);
  await page.route('**/sync', async (route) => {
    const response = await route.fetch({ headers: { Authorization: `Bearer ${account.token}` } });
    const json: Snapshot = await response.json();
    json.submissions.find(({ id }) => id === formId)!.status = 'pending';
    await route.fulfill({ response, json });
  });
  await page.getByText(text.editor.saved, { exact: true }).waitFor();
  await page.goto(`/app/forms/${formId}`);
  await page.getByText(text.forms.notice.conflict).waitFor();
}

async function sendRefusedReport({ page, text }: SceneContext) {
  await refuseRequests(page, '**/problem-reports', 413, 'too_large');
  await press(page, text.help.report);
  await page.getByRole('radio', { name: text.help.categories.app_error }).click();
  await typeInto(page, text.help.form.text, 'The form froze.');
  await press(page, text.help.form.send);
  await page.getByText(text.help.status.draft).waitFor();
}

export const scenes: Scene[] = [
  { name: 'sign-in', role: null, path: '' },
  {
    name: 'sign-in-code',
    role: null,
    path: '',
    async prepare({ page, text }) {
      await typeInto(page, text.common.email, buildEmail('elif'));
      await press(page, text.signIn.sendCode);
      await typeInto(page, text.signIn.code, '482');
    },
  },
  {
    name: 'sign-in-error',
    role: null,
    path: '',
    async prepare({ page, text }) {
      await typeInto(page, text.common.email, 'elif.example.edu');
      await press(page, text.signIn.sendCode);
      await page.getByText(text.validation.email).waitFor();
    },
  },
  {
    name: 'sign-in-expired',
    role: 'student',
    path: getCorrectionPath,
    prepare: expireSessionWithQueuedForm,
  },
  { name: 'home', role: 'student', path: 'home', hasStates: true },
  { name: 'forms', role: 'student', path: 'forms', hasStates: true },
  { name: 'forms-queued', role: 'student', path: getCorrectionPath, prepare: queueCorrection },
  { name: 'template-picker', role: 'student', path: 'forms/new', hasStates: true },
  {
    name: 'form-editor',
    role: 'student',
    path: 'home',
    async prepare(context) {
      await startBirthRecord(context);
      await press(context.page, context.text.editor.submit);
    },
  },
  {
    name: 'form-rejected',
    role: 'student',
    path: async (account) => `forms/${await findSubmissionId(account, 'rejected')}`,
  },
  { name: 'form-correction', role: 'student', path: getCorrectionPath },
  {
    name: 'form-approved',
    role: 'student',
    path: async (account) => `forms/${await findSubmissionId(account, 'approved')}`,
  },
  { name: 'form-conflict', role: 'student', path: getCorrectionPath, prepare: createConflictDraft },
  {
    name: 'form-future-time',
    role: 'student',
    path: 'home',
    async prepare(context) {
      await startBirthRecord(context);
      await context.page.getByLabel('Time', { exact: true }).fill('23:59');
    },
  },
  { name: 'form-missing', role: 'student', path: 'forms/unknown' },
  {
    name: 'form-delete',
    role: 'student',
    path: 'home',
    async prepare(context) {
      await startBirthRecord(context);
      await context.page.getByLabel('Time', { exact: true }).fill('03:10');
      await press(context.page, context.text.forms.delete.action);
    },
  },
  { name: 'goals', role: 'student', path: 'goals', hasStates: true },
  { name: 'help-refused', role: 'student', path: 'help', prepare: sendRefusedReport },
  { name: 'profile', role: 'student', path: 'profile' },
  {
    name: 'sign-out',
    role: 'student',
    path: 'profile',
    prepare: ({ page, text }) => press(page, text.profile.signOut),
  },
  {
    name: 'sign-out-unsent',
    role: 'student',
    path: getCorrectionPath,
    async prepare(context) {
      await queueCorrection(context);
      await press(context.page, context.text.profile.title);
      await press(context.page, context.text.profile.signOut);
    },
  },
];
