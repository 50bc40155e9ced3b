import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SCENES } from './scenes';
import { expectText } from './support/actions';
import { expect, test } from './support/fixtures';
import { createScenePage, getDemoAccounts, loadScene } from './support/sceneLoading';

const APPEARANCES = [
  { width: 360, language: 'tr', colorScheme: 'dark' },
  { width: 1360, language: 'en', colorScheme: 'light' },
] as const;

// A UUID, an ISO date, an unresolved placeholder, a translation key, or a JavaScript value.
const RAW_TEXT_PATTERN =
  /[\da-f]{8}-[\da-f]{4}-|\d{4}-\d{2}-\d{2}|\{\{|\b[a-z]+\.[a-z]+[A-Z]\w+|\b(undefined|null|NaN)\b/;

for (const scene of SCENES) {
  for (const appearance of APPEARANCES) {
    test(`${scene.name} at ${appearance.width} px is accessible and clean`, async ({ browser }) => {
      const account = getDemoAccounts()[scene.role ?? 'student'];
      const page = await createScenePage(browser, scene.role && account, appearance);
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => {
        const isFailedRequest = message.text().startsWith('Failed to load resource');
        if (message.type() === 'error' && !isFailedRequest) errors.push(message.text());
      });
      await loadScene(page, scene, account, appearance.language);

      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`);
      expect([...seriousViolations, ...errors]).toEqual([]);
      expect(await page.locator('body').innerText()).not.toMatch(RAW_TEXT_PATTERN);
      await page.close();
    });
  }
}

async function pressTabUntil(page: Page, role: 'button' | 'radio' | 'textbox', name: RegExp) {
  const target = page.getByRole(role, { name }).last();
  await target.waitFor();
  for (let pressCount = 0; pressCount < 40; pressCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`role=${role} name=${name} is not reachable with Tab`);
}

test('a form can be filled in and submitted by keyboard alone', async ({ department, openApp }) => {
  const page = await openApp(department.student, { isWide: true });
  await pressTabUntil(page, 'button', /New form/);
  await page.keyboard.press('Enter');
  await pressTabUntil(page, 'button', /^Birth record/);
  await page.keyboard.press('Enter');
  await pressTabUntil(page, 'radio', /Conducted/);
  await page.keyboard.press('Space');
  await pressTabUntil(page, 'textbox', /Birth weight/);
  await page.keyboard.type('3250');
  await pressTabUntil(page, 'button', /Submit/);
  await page.keyboard.press('Enter');
  await expectText(page, '0% · 1 pending');
  const [submission] = await department.listSubmissions();
  expect((await department.getSubmission(submission!.id)).values.part).toBe('Conducted');
});
