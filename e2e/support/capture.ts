import type { Page } from '@playwright/test';

export const CAPTURE_URL = '/capture/air-squat';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** `file` is a path or a Playwright file payload. Capture must be open. */
export async function importVideo(page: Page, file): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import from gallery').click();
  await (await fileChooser).setFiles(file);
}
