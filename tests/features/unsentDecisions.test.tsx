import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import type { Submission } from '@/api/types';
import { expectText, launchAppAs, press, typeInto } from '@tests/support/app';
import { createDepartment, type Account, type Department } from '@tests/support/department';
import { TestDevice } from '@tests/support/TestDevice';
import { failWithNetworkError, type TestNetwork } from '@tests/support/TestNetwork';

const REASON = 'The weight differs from the ward record.';

let department: Department;
let submission: Submission;
let network: TestNetwork;

beforeEach(async () => {
  department = await createDepartment();
  submission = await department.submit({ note: 'Shoulder dystocia' });
  ({ network } = await launchAppAs(department.consultant));
  await press(/Elif Kaya/);
  await press('Reject');
  await typeInto('Reason', REASON);
});

function restartAs(account: Account) {
  screen.unmount();
  return launchAppAs(account);
}

async function rejectWithoutNetwork() {
  network.interceptor = failWithNetworkError;
  await press('Reject form');
  await expectText('Details');
}

async function rejectWithoutResponse() {
  network.interceptor = () => new Promise(() => undefined);
  await press('Reject form');
}

async function readDeviceStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('a reason that was typed but not sent survives a restart', async () => {
  await restartAs(department.consultant);
  await press(/Elif Kaya/);
  await press('Reject');
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue(REASON);
});

test('a typed reason is deleted from the device after a week, whoever signs in', async () => {
  const device = await TestDevice.create();
  device.clock.offsetMs = 8 * 24 * 60 * 60 * 1000;
  screen.unmount();
  await launchAppAs(department.student, device);
  await waitFor(async () => expect(await readDeviceStorage()).not.toContain(REASON));
});

test('signing out warns of a failed decision', async () => {
  await rejectWithoutNetwork();
  await press('Profile');
  await press('Sign out');
  await expectText(/Not sent yet: 1 decision\./);
});

test('a failed rejection is retried with its reason after a restart', async () => {
  await rejectWithoutNetwork();
  await restartAs(department.consultant);
  await press('Details');
  await press('Retry');
  await expectText('Form rejected');
  expect(await department.getSubmission(submission.id)).toMatchObject({ review_comment: REASON });
});

test('a retried decision does not override an approval that the head has withdrawn', async () => {
  await rejectWithoutNetwork();
  await department.approve(submission);
  const reason = 'The ward has no such birth.';
  await department.head.api.post(`/submissions/${submission.id}/revert`, { reason });
  await restartAs(department.consultant);
  await press('Details');
  await press('Retry');
  await press('Details');
  await expectText(/This form has changed/);
  expect(await department.getSubmission(submission.id)).toMatchObject({ status: 'pending' });
});

test('the queue shows the saving state while a decision is in flight', async () => {
  await rejectWithoutResponse();
  await expectText('Saving your decisions…');
  expect(screen.queryByText('Nothing to review')).toBeNull();
});

test('a decision that was in flight when the app closed is reported', async () => {
  await rejectWithoutResponse();
  await restartAs(department.consultant);
  await press('Details');
  await expectText(/Pinard was closed before the server confirmed this/);
});

test("another user of the device does not see a consultant's failed decision", async () => {
  await rejectWithoutNetwork();
  await restartAs(department.head);
  await press('Review queue');
  await expectText('1 waiting');
  expect(screen.queryByText('Details')).toBeNull();
});

test("a head's failed decision is shown on her dashboard", async () => {
  ({ network } = await restartAs(department.head));
  await press('Review queue');
  await press(/Elif Kaya/);
  await press('Reject');
  await typeInto('Reason', REASON);
  await rejectWithoutNetwork();
  await restartAs(department.head);
  await expectText('1 decision was not saved');
});

test('a stored decision holds no answers', async () => {
  await rejectWithoutNetwork();
  const stored = await readDeviceStorage();
  expect(stored).toContain(REASON);
  expect(stored).not.toContain('Shoulder dystocia');
});

test('a confirmed decision leaves nothing on the device', async () => {
  await press('Reject form');
  await expectText('Form rejected');
  expect(await readDeviceStorage()).not.toContain(submission.id);
});

test('a discarded decision leaves nothing on the device', async () => {
  await rejectWithoutNetwork();
  await press('Details');
  await press('Discard');
  await expectText('Discard this decision?');
  await press('Discard');
  expect(await readDeviceStorage()).not.toContain(submission.id);
});
