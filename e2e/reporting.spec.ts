import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { revokeToken } from '@/api/auth';
import { enrolStudent } from '@tests/support/department';

import { expectText, getScreen, press } from './support/actions';
import { expect, test } from './support/fixtures';

async function downloadText(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, buttonName)]);
  return readFile(await download.path(), 'utf8');
}

/** Loads the page again, and waits for the hint that confirms the socket's subscription. */
async function waitUntilSubscribed(page: Page) {
  const hint = new Promise((resolve) =>
    page.on('websocket', (socket) => socket.on('framereceived', resolve)),
  );
  await page.reload();
  await hint;
}

test('the downloaded report has a byte-order mark and one row per student with approved counts', async ({
  department,
  openApp,
}) => {
  await enrolStudent(department.head, 'Gülşah Öztürk', department.consultant);
  for (let index = 0; index < 3; index++) await department.approve(await department.submit());
  await department.submit();
  const page = await openApp(department.consultant, { path: 'reports' });
  const lines = (await downloadText(page, 'Export CSV')).trimEnd().split('\r\n');
  expect(lines.map((line) => line.split(',')).map((cells) => [cells[0], cells.at(-1)])).toEqual([
    ['\uFEFFName', 'Births'],
    ['Elif Kaya', '3'],
    ['Gülşah Öztürk', '0'],
  ]);
});

test('a download in Turkish is separated by semicolons', async ({ department, openApp }) => {
  await department.submit({ note: '=2+3' });
  const page = await openApp(department.consultant, { path: 'reports' });
  await press(page, 'Profile');
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await press(page, 'Geri');
  expect(await downloadText(page, /Tüm formlar ve yanıtları/)).toContain(";3250;'=2+3\r\n");
});

test('a new form and its approval arrive without a reload', async ({ department, openApp }) => {
  const consultant = await openApp(department.consultant);
  const student = await openApp(department.student, { path: 'goals' });
  await Promise.all([consultant, student].map(waitUntilSubscribed));
  await expectText(consultant, 'Nothing to review');
  await expectText(student, '0 / 20');
  await department.submit();
  await press(consultant, /Elif Kaya/);
  await press(consultant, 'Approve');
  await expectText(student, '1 / 20');
});

test('a revoked token signs the open app out', async ({ department, openApp }) => {
  const page = await openApp(department.consultant);
  await waitUntilSubscribed(page);
  await revokeToken(department.consultant.api);
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('the keyboard moves, approves and rejects on a wide screen', async ({
  department,
  openApp,
}) => {
  for (const weight of [501, 502, 503]) await department.submit({ weight });
  const page = await openApp(department.consultant, { isWide: true });
  await expectText(page, '501 g');
  await page.keyboard.press('j');
  await expectText(page, '502 g');
  await page.keyboard.press('a');
  await expectText(page, '503 g');
  await page.keyboard.press('r');
  await page.getByRole('textbox', { name: 'Reason' }).pressSequentially('a jar, a kit');
  await press(page, 'Reject form');
  await expectText(page, '501 g');
  await expect
    .poll(department.listSubmissions)
    .toMatchObject([
      { status: 'rejected', review_comment: 'a jar, a kit' },
      { status: 'approved' },
      { status: 'pending' },
    ]);
});

test('J and K keep the open form in view in a long queue', async ({ department, openApp }) => {
  for (let index = 0; index < 20; index++) await department.submit();
  const lastStudent = await enrolStudent(department.head, 'Şule Işık', department.consultant);
  await department.submit({}, lastStudent);
  const page = await openApp(department.consultant, { isWide: true });
  await expectText(page, '3,250 g');
  await page.keyboard.press('k');
  await expect(page.getByRole('button', { name: /Şule Işık.*Today/ })).toBeInViewport();
  await page.keyboard.press('j');
  await expect(page.getByPlaceholder('Search by student or form')).toBeInViewport();
});

test('a date filter changes the reviews that a head sees', async ({ department, openApp }) => {
  await department.approve(await department.submit());
  const page = await openApp(department.head, { path: 'reports' });
  await expect(getScreen(page).getByRole('img', { name: /Approved: 1/ })).toBeVisible();
  await press(page, 'All terms');
  await page.getByLabel('Reviewed until', { exact: true }).fill('2020-01-31');
  await press(page, 'Apply');
  await expectText(page, 'No forms were reviewed in this period.');
});
