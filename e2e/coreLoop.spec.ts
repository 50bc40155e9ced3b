import { buildEmail, createConsultant, readLatestCode } from '@tests/support/department';

import {
  expectText,
  openTab,
  press,
  startForm,
  typeInto,
  waitUntilCached,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a form filled in offline is rejected, corrected and approved, and moves a goal', async ({
  department,
  openApp,
}) => {
  const student = await openApp(null);
  await typeInto(student, 'E-mail', department.student.profile.email);
  await press(student, 'Send code');
  await expectText(student, 'Check your e-mail');
  await typeInto(student, '6-digit code', await readLatestCode(department.student.profile.email));
  await expectText(student, 'City Hospital · Labour ward');
  await waitUntilCached(student);

  await student.context().setOffline(true);
  await startForm(student);
  await typeInto(student, 'Birth weight', '325');
  await press(student, 'Submit');
  await expectText(student, '1 form waiting to upload');
  await student.reload();
  await openTab(student, 'Forms');
  await expectText(student, 'Queued');
  await student.context().setOffline(false);
  await expectText(student, 'Pending');

  const consultant = await openApp(department.consultant);
  await press(consultant, /Elif Kaya/);
  await press(consultant, 'Reject');
  await typeInto(consultant, 'Reason', 'Please check the birth weight.');
  await press(consultant, 'Reject form');
  await expectText(consultant, 'Nothing to review');

  await student.reload();
  await press(student, /Birth record.*Rejected/);
  await expectText(student, 'Please check the birth weight.');
  await press(student, 'Edit and resubmit');
  await typeInto(student, 'Birth weight', '3250');
  await press(student, 'Resubmit');
  await expectText(student, 'Resubmitted');

  await consultant.reload();
  await press(consultant, /Elif Kaya/);
  await expectText(consultant, '3,250 g');
  await press(consultant, /^Approve/);
  await expectText(consultant, 'Nothing to review');

  await student.goto('/app/goals');
  await expectText(student, '1 / 20');
});

test('an address that is not enrolled sees the message and no data', async ({ openApp }) => {
  const email = buildEmail('stranger');
  const page = await openApp(null);
  await typeInto(page, 'E-mail', email);
  await press(page, 'Send code');
  await expectText(page, 'Check your e-mail');
  await typeInto(page, '6-digit code', await readLatestCode(email));
  await expectText(page, 'Your account is not enrolled; contact your department.');
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('the next user of a browser starts at her first tab', async ({ department, openApp }) => {
  const { email } = department.consultant.profile;
  const page = await openApp(department.student);
  await press(page, 'Profile');
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await typeInto(page, 'E-mail', email);
  await press(page, 'Send code');
  await expectText(page, 'Check your e-mail');
  await typeInto(page, '6-digit code', await readLatestCode(email));
  await expectText(page, 'Nothing to review');
});

test('an empty required field blocks Submit and is highlighted', async ({
  department,
  openApp,
}) => {
  const page = await openApp(department.student);
  await startForm(page);
  await press(page, 'Submit');
  await expectText(page, 'This needs an answer');
  await expect(page.getByLabel('Birth weight')).toHaveAttribute('aria-invalid', 'true');
  expect(await department.listSubmissions()).toEqual([]);
});

test('a count on Home opens Forms with its filter in view', async ({ department, openApp }) => {
  await department.reject(await department.submit());
  await department.submit();
  const page = await openApp(department.student, { path: 'forms' });
  await page.setViewportSize({ width: 320, height: 780 });
  await startForm(page);
  await press(page, 'Save draft');
  await expectText(page, 'Drafts (1)');
  await openTab(page, 'Home');
  await press(page, /Rejected/);
  await expect(page.getByRole('radio', { name: 'Rejected (1)' })).toBeInViewport({ ratio: 1 });
});

test('a rejection without a reason is blocked', async ({ department, openApp }) => {
  const { id } = await department.submit();
  const page = await openApp(department.consultant, { path: `submissions/${id}` });
  await press(page, 'Reject');
  await press(page, 'Reject form');
  await expect(page.getByText('Write a reason of at least 5 characters')).toBeVisible();
  expect(await department.listSubmissions()).toMatchObject([{ status: 'pending' }]);
});

test('five approved forms of a goal of 20 show 25%', async ({ department, openApp }) => {
  for (let index = 0; index < 5; index++) await department.approve(await department.submit());
  const page = await openApp(department.student, { path: 'goals' });
  await expectText(page, '5 / 20');
  await expectText(page, '25%');
});

test("a consultant cannot open another consultant's form by its id", async ({
  department,
  openApp,
}) => {
  const { id } = await department.submit();
  const otherConsultant = await createConsultant(department.head, 'Berna Ak');
  const page = await openApp(otherConsultant, { path: `submissions/${id}` });
  await expectText(page, 'Access denied');
  await expect(page.getByText('Elif Kaya')).toHaveCount(0);
});
