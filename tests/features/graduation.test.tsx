import { screen } from '@testing-library/react-native';

import { createRequirement, listRequirements } from '@/api/graduation';
import type { GoalProgress, Page } from '@/api/types';
import { expectText, launchAppAs, openTab, press, typeInto } from '@tests/support/app';
import { createDepartment, type Department } from '@tests/support/department';
import { createLinkedRequirement } from '@tests/support/graduation';
import { pickOption } from '@tests/support/formInputs';

let department: Department;

beforeEach(async () => {
  department = await createDepartment();
});

async function openRequirements() {
  await launchAppAs(department.head);
  await openTab('Setup');
  await press('Graduation');
  await expectText('Counted over the whole degree');
}

async function openStarterPack() {
  await launchAppAs(department.head);
  await openTab('Setup');
  await press(/City Hospital/);
  await press(/Midwifery starter pack/);
  await press(/Postnatal visit/, 'checkbox');
}

async function openShortStudent() {
  await launchAppAs(department.head);
  await press(/1 student short of a requirement/);
  await press(/Elif Kaya/);
}

test('the student sees her totals after a restart without a connection', async () => {
  await createLinkedRequirement(department, 40, 25);
  await department.approve(await department.submit());
  const device = await launchAppAs(department.student);
  await expectText('City Hospital · Labour ward');
  screen.unmount();
  device.network.disconnect();

  await launchAppAs(department.student, device);
  await openTab('Goals');
  await press('Graduation', 'radio');
  await expectText('26 / 40');
  await expectText('1 approved · 25 prior credit');
});

test('the student sees unmet requirements before met ones', async () => {
  await createLinkedRequirement(department, 20, 25);
  await createRequirement(department.head.api, { title: 'Postnatal women', target_count: 100 });
  await launchAppAs(department.student);
  await openTab('Goals');
  await press('Graduation', 'radio');
  const titles = await screen.findAllByText(/^(Births conducted|Postnatal women)$/);
  expect(titles.map(({ props }) => props.children)).toEqual([
    'Postnatal women',
    'Births conducted',
  ]);
});

test('the head adds a requirement with an alternative', async () => {
  const assisted = await createRequirement(department.head.api, {
    title: 'Births assisted',
    target_count: 20,
  });
  await openRequirements();
  await press('Add requirement');
  await typeInto('Title', 'Births conducted');
  await typeInto('Count needed', '40');
  await pickOption('Or a lower count, together with', assisted.id);
  await typeInto('Lower count', '40');
  await typeInto('Count of the other', '20');
  await press('Save');
  await expectText('Enter a whole number below the count needed');
  await typeInto('Lower count', '30');
  await press('Save');
  await expectText('Target 40 · Or 30, with 20 of “Births assisted”');
});

test('a department without requirements can take those of the starter pack', async () => {
  await openRequirements();
  await press('Use the midwifery requirements');
  await expectText('Antenatal examinations');
  expect(await listRequirements(department.head.api)).toHaveLength(12);
});

test('the head adds a starter form with an adjusted target', async () => {
  await openStarterPack();
  await typeInto('Postnatal women', '35');
  await press('Add 1 form');
  await expectText('Target 35');
  const { items } = await department.student.api.get<Page<GoalProgress>>('/goals');
  expect(items.map(({ title }) => title)).toEqual(['Births', 'At-risk women', 'Postnatal women']);
});

test('Select all selects every starter form', async () => {
  await openStarterPack();
  await press('Select all');
  await expectText('Add 7 forms');
});

test('a starter target out of range is named and blocks the addition', async () => {
  await openStarterPack();
  await typeInto('Postnatal women', '501');
  await expectText('Postnatal women: Enter a whole number from 1 to 500.');
  expect(screen.getByRole('button', { name: 'Add 1 form' })).toBeDisabled();
});

test('the head records prior credit for a student who is short', async () => {
  const requirement = await createLinkedRequirement(department, 40);
  await openShortStudent();
  await press('Add credit');
  await pickOption('Requirement', requirement.id);
  await typeInto('Count', '47');
  await typeInto('Source', 'Paper logbook');
  await press('Save');
  await expectText('47 / 40');
});

test('the head deletes prior credit after a confirmation', async () => {
  await createLinkedRequirement(department, 40, 25);
  await openShortStudent();
  await press('Delete Births conducted +25');
  await press('Delete');
  await expectText('0 / 40');
});
