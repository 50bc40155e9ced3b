import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import type { FieldDefinition } from '@/api/types';
import { TextField } from '@/components/ui/TextField';
import { OpenWork } from '@/features/home/components/OpenWork';
import { expectText, launchAppAs, openTab, press, startForm, typeInto } from '@tests/support/app';
import {
  BIRTH_FIELDS,
  createDepartment,
  getDate,
  type Department,
} from '@tests/support/department';
import { pickTime } from '@tests/support/formInputs';
import { buildDraft, TestDevice } from '@tests/support/TestDevice';

jest.mock('@/components/ui/TextField', () => ({
  TextField: jest.fn(jest.requireActual('@/components/ui/TextField').TextField),
}));

jest.mock('@/features/home/components/OpenWork', () => ({
  OpenWork: jest.fn(jest.requireActual('@/features/home/components/OpenWork').OpenWork),
}));

const MODE_FIELD: FieldDefinition = {
  key: 'mode',
  label: 'Mode',
  type: 'choice',
  options: ['Spontan', 'Vakum', 'Forseps', 'Sezaryen'],
};

async function openEditor(fields?: FieldDefinition[]) {
  const department = await createDepartment(fields);
  const device = await launchAppAs(department.student);
  await startForm();
  return { department, device };
}

async function submitAndRead(department: Department) {
  await press('Submit');
  await waitFor(async () => expect(await department.listSubmissions()).toHaveLength(1));
  return department.getSubmission((await department.listSubmissions())[0]!.id);
}

async function closeIosWheel() {
  if (Platform.OS === 'ios') await press('Done');
}

test('three taps on Submit make one submission', async () => {
  const { department } = await openEditor();
  await typeInto('Birth weight', '3250');
  const button = screen.getByRole('button', { name: 'Submit' });
  [1, 2, 3].forEach(() => fireEvent.press(button));
  await screen.findByRole('button', { name: 'Pending: 1' });
  expect(await department.listSubmissions()).toMatchObject([{ revision: 1 }]);
});

test('a note is in the database file within a second of typing', async () => {
  const { department, device } = await openEditor();
  await typeInto('Note', 'Skin to skin');
  await act(async () => device.clock.advance(999));
  const restartedDevice = await TestDevice.create(device.sqlite.exportFile());
  screen.unmount();
  await launchAppAs(department.student, restartedDevice);
  await press(/Birth record/);
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Skin to skin');
});

test('an autosave does not render the screen below the editor', async () => {
  const { device } = await openEditor();
  await typeInto('Note', 'Skin to skin');
  jest.mocked(OpenWork).mockClear();
  await act(async () => device.clock.advance(999));
  await expectText('Draft saved on this device');
  expect(OpenWork).not.toHaveBeenCalled();
});

test('a valid Submit renders no field', async () => {
  await openEditor();
  await typeInto('Birth weight', '3250');
  jest.mocked(TextField).mockClear();
  await press('Submit');
  await expectText('Form saved for upload');
  expect(TextField).not.toHaveBeenCalled();
});

test('an error disappears when its answer is corrected', async () => {
  await openEditor();
  await press('Submit');
  await expectText('This needs an answer');
  await typeInto('Birth weight', '3250');
  await waitFor(() => expect(screen.queryByText('This needs an answer')).toBeNull());
});

test('leaving the editor saves the draft at once', async () => {
  await openEditor();
  await typeInto('Note', 'Skin to skin');
  await press('Back');
  await expectText('Draft · 2 of 4 answered');
});

test('an untouched form leaves no draft', async () => {
  const { department, device } = await openEditor();
  await press('Back');
  expect((await device.openLogbook(department.student)).countUnsent().formCount).toBe(0);
});

test('a draft is deleted after confirmation', async () => {
  await openEditor();
  await press('Save draft');
  await press(/Draft · 1 of 4/);
  await press('Delete draft');
  await press('Delete');
  await openTab('Forms');
  await expectText('No forms yet — start your first form');
});

test('a failed write keeps the editor open with its answers', async () => {
  const { device } = await openEditor();
  await typeInto('Birth weight', '3250');
  await device.sqlite.execAsync('PRAGMA query_only = ON');
  await press('Submit');
  await expectText('This device could not save. Free some space, then try again.');
  expect(screen.getByLabelText('Birth weight')).toHaveDisplayValue('3250');
});

test('a thousands separator in a weight is an error, not 3.25', async () => {
  await openEditor();
  await typeInto('Birth weight', '3.250');
  await press('Submit');
  await expectText('Enter a whole number, without a point or comma');
});

test('0 and No are answers, and an empty optional number stays empty', async () => {
  const { department } = await openEditor([
    { key: 'apgar', label: 'Apgar', type: 'number', required: true },
    { key: 'episiotomy', label: 'Episiotomy', type: 'checkbox', required: true },
    { key: 'length', label: 'Length', type: 'number' },
  ]);
  await typeInto('Apgar', '0');
  await press('No', 'radio');
  expect((await submitAndRead(department)).values).toEqual({ apgar: 0, episiotomy: false });
  await openTab('Forms');
  await press(/Birth record/);
  await expectText('No');
  expect(screen.getByText('0')).toBeOnTheScreen();
});

