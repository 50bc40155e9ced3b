import type { Page as BrowserPage } from '@playwright/test';

import type { Internship, Page, Schemas, Template } from '@/api/types';
import type { Account } from '@tests/support/department';

import { getScreen, press } from '../support/actions';
import { chooseFile } from '../support/files';
import type { Scene, SceneContext } from './types';

async function findItem<Item>(account: Account, path: string, isMatch: (item: Item) => unknown) {
  const item = (await account.api.get<Page<Item>>(path)).items.find(isMatch);
  if (!item) throw new Error(`path=${path} has no matching item`);
  return item;
}

function findInternship(account: Account) {
  return findItem<Internship>(account, '/internships', ({ code }) => code === 'EBE-402');
}

function buildInternshipPath(suffix = '') {
  return async (account: Account) =>
    `setup/internships/${(await findInternship(account)).id}${suffix}`;
}

function buildPersonPath(email: string, suffix = '') {
  return async (account: Account) => {
    const isMatch = (user: Schemas['UserResponse']) => user.email === email;
    return `people/${(await findItem(account, '/users', isMatch)).id}${suffix}`;
  };
}

async function getBuilderPath(account: Account) {
  const { id } = await findInternship(account);
  const template = await findItem<Template>(
    account,
    `/templates?internship_id=${id}`,
    (item) => item.fields.some(({ unit }) => unit === 'g') && item.goal_rules.length > 1,
  );
  return `setup/internships/${id}/form?templateId=${template.id}`;
}

async function getProblemPath(account: Account) {
  const hasImage = (report: Schemas['ProblemReportResponse']) => report.image_path;
  return `reports/problems/${(await findItem(account, '/problem-reports', hasImage)).id}`;
}

function pressFirst(page: BrowserPage, name: string) {
  return getScreen(page).getByRole('button', { name }).first().click();
}

async function previewRoster({ page, text }: SceneContext) {
  const lines = [
    'email,full_name,student_number,internship_code,consultant_email,Phone',
    'ada@example.edu,Ada Yılmaz,00901,EBE-402,ayse@example.edu',
    'defne@example.edu,Defne Işık,00902,EBE-402,ayse@example.edu',
    'irem@example.edu,İrem Koç,00903,EBE-402,',
    'melis.example.edu,Melis Öz,00904,EBE-402,',
    'nehir@example.edu,Nehir Acar,00905,EBE-42,',
  ];
  await chooseFile(page, text.roster.choose, 'year-4-spring.csv', Buffer.from(lines.join('\n')));
  await page.getByText(text.roster.preview.valid).waitFor();
}

async function chooseInvalidRoster({ page, text }: SceneContext) {
  const file = Buffer.from('Contact,full_name\nada@example.edu,Ada Yılmaz');
  await chooseFile(page, text.roster.choose, 'year-4-spring.csv', file);
  await page.getByText(text.roster.previewFailed).waitFor();
}

async function selectStudents({ page, text }: SceneContext) {
  await press(page, text.people.assign.select);
  await page.getByRole('checkbox').first().click();
}

const headScenes: Omit<Scene, 'role'>[] = [
  { name: 'dashboard', path: 'dashboard', hasStates: true },
  { name: 'people', path: 'people', hasStates: true },
  {
    name: 'people-add',
    path: 'people',
    prepare: ({ page, text }) => press(page, text.people.add.title),
  },
  { name: 'people-unassigned', path: 'people?filter=unassigned' },
  { name: 'people-staff', path: 'people?filter=staff' },
  { name: 'people-select', path: 'people', prepare: selectStudents },
  { name: 'person-student', path: buildPersonPath('elif@example.edu') },
  {
    name: 'person-assign',
    path: buildPersonPath('elif@example.edu'),
    prepare: ({ page, text }) => press(page, text.people.assign.change),
  },
  { name: 'person-consultant', path: buildPersonPath('ayse@example.edu') },
  {
    name: 'person-transfer',
    path: buildPersonPath('ayse@example.edu'),
    prepare: ({ page, text }) => press(page, text.people.transfer.action),
  },
  {
    name: 'person-deactivate',
    path: buildPersonPath('ayse@example.edu'),
    prepare: ({ page, text }) => press(page, text.people.deactivate.action),
  },
  {
    name: 'person-withdraw',
    path: buildPersonPath('elif@example.edu'),
    prepare: ({ page, text }) => press(page, text.people.withdraw.action),
  },
  { name: 'person-edit', path: buildPersonPath('elif@example.edu', '/edit') },
  { name: 'person-new-staff', path: 'people/new-staff' },
  { name: 'person-new-student', path: 'people/enrol' },
  { name: 'roster', path: 'people/import' },
  { name: 'roster-preview', path: 'people/import', prepare: previewRoster },
  { name: 'roster-refused', path: 'people/import', prepare: chooseInvalidRoster },
  { name: 'setup', path: 'setup', hasStates: true },
  {
    name: 'setup-courses',
    path: 'setup',
    prepare: ({ page, text }) =>
      page.getByRole('radio', { name: text.setup.lists.courses.title }).click(),
  },
  { name: 'setup-course-form', path: 'setup/course-form' },
  { name: 'setup-internship-form', path: 'setup/internship-form' },
  { name: 'setup-internship', path: buildInternshipPath() },
  {
    name: 'setup-copy',
    path: buildInternshipPath(),
    prepare: ({ page, text }) => press(page, text.setup.internship.titles.copy),
  },
  {
    name: 'setup-close',
    path: buildInternshipPath(),
    prepare: ({ page, text }) => press(page, text.setup.close.action),
  },
  {
    name: 'setup-enrollment-copy',
    path: buildInternshipPath(),
    prepare: ({ page, text }) => pressFirst(page, text.people.copy.title),
  },
  { name: 'setup-goal-form', path: buildInternshipPath('/goal') },
  {
    name: 'builder',
    path: getBuilderPath,
    prepare: ({ page, text }) => pressFirst(page, `${text.builder.types.choice.name} ·`),
  },
  { name: 'builder-new', path: buildInternshipPath('/form') },
  {
    name: 'builder-field-types',
    path: buildInternshipPath('/form'),
    prepare: ({ page, text }) => press(page, text.builder.addField),
  },
  {
    name: 'builder-rule',
    path: getBuilderPath,
    prepare: ({ page, text }) => press(page, text.builder.rule.add),
  },
  { name: 'audit', path: 'reports/audit', hasStates: true },
  {
    name: 'audit-filter',
    path: 'reports/audit',
    prepare: ({ page, text }) => press(page, text.audit.filter.title),
  },
  { name: 'problem-inbox', path: 'reports/problems', hasStates: true },
  { name: 'problem-detail', path: getProblemPath },
];

export const scenes: Scene[] = [
  ...headScenes.map<Scene>((scene) => ({ ...scene, role: 'head' })),
  { name: 'help', role: 'student', path: 'help', hasStates: true },
  { name: 'help-report', role: 'student', path: 'help/report' },
];
