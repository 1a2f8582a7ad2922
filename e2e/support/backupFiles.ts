import type { Page } from '@playwright/test';
import { buffer } from 'node:stream/consumers';

/** The preview downloads a file where the phone opens the share sheet. */
export async function downloadFile(page: Page, buttonName: string) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  const download = await downloadPromise;
  return {
    name: download.suggestedFilename(),
    buffer: await buffer(await download.createReadStream()),
  };
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: { name: string; buffer: Buffer },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (await fileChooser).setFiles({ ...file, mimeType: 'application/octet-stream' });
}
