import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { expectText, launchAppAs, openTab, press } from '@tests/support/app';
import { BIRTH_FIELDS, createDepartment, getDate } from '@tests/support/department';
import { buildDraft, TestDevice } from '@tests/support/TestDevice';

test('the status filter shows only the forms with that status', async () => {
  const department = await createDepartment();
  await department.approve(await department.submit({ weight: 3100 }));
  await department.submit({ weight: 3200 });
  await launchAppAs(department.student);
  await openTab('Forms');
  await press('Approved (1)', 'radio');
  await expectText('3,100 g');
  expect(screen.queryByText('3,200 g')).toBeNull();
});

test('a status that no form has gets no filter', async () => {
  const department = await createDepartment();
  await department.submit();
  await launchAppAs(department.student);
  await openTab('Forms');
  await expectText('Pending (1)');
  expect(screen.queryByText(/^Drafts/)).toBeNull();
});

test('forms of one day are listed by their time, latest first', async () => {
  const department = await createDepartment([
    ...BIRTH_FIELDS,
    { key: 'time', label: 'Time', type: 'time', show_in_list: true },
  ]);
  for (const time of ['09:15', '23:40', '03:10']) await department.submit({ time });
  await launchAppAs(department.student);
  await openTab('Forms');
  const subtitles = await screen.findAllByText(/ · \d\d:\d\d$/);
  const times = subtitles.map(({ props }) => props.children.slice(-5));
  expect(times).toEqual(['23:40', '09:15', '03:10']);
});

test('a no-break space joins a number to its unit, or to its label if it has no unit', async () => {
  const department = await createDepartment([
    ...BIRTH_FIELDS,
    { key: 'apgar', label: 'Apgar', type: 'number', show_in_list: true },
  ]);
  await department.submit({ weight: 3100, apgar: 9 });
  await launchAppAs(department.student);
  await openTab('Forms');
  const subtitle = await screen.findByText(/Apgar/);
  expect(subtitle.props.children).toBe('3,100\u00a0g · Apgar\u00a09');
});

test('no form can be started after the internship has ended', async () => {
  const { head, student, internship } = await createDepartment();
  await head.api.patch(`/internships/${internship.id}`, { end_date: getDate(-1) });
  await launchAppAs(student);
  await expectText(/ended$/);
  expect(screen.queryByRole('button', { name: 'New form' })).toBeNull();
});

test('a conflict draft shows its notice and both versions', async () => {
  const department = await createDepartment();
  const { id } = await department.submit({ weight: 3100 });
  const device = await TestDevice.create();
  const { logbook } = await device.openLogbook(department.student);
  await logbook.queueDraft({ ...buildDraft(department, { weight: 3200 }), id });
  await launchAppAs(department.student, device);
  await press(/Not delivered/);
  for (const text of ['Another version was sent first', '3,100 g', '3,200 g'])
    await expectText(text);
});

test('a form that this device lacks is explained', async () => {
  const { student } = await createDepartment();
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`pinard://app/forms/${randomUUID()}`);
  await launchAppAs(student);
  await expectText('This form is not in your logbook');
});

test('a list of 2,000 forms mounts only the visible rows', async () => {
  const department = await createDepartment();
  const device = await TestDevice.create();
  const { logbook } = await device.openLogbook(department.student);
  for (let index = 0; index < 2000; index++) await logbook.saveDraft(buildDraft(department));
  await launchAppAs(department.student, device);
  await openTab('Forms');
  await expectText('2000 forms in your logbook');
  expect((await screen.findAllByText('3250 g')).length).toBeLessThan(40);
});

test('without a show_in_list field, a row has the first 3 short answers and no free text', async () => {
  const department = await createDepartment([
    { key: 'date', label: 'Date', type: 'date' },
    { key: 'note', label: 'Note', type: 'note' },
    { key: 'room', label: 'Room', type: 'text' },
    { key: 'part', label: 'Your part', type: 'choice', options: ['Assisted'] },
    { key: 'length', label: 'Length', type: 'number' },
    { key: 'weight', label: 'Weight', type: 'number', unit: 'g' },
    { key: 'apgar', label: 'Apgar', type: 'number' },
    { key: 'time', label: 'Time', type: 'time' },
  ]);
  await department.submit({ note: 'Calm', room: 'B', part: 'Assisted', apgar: 9, time: '09:15' });
  await launchAppAs(department.student);
  await openTab('Forms');
  await expectText('Assisted · 3,250 g · Apgar 9');
});

test("a form's detail names the internship's code", async () => {
  const department = await createDepartment();
  await department.submit();
  await launchAppAs(department.student);
  await openTab('Forms');
  await press(/Birth record/);
  await expectText('EBE-402 · City Hospital · Labour ward');
});
