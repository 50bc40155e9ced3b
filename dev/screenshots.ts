/**
 * Captures every scene of `e2e/scenes` from the web export into `screenshots/`.
 *
 * An argument is a regular expression that selects file names, such as `^home.*360-en-light`.
 */
import { chromium, type Browser, type Page } from '@playwright/test';

import {
  createConsultant,
  createEmptyDepartment,
  createInternship,
  enrolStudent,
  type Account,
} from '@tests/support/department';
import { startTestServer } from '@tests/support/testServer';

import { SCENES } from '../e2e/scenes';
import type { Scene } from '../e2e/scenes/types';
import { findChromium } from '../e2e/support/chromium';
import {
  createScenePage,
  loadScene,
  signInDemoAccounts,
  visitScene,
  type AccountByRole,
  type Appearance,
} from '../e2e/support/sceneLoading';

const CONCURRENT_PAGE_COUNT = 3;
const SETTLE_DELAY_MS = 400;
const STATES = ['loaded', 'loading', 'error', 'offline', 'empty'] as const;
const APPEARANCES = [360, 1360].flatMap((width) =>
  (['en', 'tr'] as const).flatMap((language) =>
    (['light', 'dark'] as const).map((colorScheme) => ({ width, language, colorScheme })),
  ),
);

interface Capture {
  fileName: string;
  scene: Scene;
  state: (typeof STATES)[number];
  appearance: Appearance;
}

function listCaptures(): Capture[] {
  return SCENES.flatMap((scene) =>
    STATES.slice(0, scene.hasStates ? undefined : 1).flatMap((state) =>
      APPEARANCES.map((appearance) => {
        const fileName = `${scene.name}.${state}.${Object.values(appearance).join('-')}.png`;
        return { fileName, scene, state, appearance };
      }),
    ),
  );
}

/** The student needs an internship to exist at all, so she gets a department of her own. */
async function createEmptyAccounts(): Promise<AccountByRole> {
  const head = await createEmptyDepartment();
  const otherHead = await createEmptyDepartment();
  await createInternship(otherHead);
  return {
    head,
    consultant: await createConsultant(otherHead, 'Ayşe Arslan'),
    student: await enrolStudent(otherHead, 'Elif Kaya'),
  };
}

async function showState(page: Page, capture: Capture, account: Account): Promise<void> {
  const { scene, state, appearance } = capture;
  const isApiUrl = (url: URL): boolean => !url.pathname.startsWith('/app');
  if (state === 'loading') {
    await page.route(isApiUrl, () => undefined);
    return visitScene(page, scene, account);
  }
  if (state === 'error') {
    const json = { code: 'database_unavailable', message: '', details: {} };
    const headers = { 'X-Server-Time': new Date().toISOString() };
    await page.route(isApiUrl, (route) => route.fulfill({ status: 503, json, headers }));
    return visitScene(page, scene, account);
  }
  await loadScene(page, scene, account, appearance.language);
  if (state === 'offline') await page.context().setOffline(true);
}

async function takeScreenshot(
  browser: Browser,
  capture: Capture,
  accounts: AccountByRole,
): Promise<void> {
  const { fileName, scene, appearance } = capture;
  const account = accounts[scene.role ?? 'student'];
  const page = await createScenePage(browser, scene.role && account, appearance);
  page.on('pageerror', (error) => console.error(`${fileName}: ${error.stack}`));
  await showState(page, capture, account).catch((error: Error) => {
    console.error(`${fileName}: ${error.message}`);
    process.exitCode = 1;
  });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `screenshots/${fileName}` });
  await page.close();
}

async function captureScenes(pattern: RegExp): Promise<void> {
  const server = await startTestServer('--web-directory', 'dist/web');
  process.env.PINARD_TEST_SERVER_URL = server.url;
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const demoAccounts = await signInDemoAccounts();
    const emptyAccounts = await createEmptyAccounts();
    const captures = listCaptures().filter(({ fileName }) => pattern.test(fileName));
    console.log(`Capturing ${captures.length} screenshots`);
    const runWorker = async (): Promise<void> => {
      for (let capture = captures.shift(); capture; capture = captures.shift()) {
        const accounts = capture.state === 'empty' ? emptyAccounts : demoAccounts;
        await takeScreenshot(browser, capture, accounts);
      }
    };
    await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, runWorker));
  } finally {
    await browser.close();
    await server.stop();
  }
}

void captureScenes(new RegExp(process.argv[2] ?? ''));
