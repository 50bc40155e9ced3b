import { act, screen } from '@testing-library/react-native';

import { expectText, launchAppAs, openTab, press, startForm, typeInto } from '@tests/support/app';
import { createDepartment, type Department } from '@tests/support/department';

let department: Department;

beforeEach(async () => {
  department = await createDepartment();
});

test('a form submitted offline is queued, and pending after reconnection', async () => {
  const { network } = await launchAppAs(department.student);
  await startForm();
  act(() => network.disconnect());
  await typeInto('Birth weight', '3250');
  await press('Submit');
  await expectText('1 form waiting to upload');
  await openTab('Forms');
  await expectText('Queued');
  act(() => network.reconnect());
  await expectText('Pending (1)');

  screen.unmount();
  await launchAppAs(department.consultant);
  await expectText('Elif Kaya');
});

test('an empty required field blocks Submit and shows its error', async () => {
  await launchAppAs(department.student);
  await startForm();
  await press('Submit');
  await expectText('This needs an answer');
  expect(screen.getByLabelText('Birth weight')).toHaveProp('aria-invalid', true);
  expect(await department.listSubmissions()).toEqual([]);
});

test('a rejection without a reason is blocked', async () => {
  await department.submit();
  await launchAppAs(department.consultant);
  await press(/Elif Kaya/);
  await press('Reject');
  await press('Reject form');
  await expectText('Write a reason of at least 5 characters');
  expect(await department.listSubmissions()).toMatchObject([{ status: 'pending' }]);
});

test('the student sees the rejected status and the reason', async () => {
  await department.submit();
  await launchAppAs(department.consultant);
  await press(/Elif Kaya/);
  await press('Reject');
  await typeInto('Reason', 'Check the weight.');
  await press('Reject form');
  await expectText('Nothing to review');

  screen.unmount();
  await launchAppAs(department.student);
  await openTab('Forms');
  await press(/Birth record/);
  await expectText('Rejected');
  await expectText('Check the weight.');
});

test('a corrected form is pending again, with its history', async () => {
  const submission = await department.submit({ weight: 325 });
  await department.reject(submission);
  await launchAppAs(department.student);
  await openTab('Forms');
  await press(/Birth record/);
  await press('Edit and resubmit');
  await typeInto('Birth weight', '3250');
  await press('Resubmit');
  await expectText('Resubmitted');
  expect(await department.getSubmission(submission.id)).toMatchObject({
    status: 'pending',
    values: { weight: 3250 },
    history: [{ action: 'submitted' }, { action: 'rejected' }, { action: 'resubmitted' }],
  });
});

test('five approved forms of a goal of 20 show 25%', async () => {
  for (let index = 0; index < 4; index++) await department.approve(await department.submit());
  await department.submit();
  await launchAppAs(department.consultant);
  await press(/Elif Kaya/);
  await press(/^Approve/);
  await expectText('Nothing to review');

  screen.unmount();
  await launchAppAs(department.student);
  await openTab('Goals');
  await expectText('5 / 20');
  await expectText('25%');
});
