/** The steps of a head in a new department. */
import type { Page } from '@playwright/test';

import { buildEmail, getDate, signIn } from '@tests/support/department';

import { expectText, press, typeInto } from './actions';

export async function fillInternship(page: Page, code: string) {
  await typeInto(page, 'Internship code', code);
  await page.getByLabel('First day', { exact: true }).fill(getDate(-1));
  await page.getByLabel('Last day', { exact: true }).fill(getDate(60));
}

export async function createFirstInternship(page: Page) {
  await press(page, /Add a course and an internship/);
  await typeInto(page, 'Course title', 'Labour and birth');
  await typeInto(page, 'Course code', 'EBE-4');
  await typeInto(page, 'Term', 'Spring');
  await typeInto(page, 'Site', 'City Hospital');
  await typeInto(page, 'Unit', 'Labour ward');
  await fillInternship(page, 'EBE-402');
  await press(page, 'Save');
}

export async function addStudent(page: Page) {
  const email = buildEmail('elif');
  await press(page, 'Add a student');
  await typeInto(page, 'Full name', 'Elif Kaya');
  await typeInto(page, 'E-mail', email);
  await typeInto(page, 'Student number', '00417');
  await press(page, 'Enrol');
  await expectText(page, '1 student enrolled');
  return signIn(email);
}
