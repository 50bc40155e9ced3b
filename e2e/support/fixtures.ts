import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { createDepartment, type Account, type Department } from '@tests/support/department';
import { getServerUrl } from '@tests/support/testServer';

import { buildStorageState } from './storageState';

export const WIDE_VIEWPORT = { width: 1360, height: 900 };

interface OpenOptions {
  /** The URL below `/app/`. */
  path?: string;
  isWide?: boolean;
}

interface Fixtures {
  department: Department;
  /** Opens the app on a new device, signed in as `account` unless it is null. */
  openApp: (account: Account | null, options?: OpenOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  department: async ({}, use) => use(await createDepartment()),

  // Every test also fails on an uncaught error, a policy violation or a request to another origin.
  async openApp({ browser }, use) {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];
    await use(async (account, { path = '', isWide } = {}) => {
      const context = await browser.newContext({
        baseURL: getServerUrl(),
        storageState: buildStorageState(account),
        ...(isWide && { viewport: WIDE_VIEWPORT }),
      });
      contexts.push(context);
      const origin = getServerUrl();
      context.on('weberror', (error) => problems.push(String(error.error().stack)));
      context.on('console', (message) => {
        const isFailedRequest = /Failed to load resource|WebSocket/.test(message.text());
        if (message.type() === 'error' && !isFailedRequest) problems.push(message.text());
      });
      context.on('request', (request) => {
        const url = request.url();
        if (url.startsWith('http') && !url.startsWith(origin)) problems.push(url);
      });
      const page = await context.newPage();
      await page.goto(`/app/${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});

export { expect };
