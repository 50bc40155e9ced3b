import { act, screen, waitFor } from '@testing-library/react-native';

import type { FieldDefinition } from '@/api/types';
import { VictoryLine } from '@/components/charts/victory';
import { expectText, launchAppAs, press, startForm, typeInto } from '@tests/support/app';
import {
  BIRTH_FIELDS,
  createDepartment,
  getDate,
  type Department,
} from '@tests/support/department';

const SERIES: FieldDefinition = {
  key: 'rows',
  label: 'Observations',
  type: 'series',
  columns: [
    {
      key: 'cm',
      label: 'Dilatation',
      type: 'number',
      min: 0,
      max: 10,
      unit: 'cm',
      is_plotted: true,
    },
  ],
};

let department: Department;

beforeEach(async () => {
  department = await createDepartment([...BIRTH_FIELDS, SERIES]);
});

async function startObservation(dilatation: string) {
  const device = await launchAppAs(department.student);
  await startForm();
  await typeInto('Birth weight', '3250');
  await press('Add observation');
  await typeInto('Dilatation', dilatation);
  return device;
}

test('an observation that is still open when the form is submitted offline is uploaded', async () => {
  const { network } = await startObservation('4,5');
  act(() => network.disconnect());
  await press('Submit');
  await expectText('1 form waiting to upload');
  act(() => network.reconnect());
  await waitFor(async () => expect(await department.listSubmissions()).toHaveLength(1));
  const [summary] = await department.listSubmissions();
  expect((await department.getSubmission(summary!.id)).values.rows).toEqual([
    { date: getDate(), time: expect.stringMatching(/^\d\d:\d\d$/), cm: 4.5 },
  ]);
});

test('an observation out of range shows its error and blocks Submit', async () => {
  await startObservation('14');
  await press('Submit');
  await expectText('Enter 10 cm or less');
  await expectText('Correct the marked observations');
});

test('Done names the invalid measurement', async () => {
  await startObservation('14');
  await press('Done');
  await expectText('Correct above: Dilatation');
});

test('an observation is removed after a confirmation', async () => {
  await startObservation('4');
  await press('Done');
  await press(/Dilatation 4 cm/);
  await press('Remove');
  await expectText('Remove this observation?');
  await press('Remove');
  await screen.findByRole('button', { name: 'Add observation' });
  expect(screen.queryByText(/Dilatation/)).toBeNull();
});

test('the reviewer sees a chart and the rows in time order across midnight', async () => {
  const rows = [
    { date: getDate(), time: '00:20', cm: 6 },
    { date: getDate(-1), time: '23:10', cm: 4 },
  ];
  await department.submit({ rows });
  await launchAppAs(department.consultant);
  await press(/Elif Kaya/);
  expect(await screen.findByLabelText(/^Chart of Dilatation/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(VictoryLine).props.data).toMatchObject([{ y: 4 }, { y: 6 }]),
  );
  const cells = screen.getAllByText(/^\d cm$/);
  expect(cells.map((cell) => cell.props.children)).toEqual(['4 cm', '6 cm']);
});
