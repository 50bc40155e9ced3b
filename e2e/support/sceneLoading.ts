import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import type { Language, Role } from '@/api/types';
import { en } from '@/locales/en';
import { tr } from '@/locales/tr';
import { createApi, signIn, type Account } from '@tests/support/department';
import { getServerUrl } from '@tests/support/testServer';

import type { Scene } from '../scenes/types';
import { buildStorageState } from './storageState';

export type AccountByRole = Record<Role, Account>;

export interface Appearance {
  width: number;
  language: Language;
  colorScheme: BrowserContextOptions['colorScheme'];
}

export async function signInDemoAccounts(): Promise<AccountByRole> {
  return {
    student: await signIn('elif@example.edu'),
    consultant: await signIn('ayse@example.edu'),
    head: await signIn('nur@example.edu'),
  };
}

/** The accounts that `globalSetup` has signed in. */
export function getDemoAccounts(): AccountByRole {
  const stored: AccountByRole = JSON.parse(String(process.env.PINARD_TEST_ACCOUNTS));
  for (const account of Object.values(stored)) account.api = createApi(account.token);
  return stored;
}

export function createScenePage(browser: Browser, account: Account | null, appearance: Appearance) {
  const { width, language, colorScheme } = appearance;
  return browser.newPage({
    baseURL: getServerUrl(),
    storageState: buildStorageState(account, language),
    viewport: { width, height: width < 1024 ? 780 : 860 },
    colorScheme,
    serviceWorkers: 'block',
  });
}

export async function visitScene(page: Page, scene: Scene, account: Account) {
  await page.goto(
    `/app/${typeof scene.path === 'string' ? scene.path : await scene.path(account)}`,
  );
  await page.getByRole('main').waitFor();
}

async function waitUntilLoaded(page: Page) {
  await page.waitForLoadState('networkidle');
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
}

export async function loadScene(page: Page, scene: Scene, account: Account, language: Language) {
  await visitScene(page, scene, account);
  await waitUntilLoaded(page);
  await scene.prepare?.({ page, account, text: { en, tr }[language] });
  await waitUntilLoaded(page);
}
