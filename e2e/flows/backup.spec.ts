import { chooseFile, downloadFile } from '../support/backupFiles';
import { expect, test } from '../support/previewTest';

test('a backup restores on a fresh install and survives a reload', async ({
  page,
  openApp,
  pressButton,
}) => {
  await openApp('sample');
  await pressButton('Settings');
  await pressButton('Back up and export');
  const backupFile = await downloadFile(page, 'Create backup');

  await openApp();
  await pressButton('Settings');
  await pressButton('Restore a backup');
  await chooseFile(page, 'Choose backup file', backupFile);
  await pressButton('Restore');
  await pressButton('Done');
  await page.reload();

  await expect(page.getByRole('button', { name: 'Quick start Hill ride' })).toBeVisible();
});

test('erasing returns to the first launch', async ({ page, openApp, pressButton, openTab }) => {
  await openApp('sample');
  await pressButton('Settings');
  await pressButton('Erase all data');
  await pressButton('Erase everything');

  await expect(page.getByRole('button', { name: 'Start Classic Tabata' })).toBeVisible();
  await openTab('Workout');
  await expect(page.getByText('No templates yet')).toBeVisible();
});

test('the CSV export is UTF-8 with a byte order mark', async ({ page, openApp, pressButton }) => {
  await openApp('sample');
  await pressButton('Settings');
  await pressButton('Back up and export');

  const { buffer } = await downloadFile(page, 'Export CSV');

  expect(buffer.toString()).toMatch(/^\uFEFFDate,Start time,Workout,/);
});

test('the progress bar advances between frames during a ten-year restore', async ({
  page,
  openApp,
  pressButton,
}) => {
  await openApp('ten-years');
  await pressButton('Settings');
  await pressButton('Erase all data');
  const backupFile = await downloadFile(page, 'Create a backup first');
  await pressButton('Erase everything');
  await pressButton('Settings');
  await pressButton('Restore a backup');
  await chooseFile(page, 'Choose backup file', backupFile);
  // Unlike requestAnimationFrame, which page.clock replaces, a ResizeObserver runs on real frames.
  const paintedWidths = await page.evaluateHandle(() => {
    const widths = new Set<number>();
    const resizeObserver = new ResizeObserver(([entry]) => widths.add(entry.contentRect.width));
    new MutationObserver(() => {
      const fill = document.querySelector('[aria-label="Restoring…"] > div');
      if (fill !== null) resizeObserver.observe(fill);
    }).observe(document.body, { childList: true, subtree: true });
    return widths;
  });

  await pressButton('Restore');
  await pressButton('Done');

  expect(await paintedWidths.evaluate((widths) => widths.size)).toBeGreaterThan(5);
});
