import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { applyPreset } from '@/api/graduation';
import type { Enrollment, Internship, Page as ItemPage, Template } from '@/api/types';
import {
  createEmptyDepartment,
  createInternship,
  enrolStudent,
  getDate,
  type Account,
} from '@tests/support/department';

import { expectText, getScreen, openTab, press, startForm, typeInto } from './support/actions';
import { expect, test } from './support/fixtures';
import { addStudent, createFirstInternship } from './support/setup';

const PRINT_PDF_TEXT =
  'import sys, pypdf; print(*(page.extract_text() for page in pypdf.PdfReader(sys.argv[1]).pages))';

const BIRTH_ANSWERS = {
  'Your part': 'Conducted',
  Simulation: 'No',
  Presentation: 'Cephalic',
  'I performed an episiotomy': 'Yes',
  'I performed the repair': 'Yes',
  'At risk, and my first record for this woman': 'No',
};

async function fillBirthRecord(page: Page) {
  await startForm(page);
  for (const [label, option] of Object.entries(BIRTH_ANSWERS)) {
    await page
      .getByRole('radiogroup', { name: label })
      .getByRole('radio', { name: option })
      .click();
  }
}

async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await press(page, buttonName);
  return (await download).path();
}

function readPdfText(path: string) {
  const text = execFileSync('server/.venv/bin/python', ['-X', 'utf8', '-c', PRINT_PDF_TEXT, path], {
    stdio: 'pipe',
  });
  return text.toString().replace(/\s+/g, ' ');
}

/** Adds an internship that ended last week, with two approved births. */
async function addFinishedInternship(head: Account, student: Account, courseId: string) {
  const { id: internship_id, code } = await head.api.post<Internship>('/internships', {
    course_id: courseId,
    code: 'EBE-301',
    site_name: 'Maternity Hospital',
    unit: 'Birth centre',
    start_date: getDate(-60),
    end_date: getDate(-7),
  });
  await applyPreset(head.api, { internship_id, form_keys: ['birth'] });
  const { email, full_name, student_number } = student.profile;
  await head.api.post('/enrol', {
    rows: [{ email, full_name, student_number, internship_code: code }],
  });
  const enrollments = await head.api.get<ItemPage<Enrollment>>('/enrollments', { internship_id });
  const templates = await head.api.get<ItemPage<Template>>('/templates', { internship_id });
  for (const id of [randomUUID(), randomUUID()]) {
    await student.api.put(`/submissions/${id}`, {
      enrollment_id: enrollments.items[0]?.id,
      template_id: templates.items[0]?.id,
      template_version: 1,
      revision: 1,
      started_on: getDate(-8),
      values: {
        ...{ date: getDate(-8), part: 'conducted', presentation: 'cephalic' },
        ...{ simulated: false, episiotomy: false, repair: false, at_risk: false },
      },
    });
    await head.api.post(`/submissions/${id}/review`, { decision: 'approve', revision: 1 });
  }
}

test('an empty department reaches a submitted starter birth record', async ({ openApp }) => {
  const head = await openApp(await createEmptyDepartment());
  await createFirstInternship(head);
  await press(head, /Midwifery starter pack/);
  await head.getByRole('checkbox', { name: /Birth record/ }).click();
  await typeInto(head, 'Births conducted', '15');
  await press(head, 'Add 1 form');
  await expectText(head, 'Target 15');

  const student = await openApp(await addStudent(head));
  await fillBirthRecord(student);
  await expectText(student, 'Counts toward Births conducted · Episiotomy and repair');
  await press(student, 'Submit');
  await openTab(student, 'Goals');
  await expect(getScreen(student).getByText('0% · 1 pending')).toHaveCount(2);
});

test('two internships and prior credit meet a requirement, and every total agrees', async ({
  openApp,
}) => {
  const headAccount = await createEmptyDepartment();
  const { course, internship } = await createInternship(headAccount);
  await applyPreset(headAccount.api, { internship_id: internship.id, form_keys: ['birth'] });
  const studentAccount = await enrolStudent(headAccount, 'Gülşah Işık');
  await addFinishedInternship(headAccount, studentAccount, course.id);

  const student = await openApp(studentAccount);
  await fillBirthRecord(student);
  await press(student, 'Submit');
  await openTab(student, 'Goals');
  await student.getByRole('radio', { name: 'Graduation' }).click();
  await expectText(student, '2 approved · 1 pending');

  const head = await openApp(headAccount, { isWide: true });
  await press(head, /1 form has no reviewer/);
  await press(head, /^Approve/);
  await expect(head.getByText('Form approved')).toBeVisible();
  await openTab(head, 'Dashboard');
  await press(head, /1 student short of a requirement/);
  await press(head, /Gülşah Işık.*3 \/ 40/);
  await press(head, 'Add credit');
  await head.getByRole('combobox', { name: 'Requirement' }).selectOption('Births conducted');
  await typeInto(head, 'Count', '38');
  await typeInto(head, 'Source', 'Paper logbook');
  await press(head, 'Save');
  await expectText(head, 'Births conducted +38');
  await press(head, 'Back');
  await expectText(head, '41 / 40');

  const csv = readFileSync(await downloadFile(head, 'Export CSV'), 'utf8');
  const [header = [], row = []] = csv.split('\r\n').map((line) => line.split(','));
  expect(row[header.indexOf('Births conducted (40)')]).toBe('41');

  await student.reload();
  await expect(getScreen(student)).toContainText('41 / 403 approved · 38 prior credit');
  await expectText(student, '1 of 11 requirements met');

  const pdfText = readPdfText(await downloadFile(student, 'PDF in English'));
  expect(pdfText).toContain('Gülşah Işık');
  expect(pdfText).toContain('Births conducted 40 3 38 41 Met');
  expect(pdfText.match(/Birth record/g)).toHaveLength(3);
});

test('the graduation view has its own URL', async ({ department, openApp }) => {
  const page = await openApp(department.student, { path: 'goals' });
  const option = page.getByRole('radio', { name: 'Graduation' });
  await option.click();
  await expect(page).toHaveURL(/\/app\/goals\/graduation$/);
  await page.reload();
  await expect(option).toBeChecked();
});

test('labour observations across midnight are entered offline and plotted', async ({
  department,
  openApp,
}) => {
  const preset = { internship_id: department.internship.id, form_keys: ['labour'] };
  await applyPreset(department.head.api, preset);
  const page = await openApp(department.student);
  await startForm(page, 'Labour follow-up');
  await page.getByRole('radio', { name: 'Conducted' }).click();
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await page.context().setOffline(true);
  await press(page, 'Add observation');
  await page.getByLabel('Observed on').fill(getDate(-2));
  await page.getByLabel('Observed at').fill('23:10');
  await typeInto(page, 'Dilatation', '4');
  await press(page, 'Done');
  await press(page, 'Add observation');
  await page.getByLabel('Observed at').fill('01:00');
  await typeInto(page, 'Dilatation', '7');
  await expect(page.getByLabel('Observed on')).toHaveValue(getDate(-1));
  await press(page, 'Submit');
  await expectText(page, '1 form waiting to upload');

  await page.context().setOffline(false);
  await openTab(page, 'Forms');
  await press(page, /Labour follow-up.*Pending/);
  await expect(page.getByRole('img', { name: /Dilatation/ })).toContainText(/23:00.*00:00.*01:00/);
});
