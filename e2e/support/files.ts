import type { Page } from '@playwright/test';

import { press } from './actions';

/** Presses a button that opens the file chooser, and picks a file with this content. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  name: string,
  buffer: Buffer,
  mimeType = 'application/octet-stream',
) {
  const opening = page.waitForEvent('filechooser');
  await press(page, buttonName);
  await (await opening).setFiles({ name, mimeType, buffer });
}
