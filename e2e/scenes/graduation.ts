import type { Page, SubmissionSummary, Template } from '@/api/types';
import type { Account } from '@tests/support/department';

import { getScreen, press, typeInto } from '../support/actions';
import { findSubmissionId } from './student';
import type { Scene, SceneContext } from './types';

async function findFirstId({ api }: Account, path: string) {
  return (await api.get<Page<{ id: string }>>(path)).items[0]?.id;
}

async function findLabourId({ api }: Account) {
  const { items } = await api.get<Page<SubmissionSummary>>('/submissions', { limit: 200 });
  return items.find(({ title }) => title === 'Labour follow-up')?.id;
}

function scrollToText({ page }: SceneContext, text: string) {
  const element = getScreen(page).getByText(text, { exact: true }).first();
  return element.evaluate((node) => node.scrollIntoView());
}

export const scenes: Scene[] = [
  { name: 'goals-graduation', role: 'student', path: 'goals/graduation' },
  {
    name: 'goals-logbook',
    role: 'student',
    path: 'goals/graduation',
    prepare: (context) => scrollToText(context, context.text.graduation.logbook.title),
  },
  {
    name: 'series-editor',
    role: 'student',
    path: 'forms/new',
    async prepare(context) {
      const { page, text } = context;
      await press(page, /^Labour follow-up/);
      await press(page, text.series.add);
      await typeInto(page, 'Dilatation', '4');
      await typeInto(page, 'Fetal heart rate', '142');
      await press(page, text.common.done);
      await press(page, text.series.add);
      await scrollToText(context, 'Progress of labour');
    },
  },
  {
    name: 'series-chart',
    role: 'student',
    path: async (account) => `forms/${await findLabourId(account)}`,
    prepare: (context) => scrollToText(context, 'Dilatation (cm)'),
  },
  { name: 'graduation-report', role: 'head', path: 'reports/graduation', hasStates: true },
  {
    name: 'student-graduation',
    role: 'head',
    path: 'reports/graduation',
    async prepare(context) {
      await press(context.page, /Elif Kaya/);
      await scrollToText(context, context.text.priorCredit.title);
    },
  },
  {
    name: 'prior-credit-sheet',
    role: 'head',
    path: 'reports/graduation',
    async prepare({ page, text }) {
      await press(page, /Elif Kaya/);
      await press(page, text.priorCredit.add);
      await press(page, text.common.save);
    },
  },
  {
    name: 'redaction-sheet',
    role: 'head',
    path: async (account) => `submissions/${await findSubmissionId(account, 'rejected')}`,
    async prepare({ page, text }) {
      await press(page, text.privacy.redact.open);
      await page.getByRole('combobox').selectOption('supervisor');
    },
  },
  {
    name: 'series-builder',
    role: 'head',
    async path({ api }) {
      const { items } = await api.get<Page<Template>>('/templates');
      return `setup/internships/${items.find((item) => item.preset_key === 'labour')?.internship_id}`;
    },
    async prepare({ page }) {
      await press(page, /Labour follow-up/);
      for (const label of ['Observations', 'Dilatation']) {
        await getScreen(page).getByText(label, { exact: true }).first().click();
      }
    },
  },
  { name: 'requirements', role: 'head', path: 'setup/requirements', hasStates: true },
  {
    name: 'requirement-sheet',
    role: 'head',
    path: 'setup/requirements',
    prepare: ({ page }) => press(page, /^Births conducted/),
  },
  {
    name: 'starter-pack',
    role: 'head',
    path: async (account) =>
      `setup/internships/${await findFirstId(account, '/internships')}/starter-pack`,
    prepare: ({ page }) => page.getByRole('checkbox').first().click(),
  },
];
