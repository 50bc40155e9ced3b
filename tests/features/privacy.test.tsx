import { expectText, launchAppAs, press, startForm, typeInto } from '@tests/support/app';
import { createDepartment, type Department } from '@tests/support/department';
import { pickOption } from '@tests/support/formInputs';

let department: Department;

beforeEach(async () => {
  department = await createDepartment();
});

async function typeNote(note: string) {
  const device = await launchAppAs(department.student);
  await startForm();
  await typeInto('Birth weight', '3250');
  await typeInto('Note', note);
  return device;
}

test('a national id blocks Submit', async () => {
  await typeNote('TC 10000000146');
  await press('Submit');
  await expectText(/^Remove the national ID number/);
  expect(await department.listSubmissions()).toEqual([]);
});

test('a phone number gets a warning, and can be submitted', async () => {
  await typeNote('Ward desk 0212 123 45 67');
  await expectText(/^This looks like a phone number/);
  await press('Submit');
  await expectText('Pending');
});

test('the head removes an answer from a form', async () => {
  const { id } = await department.submit({ note: 'Fatma Yılmaz' });
  await launchAppAs(department.head);
  await press(/Ayşe Arslan: 1 form waiting/);
  await press(/Elif Kaya/);
  await press('Remove patient details');
  await pickOption('Answer', 'note');
  await press('Remove for good');
  await expectText('Removed for privacy');
  expect((await department.getSubmission(id)).values).not.toHaveProperty('note');
});
