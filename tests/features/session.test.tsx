import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { expectText, launchApp, launchAppAs, press, startForm, typeInto } from '@tests/support/app';
import { createDepartment, readLatestCode, type Department } from '@tests/support/department';
import { buildDraft, TestDevice } from '@tests/support/TestDevice';
import { failWithNetworkError, isUpload, respondWithServerError } from '@tests/support/TestNetwork';

let department: Department;
let device: TestDevice;
let email: string;

beforeEach(async () => {
  department = await createDepartment();
  device = await TestDevice.create();
  email = department.student.profile.email;
});

async function requestCode() {
  await typeInto('E-mail', email);
  await press('Send code');
  await expectText('Check your e-mail');
  return readLatestCode(email);
}

async function queueForms(formCount: number) {
  const { logbook } = await device.openLogbook(department.student);
  for (let index = 0; index < formCount; index++) await logbook.queueDraft(buildDraft(department));
}

function blockUploads() {
  device.network.interceptor = (request, forward) =>
    isUpload(request) ? failWithNetworkError() : forward();
}

test('a code pasted with spaces signs in', async () => {
  launchApp(device);
  const code = await requestCode();
  await typeInto('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await expectText('Hello, Elif');
});

test('the app reopens at code entry', async () => {
  launchApp(device);
  const code = await requestCode();
  screen.unmount();
  launchApp(device);
  await typeInto('6-digit code', code);
  await expectText('Hello, Elif');
});

test('a wrong code shows the remaining attempts', async () => {
  launchApp(device);
  await typeInto('6-digit code', (await requestCode()) === '000000' ? '111111' : '000000');
  await expectText('That code is not right. You have 4 tries left.');
});

test('a wrong code is cleared for the next attempt', async () => {
  launchApp(device);
  await typeInto('6-digit code', (await requestCode()) === '000000' ? '111111' : '000000');
  await waitFor(() => expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(''));
});

test('"Change e-mail" returns to the address as it was typed', async () => {
  launchApp(device);
  await requestCode();
  await press('Change e-mail');
  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(email);
});

test('a malformed address is an error of its field', async () => {
  launchApp(device);
  await typeInto('E-mail', 'elif.example.edu');
  await press('Send code');
  await expectText(/^Enter an e-mail address/);
  expect(screen.getByLabelText('E-mail')).toHaveProp('aria-invalid', true);
});

test('an unreachable mail server asks the user to try again', async () => {
  device.network.interceptor = (request) =>
    respondWithServerError(request, 503, 'mail_unavailable');
  launchApp(device);
  await typeInto('E-mail', email);
  await press('Send code');
  await expectText('We could not send the e-mail. Try again in a few minutes.');
});

test('after a 401, queued forms upload at the next sign-in and the open form is a draft', async () => {
  await queueForms(3);
  blockUploads();
  await launchAppAs(department.student, device);
  await startForm();
  await typeInto('Note', 'Still open');
  await department.student.api.post('/auth/sign-out');
  act(() => device.network.disconnect());
  act(() => device.network.reconnect());
  await expectText(/^Not sent yet: 4 forms\./);
  await typeInto('6-digit code', await requestCode());
  await screen.findByRole('button', { name: 'Pending: 3' });
  await press(/Draft · 2 of 4/);
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Still open');
});

test('a deactivated student is told how many forms were not delivered', async () => {
  await queueForms(4);
  await department.head.api.patch(`/users/${department.student.profile.id}`, { active: false });
  await launchAppAs(department.student, device);
  await expectText(/^Not sent yet: 4 forms\./);
  expect((await device.openLogbook(department.student)).countUnsent().formCount).toBe(4);
});

test('the signed-out notice counts unsent problem reports', async () => {
  await queueForms(1);
  const { problemReports } = await device.openLogbook(department.student);
  await problemReports.enqueue({
    id: randomUUID(),
    category: 'other',
    text: 'The form froze.',
    screenshotBase64: null,
    createdAt: new Date().toISOString(),
  });
  await department.student.api.post('/auth/sign-out');
  await launchAppAs(department.student, device);
  await expectText(/^Not sent yet: 1 form, 1 problem report\./);
});

test('sign-out warns about unsent work, keeps it, and clears the cache', async () => {
  await department.submit();
  await queueForms(2);
  blockUploads();
  await launchAppAs(department.student, device);
  await expectText('City Hospital · Labour ward');
  await press('Profile');
  await press('Sign out');
  await expectText(/^Not sent yet: 2 forms\./);
  await press('Sign out');
  await screen.findByRole('button', { name: 'Send code' });
  const state = (await device.openLogbook(department.student)).logbook.state.getState();
  expect([state.catalog, state.serverCopies.size, state.localCopies.size]).toEqual([null, 0, 2]);
});

test('an upload goes ahead while the system reports no connection', async () => {
  await queueForms(1);
  device.network.reportConnected(false);
  await launchAppAs(department.student, device);
  await waitFor(async () => expect(await department.listSubmissions()).toHaveLength(1));
});

test('a device clock that is a year out gets a warning', async () => {
  device.clock.offsetMs = 365 * 86_400_000;
  await launchAppAs(department.student, device);
  await expectText('This device has the wrong date or time');
});

test('a failed first download offers a retry', async () => {
  device.network.interceptor = failWithNetworkError;
  await launchAppAs(department.student, device);
  await expectText('This could not be loaded');
  device.network.interceptor = null;
  await press('Retry');
  await expectText('City Hospital · Labour ward');
});

test('the chosen language changes the screens and the language of mail', async () => {
  await launchAppAs(department.student, device);
  await press('Profile');
  await press('Türkçe', 'radio');
  await expectText('Çıkış yap');
  await waitFor(async () =>
    expect(await department.student.api.get('/me')).toMatchObject({ language: 'tr' }),
  );
});
