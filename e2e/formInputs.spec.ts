import { createDepartment } from '@tests/support/department';

import { startForm } from './support/actions';
import { expect, test } from './support/fixtures';

test('a 12-hour time fits its input beside a date, on a screen of 360 px', async ({ openApp }) => {
  const { student } = await createDepartment([
    { key: 'date', label: 'Date', type: 'date' },
    { key: 'time', label: 'Time', type: 'time' },
  ]);
  const page = await openApp(student);
  await page.setViewportSize({ width: 360, height: 780 });
  await startForm(page);
  const input = page.getByLabel('Time');
  await input.fill('22:08');
  const { availableWidth, contentWidth } = await input.evaluate((element: HTMLElement) => {
    const { offsetWidth } = element;
    element.style.width = 'max-content';
    return { availableWidth: offsetWidth, contentWidth: element.offsetWidth };
  });
  expect(contentWidth).toBeLessThanOrEqual(availableWidth);
});
