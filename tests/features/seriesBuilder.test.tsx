import { screen } from '@testing-library/react-native';

import type { Template } from '@/api/types';
import { expectText, launchAppAs, openTab, press, typeInto } from '@tests/support/app';
import { createDepartment } from '@tests/support/department';

const COLUMN = { key: 'cm', label: 'Dilatation', type: 'number' } as const;

async function startColumn() {
  const department = await createDepartment([
    { key: 'rows', label: 'Observations', type: 'series', columns: [COLUMN] },
  ]);
  await launchAppAs(department.head);
  await openTab('Setup');
  await press(/City Hospital/);
  await press(/Birth record/);
  await press(/^Observations/);
  await press('Add measurement');
  return department;
}

test('a measurement that is still open is saved with the template', async () => {
  const { head, template } = await startColumn();
  await typeInto('Measurement name', 'Temperature');
  await typeInto('Lowest', '32,5');
  await press('Save as version 2');
  await expectText('1 field · version 2');
  const { fields } = await head.api.get<Template>(`/templates/${template.id}`);
  expect(fields[0]?.columns).toMatchObject([COLUMN, { label: 'Temperature', min: 32.5 }]);
});

test('Cancel drops a new measurement', async () => {
  await startColumn();
  await typeInto('Measurement name', 'Pulse');
  await press('Cancel');
  await screen.findByRole('button', { name: 'Add measurement' });
  expect(screen.queryByText('Pulse')).toBeNull();
});

test('a range in the wrong order is refused', async () => {
  await startColumn();
  await typeInto('Measurement name', 'Pulse');
  await typeInto('Lowest', '230');
  await typeInto('Highest', '25');
  await press('Done');
  await expectText('Must not be below the lowest');
});

test('a measurement name that identifies a patient gets a warning', async () => {
  await startColumn();
  await typeInto('Measurement name', 'T.C. Kimlik No');
  await expectText('This field could identify a patient');
});
