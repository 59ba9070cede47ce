import { loadImage } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';
import { fetchReport } from './support/report';

/** Headless Chromium has no share sheet. This provides the Web Share API and records the files it receives. */
async function recordSharedFiles(page: Page) {
  const sharedFiles: { type: string; bytes: Uint8Array }[] = [];
  await page.exposeFunction('recordSharedFile', (file) => sharedFiles.push(file));
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) =>
      window.recordSharedFile({ type: file.type, bytes: new Uint8Array(await file.arrayBuffer()) });
  });
  return sharedFiles;
}

test(
  'Share sends a card with the score and counts to the share sheet',
  { tag: '@acceptance' },
  async ({ page, account }) => {
    const { id, summary } = await account.analyzeSet();
    const sharedFiles = await recordSharedFiles(page);
    await page.goto(`/sets/${id}`);

    await page.getByRole('button', { name: 'Share' }).click();
    const cardText = `Average score ${Math.round(summary.avgScore)}. 1 valid, 1 no-rep`;
    await expect(page.getByRole('img', { name: cardText })).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Share card' }).click();

    await expect.poll(() => sharedFiles.map(({ type }) => type)).toEqual(['image/png']);
    const { width, height } = await loadImage(Buffer.from(sharedFiles[0].bytes));
    expect([width, height]).toEqual([1080, 1350]);
  },
);

test('the card draws characters that the bundled fonts lack', async ({ page, account }) => {
  const { id } = await account.analyzeSet();
  async function renderCardPng(athleteLabel: string) {
    await account.sendRequest('PATCH', `/api/sessions/${id}`, { athleteLabel });
    await page.goto(`/sets/${id}/share`);
    return page.getByRole('img', { name: athleteLabel }).locator('img').getAttribute('src');
  }

  // Without a fallback font, both labels are drawn as the same missing-glyph box.
  expect(await renderCardPng('א')).not.toBe(await renderCardPng('ב'));
});

test('the card follows an overruled verdict', async ({ page, account }) => {
  const session = await account.analyzeSet();
  const { reps } = await fetchReport(account, session);
  await page.goto(`/sets/${session.id}/share`);
  const originalPng = await page
    .getByRole('img', { name: '1 valid, 1 no-rep' })
    .locator('img')
    .getAttribute('src');

  const repEdits = [{ turnMs: reps[1].turnMs, verdict: 'valid' }];
  await account.sendRequest('PUT', `/api/sessions/${session.id}/rep-edits`, { repEdits });
  await page.reload();

  const editedPng = await page
    .getByRole('img', { name: '2 valid, 0 no-reps' })
    .locator('img')
    .getAttribute('src');
  expect(editedPng).not.toBe(originalPng);
});
