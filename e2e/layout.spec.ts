import type { Locator, Route } from '@playwright/test';

import { expectText, press } from './support/actions';
import { expect, test } from './support/fixtures';

const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };

async function getEdges(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { top: y, bottom: y + height, right: x + width };
}

test('a snackbar lies between the header and the footer', async ({ department, openApp }) => {
  await department.submit();
  await department.submit();
  const page = await openApp(department.consultant);
  await page.route('**/reviews/batch', (route) => route.abort());
  await press(page, /Elif Kaya/);
  await press(page, 'Approve and next');
  await expectText(page, 'Details');
  const snackbar = await getEdges(page.getByRole('alert').filter({ hasNotText: 'Details' }));
  const back = await getEdges(page.getByRole('button', { name: 'Back' }));
  const reject = await getEdges(page.getByRole('button', { name: 'Reject' }));
  expect(snackbar.top).toBeGreaterThan(back.bottom);
  expect(snackbar.bottom).toBeLessThan(reject.top);
});

test('a snackbar lies above the tabs', async ({ department, openApp }) => {
  await department.submit();
  const page = await openApp(department.consultant);
  await press(page, /Elif Kaya/);
  await press(page, 'Approve');
  const snackbar = await getEdges(page.getByRole('status').filter({ hasText: 'Form approved' }));
  expect(snackbar.bottom).toBeLessThan((await getEdges(page.getByRole('tablist'))).top);
});

test('an error that arrives while a sheet is open shows above it', async ({
  department,
  openApp,
}) => {
  await department.submit();
  await department.submit();
  const page = await openApp(department.consultant);
  const heldRoute = new Promise<Route>((resolve) => void page.route('**/reviews/batch', resolve));
  await press(page, /Elif Kaya/);
  await press(page, 'Approve and next');
  await press(page, 'Reject');
  await (await heldRoute).abort();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test("the queue's chips have the whole width of a small phone", async ({ department, openApp }) => {
  await department.submit();
  const page = await openApp(department.consultant);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  const chipBar = page.getByRole('radio', { name: 'All (1)' }).locator('../..');
  await expect.poll(async () => (await getEdges(chipBar)).right).toBe(SMALL_PHONE_VIEWPORT.width);
});

test('a screen opened by its URL highlights its tab', async ({ department, openApp }) => {
  const path = `students/${department.student.profile.id}`;
  const page = await openApp(department.consultant, { path, isWide: true });
  await expect(page.getByRole('tab', { selected: true })).toContainText('Students');
});

test('Back from a screen opened by its URL leads to its tab', async ({ department, openApp }) => {
  const path = `students/${department.student.profile.id}`;
  const page = await openApp(department.consultant, { path });
  await press(page, 'Back');
  await expect(page).toHaveURL(/\/app\/students$/);
});

test('nothing moves in a browser that prefers reduced motion', async ({ department, openApp }) => {
  const page = await openApp(department.consultant, { path: 'reports' });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.route('**/*format=csv*', () => undefined);
  await press(page, 'Export CSV');
  await expect(page.getByRole('button', { name: 'Export CSV', disabled: true })).toBeVisible();
  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
});
