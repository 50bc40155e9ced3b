import type { Page as ItemPage, Schemas } from '@/api/types';
import { buildEmail, createEmptyDepartment } from '@tests/support/department';

import { expectText, getScreen, openTab, press, startForm, typeInto } from './support/actions';
import { chooseFile } from './support/files';
import { expect, test } from './support/fixtures';
import { addStudent, createFirstInternship, fillInternship } from './support/setup';

test('a head sets up an empty department, and the student sees the template', async ({
  openApp,
}) => {
  const head = await openApp(await createEmptyDepartment());
  await createFirstInternship(head);
  await press(head, 'Add a goal');
  await typeInto(head, 'Goal title', 'Births');
  await typeInto(head, 'Target', '20');
  await press(head, 'Save');
  await expectText(head, 'Target 20');

  await press(head, 'Add a form');
  await typeInto(head, 'Form title', 'Birth record');
  await press(head, 'Add a field');
  await press(head, /Observed, assisted or conducted/);
  await typeInto(head, 'Label', 'Your part');
  await typeInto(head, 'Option 1', 'Assisted');
  await typeInto(head, 'Option 2', 'Conducted');
  await press(head, 'Link a goal');
  await press(head, 'Your part');
  await head.getByRole('checkbox', { name: 'Conducted' }).click();
  await press(head, 'Done');
  await expectText(head, 'When Your part is Conducted');
  await press(head, 'Save');
  await expectText(head, '1 field · version 1');

  const student = await openApp(await addStudent(head));
  await startForm(student);
  await student.getByRole('radio', { name: 'Conducted' }).click();
  await press(student, 'Submit');
  await openTab(student, 'Goals');
  await expectText(student, '0 / 20');
  await expectText(student, /0% · 1\spending/);
});

test('the starter pack leads from an empty department to a form for the student', async ({
  openApp,
}) => {
  const head = await openApp(await createEmptyDepartment());
  await createFirstInternship(head);
  await press(head, /Midwifery starter pack/);
  await head.getByRole('checkbox', { name: /Birth record/ }).click();
  await press(head, 'Add 1 form');
  await expectText(head, /fields · version 1/);

  const student = await openApp(await addStudent(head));
  await startForm(student);
  await expectText(student, 'Conducted');
});

test('a roster with three valid rows and a bad e-mail creates three users', async ({
  department,
  openApp,
}) => {
  const emails = [buildEmail('sule'), buildEmail('ipek'), buildEmail('ece'), 'selin.example.edu'];
  const lines = emails.map((email, index) => `${email};Ýpek Yalçýn;0041${index};EBE-402`);
  // These Latin-1 characters are the bytes of the Turkish letters in Windows-1254.
  const file = Buffer.from(
    ['email;full_name;student_number;internship_code', ...lines].join('\r\n'),
    'latin1',
  );
  const head = await openApp(department.head, { path: 'people' });
  await press(head, 'Add people');
  await press(head, /Enrol from a file/);
  await chooseFile(head, 'Choose a file', 'year-4.csv', file);
  await expectText(head, 'Row 4');
  await expectText(head, '“selin.example.edu” is not an e-mail address.');
  await press(head, 'Enrol 3 students');
  await expectText(head, '3 students enrolled');

  const { items } = await department.head.api.get<ItemPage<Schemas['UserResponse']>>('/users');
  const created = items.filter(({ full_name }) => full_name === 'İpek Yalçın');
  expect(created.map((user) => user.student_number).sort()).toEqual(['00410', '00411', '00412']);
});

test('an old submission keeps its field after the head edits the template', async ({
  department,
  openApp,
}) => {
  const submission = await department.submit();
  const path = `setup/internships/${department.internship.id}`;
  const head = await openApp(department.head, { path, isWide: true });
  await press(head, /Birth record/);
  await press(head, /^Birth weight/);
  await typeInto(head, 'Label', 'Weight of the baby');
  await expect(head.getByRole('textbox', { name: 'Weight of the baby' })).toBeVisible();
  await press(head, 'Save as version 2');
  await expectText(head, '4 fields · version 2');

  const student = await openApp(department.student, { path: `forms/${submission.id}` });
  await expectText(student, 'Birth weight');
  await expect(student.getByText('Weight of the baby')).toHaveCount(0);
  await press(student, 'Back');
  await startForm(student);
  await expect(student.getByRole('textbox', { name: 'Weight of the baby' })).toBeVisible();
});

test('the sidebar asks before it leaves unsaved edits', async ({ department, openApp }) => {
  const path = `setup/internships/${department.internship.id}/form`;
  const head = await openApp(department.head, { path, isWide: true });
  await typeInto(head, 'Form title', 'Postnatal visit');
  await openTab(head, 'People');
  await press(head, 'Cancel');
  await expect(head.getByLabel('Form title')).toHaveValue('Postnatal visit');
});

test('the Back button of the browser keeps unsaved edits', async ({ department, openApp }) => {
  const head = await openApp(department.head, {
    path: `setup/internships/${department.internship.id}`,
  });
  await press(head, 'Add a form');
  await typeInto(head, 'Form title', 'Postnatal visit');
  await head.goBack();
  await press(head, 'Cancel');
  await expect(head.getByLabel('Form title')).toHaveValue('Postnatal visit');
});

test('a copy of an internship has its form and its goal', async ({ department, openApp }) => {
  const head = await openApp(department.head, {
    path: `setup/internships/${department.internship.id}`,
  });
  await press(head, 'Copy to new dates');
  await fillInternship(head, 'ebe-402');
  await press(head, 'Save');
  await expectText(head, 'Another internship has this code.');
  await typeInto(head, 'Internship code', 'EBE-502');
  await press(head, 'Save');
  await expectText(head, '0 students enrolled');
  await expect(getScreen(head)).toContainText(/EBE-502.*Birth record.*Births/);
});

test('a copy into a term whose course exists creates no second course', async ({
  department,
  openApp,
}) => {
  const { api } = department.head;
  await api.post('/courses', { code: 'EBE-4', title: 'Labour and birth', term: 'Autumn' });
  await api.post(`/internships/${department.internship.id}/close`, {});
  const head = await openApp(department.head, {
    path: `setup/internships/${department.internship.id}`,
  });
  await press(head, 'Copy to new dates');
  await typeInto(head, 'Term', 'autumn');
  await fillInternship(head, 'EBE-502');
  await press(head, 'Save');
  await expectText(head, '0 students enrolled');
  expect((await api.get<{ items: unknown[] }>('/courses')).items).toHaveLength(2);
});

test('a class rolls over to the next term with its consultant', async ({ department, openApp }) => {
  const path = `setup/internships/${department.internship.id}`;
  const head = await openApp(department.head, { path, isWide: true });
  await press(head, 'Close internship');
  await head.getByRole('dialog').getByRole('button', { name: 'Close internship' }).click();
  await expectText(head, 'Ended');
  await press(head, 'Copy to new dates');
  await typeInto(head, 'Term', 'Autumn');
  await fillInternship(head, 'EBE-502');
  await press(head, 'Save');
  await press(head, /Enrol from another internship/);
  await press(head, 'Enrol 1 student');
  await press(head, /1 student enrolled/);
  await expectText(head, 'EBE-502 · Ayşe Arslan');
});