test('the first option of an untouched picker is stored', async () => {
  const { department } = await openEditor([MODE_FIELD]);
  if (Platform.OS === 'ios') await press('Mode');
  const [picker] = screen.UNSAFE_getAllByProps({ prompt: 'Mode' });
  expect(picker?.props.selectedValue).toBe('');
  fireEvent(picker!, 'valueChange', 'Spontan');
  await closeIosWheel();
  expect((await submitAndRead(department)).values).toEqual({ mode: 'Spontan' });
});

test('a date picked at 00:20 is stored as that calendar date', async () => {
  const { department } = await openEditor([{ key: 'date', label: 'Date', type: 'date' }]);
  await press('Date');
  fireEvent(
    screen.getByTestId('date-time-picker'),
    'valueChange',
    {},
    new Date(2026, 2, 15, 0, 20),
  );
  await closeIosWheel();
  await expectText('15 Mar 2026');
  expect((await submitAndRead(department)).values).toEqual({ date: '2026-03-15' });
});

test('multiple choices are stored in the order of the options', async () => {
  const { department } = await openEditor([{ ...MODE_FIELD, type: 'multi_choice' }]);
  await press('Forseps', 'checkbox');
  await press('Spontan', 'checkbox');
  expect((await submitAndRead(department)).values).toEqual({ mode: ['Spontan', 'Forseps'] });
});

test('a draft of version 1 opens and uploads as version 1 after the template changes', async () => {
  const department = await createDepartment([...BIRTH_FIELDS, MODE_FIELD]);
  const device = await TestDevice.create();
  const { logbook } = await device.openLogbook(department.student);
  await logbook.saveDraft(buildDraft(department, { mode: 'Vakum' }));
  await department.head.api.put(`/templates/${department.template.id}`, {
    internship_id: department.internship.id,
    title: 'Birth record',
    fields: [
      { ...MODE_FIELD, option_labels: { Vakum: 'Ventouse' } },
      { key: 'apgar', label: 'Apgar', type: 'number', required: true },
    ],
  });
  await launchAppAs(department.student, device);
  await expectText('City Hospital · Labour ward');
  await press(/Birth record/);
  expect(await submitAndRead(department)).toMatchObject({
    template_version: 1,
    values: { mode: 'Vakum' },
  });
});

test('a draft started under a wrong clock can be corrected and sent', async () => {
  const department = await createDepartment();
  const device = await TestDevice.create();
  const { logbook } = await device.openLogbook(department.student);
  await logbook.queueDraft({ ...buildDraft(department), startedOn: getDate(365) });
  await launchAppAs(department.student, device);
  await press(/Not delivered/);
  await press('Day you started this form');
  const today = new Date(`${getDate()}T12:00`);
  fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, today);
  await closeIosWheel();
  expect(await submitAndRead(department)).toMatchObject({ started_on: getDate() });
});

test("the editor's URL opens a rejected form on a device that has not downloaded it yet", async () => {
  const department = await createDepartment();
  const { id } = await department.reject(await department.submit({ weight: 325 }));
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`pinard://app/forms/${id}/edit`);
  await launchAppAs(department.student);
  expect(await screen.findByLabelText('Birth weight')).toHaveDisplayValue('325');
});

test('a keystroke in a form of 100 fields renders only that field', async () => {
  await openEditor(
    Array.from({ length: 100 }, (_, index) => ({
      key: `field${index}`,
      label: `Field ${index}`,
      type: 'text',
    })),
  );
  jest.mocked(TextField).mockClear();
  await act(() => typeInto('Field 50', 'a'));
  const renderedLabels = jest.mocked(TextField).mock.calls.map(([props]) => props.label);
  expect(new Set(renderedLabels)).toEqual(new Set(['Field 50']));
});

describe("at 00:20 in the department's time zone", () => {
  const WARNING = 'It is not 23:50 yet today';

  async function enterCareTime(time: string) {
    const { department, device } = await openEditor([
      ...BIRTH_FIELDS,
      { key: 'time', label: 'Time', type: 'time' },
    ]);
    await typeInto('Birth weight', '3250');
    device.clock.offsetMs = Date.parse(`${getDate()}T00:20+03:00`) - Date.now();
    await pickTime('Time', time);
    return department;
  }

  test('the warning of a future care time moves the date to yesterday', async () => {
    const department = await enterCareTime('23:50');
    await expectText(WARNING);
    await press('It was yesterday');
    expect(screen.queryByText(WARNING)).toBeNull();
    const { values } = await submitAndRead(department);
    expect(values).toMatchObject({ date: getDate(-1), time: '23:50' });
  });

  test('a future care time does not block Submit', async () => {
    const department = await enterCareTime('23:50');
    await expectText(WARNING);
    const { values } = await submitAndRead(department);
    expect(values).toMatchObject({ date: getDate(), time: '23:50' });
  });

  test('the current minute has no warning', async () => {
    await enterCareTime('00:20');
    await expectText('00:20');
    expect(screen.queryByText('It was yesterday')).toBeNull();
  });
});

test('goal titles that contain commas stay distinct', async () => {
  const { head, student, internship, goal } = await createDepartment();
  const internship_id = internship.id;
  const other = await head.api.post<{ id: string }>('/goals', {
    internship_id,
    title: 'Risk, labour',
    target_count: 5,
  });
  const goal_rules = [{ goal_id: goal.id }, { goal_id: other.id }];
  await head.api.post('/templates', {
    internship_id,
    title: 'Triage',
    fields: BIRTH_FIELDS,
    goal_rules,
  });
  await launchAppAs(student);
  await press('New form');
  await press(/^Births · Risk, labour$/);
  await expectText('Counts toward Births · Risk, labour');
});
