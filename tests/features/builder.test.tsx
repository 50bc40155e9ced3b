import { screen } from '@testing-library/react-native';

import type { Template } from '@/api/types';
import '@tests/support/preloadHeadScreens';
import { expectText, launchAppAs, openTab, press, typeInto } from '@tests/support/app';
import { createDepartment, type Department } from '@tests/support/department';

let department: Department;

beforeEach(async () => {
  department = await createDepartment();
});

async function openBuilder() {
  await launchAppAs(department.head);
  await openTab('Setup');
  await press(/EBE-402/);
  await press(/Birth record/);
}

async function saveVersion() {
  await press('Save as version 2');
  await expectText(/fields · version 2/);
  return department.head.api.get<Template>(`/templates/${department.template.id}`);
}

test('a section heading appears above the first field of its section', async () => {
  await openBuilder();
  await press(/^Birth weight/);
  await typeInto('Section heading', 'Newborn');
  expect(await screen.findByRole('heading', { name: 'Newborn' })).toBeOnTheScreen();
});

test('the chosen icon is saved', async () => {
  await openBuilder();
  await press('Pulse', 'radio');
  expect((await saveVersion()).icon).toBe('pulse');
});

test('a second goal is added from the builder, which keeps its edits', async () => {
  await openBuilder();
  await typeInto('Form title', 'Birth');
  await press(/Add a goal/);
  await typeInto('Goal title', 'Episiotomies');
  await typeInto('Target', '5');
  await press('Save');
  expect((await saveVersion()).title).toBe('Birth');
});

test('renaming an option keeps its stored string', async () => {
  await openBuilder();
  await press(/^Your part/);
  await typeInto('Option 2', 'Conducted myself');
  expect((await saveVersion()).fields[1]).toMatchObject({
    key: 'part',
    options: ['Assisted', 'Conducted'],
    option_labels: { Conducted: 'Conducted myself' },
  });
});

test('a field is added with the chosen type', async () => {
  await openBuilder();
  await press('Add a field');
  await press(/^Yes or no/);
  await typeInto('Label', 'Episiotomy');
  expect((await saveVersion()).fields[4]).toMatchObject({ label: 'Episiotomy', type: 'checkbox' });
});

test('a field is moved up', async () => {
  await openBuilder();
  await press('Move Birth weight up');
  const { fields } = await saveVersion();
  expect(fields.map(({ key }) => key)).toEqual(['date', 'weight', 'part', 'note']);
});

test('a field is removed', async () => {
  await openBuilder();
  await press(/^Note/);
  await press('Remove Note');
  await press('Remove');
  await screen.findByRole('button', { name: 'Move Birth weight down', disabled: true });
  const { fields } = await saveVersion();
  expect(fields.map(({ key }) => key)).toEqual(['date', 'part', 'weight']);
});

test('an ambiguous bound blocks Save', async () => {
  await openBuilder();
  await press(/^Birth weight/);
  await typeInto('Highest', '7.000');
  await press('Save as version 2');
  await expectText('Enter a number without a thousands separator.');
});

test('the preview validates as the form of a student does', async () => {
  await openBuilder();
  await press('Preview', 'radio');
  await press('Try these answers');
  await expectText('This needs an answer');
});

test('a rule change shows how the counts move before it is saved', async () => {
  await department.approve(await department.submit({ part: 'Assisted' }));
  await openBuilder();
  await press(/Every approved form/);
  await press('Your part');
  await press('Conducted', 'checkbox');
  await press('Done');
  await press('Save as version 2');
  await expectText(/Approved: 1 → 0/);
  await press('Save and recount');
  await expectText('4 fields · version 2');
});

test('Back asks before it discards edits', async () => {
  await openBuilder();
  await typeInto('Form title', 'Birth');
  await press('Back');
  await expectText('Discard your changes?');
  await press('Cancel');
  expect(screen.getByLabelText('Form title')).toHaveDisplayValue('Birth');
});

test('a version saved elsewhere is replaced only after confirmation', async () => {
  const { head, template } = department;
  await openBuilder();
  await typeInto('Form title', 'Mine');
  const body = {
    internship_id: template.internship_id,
    title: 'Theirs',
    fields: template.fields,
  };
  await head.api.put(`/templates/${template.id}`, body);
  await press('Save as version 2');
  await press('Save as version 3');
  await press('Replace');
  await expectText('4 fields · version 3');
});
