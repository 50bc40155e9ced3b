import { expect, type Page } from '@playwright/test';

/** Screens below the current one stay in the page, so text is looked up in the current one. */
export function getScreen(page: Page) {
  return page.getByRole('main');
}

export async function expectText(page: Page, text: string | RegExp) {
  await expect(getScreen(page).getByText(text, { exact: true }).first()).toBeVisible();
}

export function press(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function typeInto(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function startForm(page: Page, title = 'Birth record') {
  await press(page, 'New form');
  await expectText(page, 'What would you like to record?');
  await press(page, new RegExp(`^${title}`));
}

/** Waits until the service worker has cached the app. */
export async function waitUntilCached(page: Page) {
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
}
