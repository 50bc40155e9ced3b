import { Picker } from '@react-native-picker/picker';
import { screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { Enrollment, Page } from '@/api/types';
import '@tests/support/preloadHeadScreens';
import { expectText, launchAppAs, openTab, press, typeInto } from '@tests/support/app';
import {
  buildEmail,
  createConsultant,
  createDepartment,
  enrolStudent,
  signIn,
  type Department,
} from '@tests/support/department';
import { pickOption } from '@tests/support/formInputs';
import { failWithNetworkError } from '@tests/support/TestNetwork';

let department: Department;

beforeEach(async () => {
  department = await createDepartment();
});

async function openPeople() {
  await launchAppAs(department.head);
  await openTab('People');
}

async function openPerson(name: RegExp) {
  await press(name);
  await screen.findByRole('button', { name: 'Deactivate' });
}

async function listEnrollments() {
  return (await department.head.api.get<Page<Enrollment>>('/enrollments')).items;
}

test.each([
  ['ipek', 'İpek Yalçın'],
  ['isik', 'Şule Işık'],
])('a search for %s finds %s', async (search, name) => {
  await enrolStudent(department.head, name);
  await openPeople();
  await typeInto('Search by name, e-mail or number', search);
  await expectText(name);
  expect(screen.queryByText('Elif Kaya')).toBeNull();
});

test('the list follows the alphabet, not the character codes', async () => {
  await enrolStudent(department.head, 'Zeynep Demir');
  await enrolStudent(department.head, 'Çağla Şahin');
  await openPeople();
  const names = await screen.findAllByText(/^(Zeynep Demir|Çağla Şahin|Elif Kaya)$/);
  expect(names.map(({ props }) => props.children[0])).toEqual(['Ç', 'E', 'Z']);
});

test('the dashboard leads to assigning every student without a consultant', async () => {
  await enrolStudent(department.head, 'Ece Tan');
  await enrolStudent(department.head, 'Selin Öz');
  await launchAppAs(department.head);
  await press(/2 students have no consultant/);
  await press('Assign a consultant');
  await press('Assign (2)');
  await pickOption('Consultant', department.consultant.profile.id);
  await press('Assign');
  await expectText('No consultant (0)');
  await expectText('Every student has a consultant');
  const names = (await listEnrollments()).map((enrollment) => enrollment.consultant_name);
  expect(names).toEqual(Array(3).fill('Ayşe Arslan'));
});

test('Select all selects only the students who match the search', async () => {
  await enrolStudent(department.head, 'Ece Tan');
  await openPeople();
  await typeInto('Search by name, e-mail or number', 'Ece Tan');
  await press('Select students');
  await press('Select all');
  expect(await screen.findByRole('button', { name: 'Assign (1)' })).toBeEnabled();
});

test('the student of a deactivated consultant is listed as having none', async () => {
  const { head, consultant } = department;
  await head.api.patch(`/users/${consultant.profile.id}`, { active: false });
  await launchAppAs(head);
  await press(/1 student has no consultant/);
  await expectText('EBE-402 · Ayşe Arslan (deactivated)');
});

test('a student without a running internship is listed with her latest one', async () => {
  await department.head.api.post(`/internships/${department.internship.id}/close`, {});
  await openPeople();
  await expectText('EBE-402 · Completed');
});

test('a new consultant is listed when her form closes', async () => {
  await openPeople();
  await press('Add people');
  await press(/^Add a member of staff/);
  await typeInto('Full name', 'Meryem Çelik');
  await typeInto('E-mail', buildEmail('meryem'));
  await press('Save');
  await expectText('Meryem Çelik');
});

test('all students of a consultant move to another', async () => {
  const successor = await createConsultant(department.head, 'Meryem Çelik');
  await openPeople();
  await press(/^Staff/, 'radio');
  await openPerson(/Ayşe Arslan/);
  await press('Move all students');
  await pickOption('New consultant', successor.profile.id);
  await press('Move');
  await expectText('No students assigned');
  expect(await listEnrollments()).toMatchObject([{ consultant_name: 'Meryem Çelik' }]);
});

describe('deactivating a consultant who has a pending form', () => {
  let successorId: string;

  beforeEach(async () => {
    successorId = (await createConsultant(department.head, 'Meryem Çelik')).profile.id;
    await department.submit();
  });

  async function startDeactivation() {
    await openPeople();
    await press(/^Staff/, 'radio');
    await openPerson(/Ayşe Arslan/);
    await expectText('1 form waiting');
    await press('Deactivate');
  }

  test('moves her students to the chosen consultant', async () => {
    await startDeactivation();
    await pickOption('New consultant', successorId);
    await press('Move and deactivate');
    await expectText('Deactivated. This person cannot sign in.');
    expect(await listEnrollments()).toMatchObject([{ consultant_id: successorId }]);
  });

  test('shows what remains when no consultant is chosen', async () => {
    await startDeactivation();
    await press('Deactivate without moving');
    await expectText('A new consultant is needed');
    await expectText(/^1 student.*1 form waiting$/);
  });

  test('offers the move after her internship is closed', async () => {
    await department.head.api.post(`/internships/${department.internship.id}/close`, {});
    await startDeactivation();
    expect(await screen.findByRole('button', { name: 'Deactivate without moving' })).toBeEnabled();
  });

  test('offers the move when the pending count fails to load', async () => {
    await department.head.api.post(`/internships/${department.internship.id}/close`, {});
    const { network } = await launchAppAs(department.head);
    network.interceptor = (request, forward) =>
      request.url === '/reviews/summary' ? failWithNetworkError() : forward();
    await openTab('People');
    await press(/^Staff/, 'radio');
    await openPerson(/Ayşe Arslan/);
    await press('Deactivate');
    expect(await screen.findByRole('button', { name: 'Deactivate without moving' })).toBeEnabled();
  });
});

test('a head is not offered her own deactivation', async () => {
  await openPeople();
  await press(/^Staff/, 'radio');
  await press(new RegExp(department.head.profile.full_name));
  await expectText('No students assigned');
  expect(screen.queryByRole('button', { name: 'Deactivate' })).toBeNull();
});

test('the page of a student offers her logbook', async () => {
  await openPeople();
  await openPerson(/Elif Kaya/);
  expect(screen.getByRole('button', { name: 'PDF in Turkish' })).toBeEnabled();
});

test('the audit log names the new consultant of a student', async () => {
  const { head, consultant } = department;
  const successor = await createConsultant(head, 'Meryem Çelik');
  await head.api.post('/enrollments/transfer', {
    from_consultant_id: consultant.profile.id,
    to_consultant_id: successor.profile.id,
  });
  await openPeople();
  await press(/^Staff/, 'radio');
  await press(new RegExp(head.profile.full_name));
  await press(/Audit log/);
  await expectText(/Elif Kaya.*EBE-402.*new consultant: Meryem Çelik/);
});

test('a withdrawal is confirmed, and appears in the audit log', async () => {
  await openPeople();
  await openPerson(/Elif Kaya/);
  await press('Withdraw');
  await expectText('Withdraw from EBE-402?');
  await press('Withdraw');
  await expectText('Withdrawn');
  await press(/Audit log/);
  await press('Clear filters');
  await press('Filter');
  await pickOption('Action', 'withdrawn');
  await press('Done');
  await expectText('Enrolment: withdrawn');
  expect(screen.queryByText('Course: added')).toBeNull();
});

test('a deactivated student can be reactivated', async () => {
  await openPeople();
  await openPerson(/Elif Kaya/);
  await press('Deactivate');
  await expectText('Deactivate Elif Kaya?');
  await press('Deactivate');
  await press('Reactivate');
  await screen.findByRole('button', { name: 'Deactivate' });
  expect((await signIn(department.student.profile.email)).profile.full_name).toBe('Elif Kaya');
});

test('an address in use is an error beside the field, and the other edits stay', async () => {
  await openPeople();
  await openPerson(/Elif Kaya/);
  await press('Edit');
  await typeInto('Full name', 'Elif Kaya Demir');
  await typeInto('E-mail', department.head.profile.email);
  await press('Save');
  await expectText('This e-mail address is already in use.');
  const email = buildEmail('elif');
  await typeInto('E-mail', email);
  await press('Save');
  await expectText(email);
  expect((await signIn(email)).profile.full_name).toBe('Elif Kaya Demir');
});

test('a new head can sign in', async () => {
  const email = buildEmail('sema');
  await openPeople();
  await press('Add people');
  await press(/Add a member of staff/);
  await typeInto('Full name', 'Sema Koç');
  await typeInto('E-mail', email);
  await press('Head of department', 'radio');
  await press('Save');
  await expectText('Staff (3)');
  expect((await signIn(email)).profile.role).toBe('head');
});

test('a new student is listed with her internship', async () => {
  await openPeople();
  await press('Add people');
  await press(/Add a student/);
  await typeInto('Full name', 'Ece Tan');
  await typeInto('E-mail', buildEmail('ece'));
  await typeInto('Student number', '00417');
  await press('Enrol');
  await expectText('EBE-402 · No consultant');
});

test('the native picker has the label of its field', async () => {
  await openPeople();
  await openPerson(/Elif Kaya/);
  await press('Change consultant');
  if (Platform.OS === 'ios') await press('Consultant');
  expect(within(screen.UNSAFE_getByType(Picker)).getByLabelText('Consultant')).toBeOnTheScreen();
});
