import { cpSync, readFileSync, writeFileSync } from 'node:fs';

import { generateServiceWorker } from '../scripts/serviceWorker';
import { expectText, press, startForm, typeInto, waitUntilCached } from './support/actions';
import { expect, test } from './support/fixtures';

import { createDepartment } from '@tests/support/department';
import { getServerUrl, startTestServer } from '@tests/support/testServer';

test('a note survives a reload without a network while its field has focus', async ({
  department,
  openApp,
}) => {
  const page = await openApp(department.student);
  await startForm(page);
  await waitUntilCached(page);
  await page.context().setOffline(true);
  await typeInto(page, 'Note', 'Skin to skin');
  await expectText(page, 'Draft saved on this device');
  await page.reload();
  await expect(page.getByLabel('Note')).toHaveValue('Skin to skin');
});

test('a second tab explains itself, and takes over when the first closes', async ({
  department,
  openApp,
}) => {
  const firstTab = await openApp(department.student);
  await startForm(firstTab);
  await typeInto(firstTab, 'Note', 'Skin to skin');
  await expectText(firstTab, 'Draft saved on this device');
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/app/home');
  await expect(secondTab.getByText('Pinard is open in another tab')).toBeVisible();
  await firstTab.close();
  await press(secondTab, /Birth record/);
  await expect(secondTab.getByLabel('Note')).toHaveValue('Skin to skin');
});

test.describe('with its own copy of the export', () => {
  const getDirectory = () => test.info().outputPath('web');

  test.use({
    department: async ({}, use) => {
      cpSync('dist/web', getDirectory(), { recursive: true });
      const sharedServerUrl = getServerUrl();
      const server = await startTestServer('--empty', '--web-directory', getDirectory());
      process.env.PINARD_TEST_SERVER_URL = server.url;
      await use(await createDepartment());
      process.env.PINARD_TEST_SERVER_URL = sharedServerUrl;
      await server.stop();
    },
  });

  test('a new release is picked up without losing a draft', async ({ department, openApp }) => {
    const page = await openApp(department.student);
    await startForm(page);
    await waitUntilCached(page);
    await typeInto(page, 'Note', 'Skin to skin');
    await expectText(page, 'Draft saved on this device');

    const indexPath = `${getDirectory()}/index.html`;
    writeFileSync(indexPath, readFileSync(indexPath, 'utf8').replace('<body', '<body id="next"'));
    await generateServiceWorker(getDirectory());

    await expect(async () => {
      await page.reload();
      await expect(page.locator('body#next')).toBeAttached({ timeout: 3_000 });
    }).toPass();
    await expect(page.getByLabel('Note')).toHaveValue('Skin to skin');
  });
});
