import type { Download, FileChooser, Page } from '@playwright/test';

/** Presses a button that opens the file chooser, and chooses. */
export async function chooseFile(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
  button = 'restore',
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByTestId(button).click()]);
  await chooser.setFiles(file);
}

export async function downloadBackup(page: Page): Promise<Download> {
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByTestId('backup').click()]);
  return download;
}
