import type { Page, SubmissionSummary } from '@/api/types';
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
  { name: 'home', role: 'student', path: 'home', hasStates: true },
  { name: 'forms', role: 'student', path: 'forms', hasStates: true },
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
  { name: 'goals', role: 'student', path: 'goals', hasStates: true },
  { name: 'profile', role: 'student', path: 'profile' },
  {
    name: 'sign-out',
    role: 'student',
    path: 'profile',
    prepare: ({ page, text }) => press(page, text.profile.signOut),
  },
];
