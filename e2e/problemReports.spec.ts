import type { Page } from '@playwright/test';

import { expectText, getScreen, press, typeInto, waitUntilCached } from './support/actions';
import { chooseFile } from './support/files';
import { expect, test } from './support/fixtures';

async function describeProblem(page: Page) {
  await press(page, 'Report a problem');
  await page.getByRole('radio', { name: 'App error' }).click();
  await typeInto(page, 'What happened?', 'The form froze.');
}

test('a report without camera access has no image, and the head sees it open', async ({
  department,
  openApp,
}) => {
  const student = await openApp(department.student, { path: 'help' });
  await describeProblem(student);
  // A browser that may not use the camera cancels the capture dialog.
  const opening = student.waitForEvent('filechooser');
  await press(student, 'Camera');
  await (await opening).element().dispatchEvent('cancel');
  await press(student, 'Send');
  await expectText(student, 'Open');

  const head = await openApp(department.head);
  await expectText(head, '1 problem report is unresolved');
  await press(head, 'Problems: 1');
  await press(head, /Elif Kaya.*Open.*The form froze/);
  await head.getByRole('radio', { name: 'Closed' }).click();
  await expect(head.getByAltText('Screenshot')).toHaveCount(0);
  await typeInto(head, 'Reply', 'Fixed today.');
  await press(head, 'Save');
  await expectText(head, 'No open problems');

  await student.reload();
  await expectText(student, 'Fixed today.');
  await expectText(student, 'Closed');
});

test('a screenshot that is queued offline survives a reload and reaches the head', async ({
  department,
  openApp,
}) => {
  const student = await openApp(department.student, { path: 'help' });
  await waitUntilCached(student);
  await student.context().setOffline(true);
  await describeProblem(student);
  await chooseFile(student, 'Gallery', 'screen.png', await student.screenshot(), 'image/png');
  await expectText(student, 'Remove image');
  await press(student, 'Send');
  await expectText(student, '1 problem report waiting to upload');
  await expect(student).toHaveURL(/\/help$/);
  await student.reload();
  await expectText(student, 'Queued');
  await student.context().setOffline(false);
  await expectText(student, 'Open');

  const head = await openApp(department.head, { path: 'reports/problems' });
  await press(head, /Elif Kaya/);
  const image = getScreen(head).getByAltText('Screenshot');
  await expect(image).toHaveJSProperty('naturalWidth', student.viewportSize()?.width);
});

test('an image that cannot be converted leaves the report submittable', async ({
  department,
  openApp,
}) => {
  const student = await openApp(department.student, { path: 'help' });
  await describeProblem(student);
  await chooseFile(student, 'Gallery', 'photo.heic', Buffer.from('ftypheic'), 'image/heic');
  await expectText(student, 'This image could not be added');
  await press(student, 'Send');
  await expectText(student, 'Open');
});
