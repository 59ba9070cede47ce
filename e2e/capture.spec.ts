import { getAthleteVideo } from '@formcoach/athlete';
import { readFile } from 'node:fs/promises';
import { exhaustQuota, expect, expectAccessible, SHORT_SET, test } from './support';
import { CAPTURE_URL, getButton, importVideo } from './support/capture';

test('4. a 2 s video is rejected', { tag: '@acceptance' }, async ({ page }) => {
  await page.goto(CAPTURE_URL);
  await importVideo(page, await getAthleteVideo({ ...SHORT_SET, durationSec: 2 }));
  await expect(page.getByText('Video must be 3–120 seconds.')).toBeVisible();
  await expect(getButton(page, 'Analyze')).toBeHidden();
});

test(
  '9. with no analyses left, Analyze opens the Paywall and uploads nothing',
  { tag: '@acceptance' },
  async ({ page, account }) => {
    await exhaustQuota(account.userId);
    const requestedUrls: string[] = [];
    page.on('request', (request) => requestedUrls.push(request.url()));
    await page.goto(CAPTURE_URL);
    await importVideo(page, await getAthleteVideo(SHORT_SET));
    await getButton(page, 'Analyze').click();

    await expect(page.getByRole('heading', { name: 'Go unlimited' })).toBeVisible();
    await getButton(page, 'Close').click();
    await expect(page.getByRole('heading', { name: 'No free analyses left' })).toBeVisible();
    expect(requestedUrls.filter((url) => /\/api\/.*upload/.test(url))).toEqual([]);
  },
);

test('the sample set gives a report, whichever exercise was chosen', async ({ page }) => {
  await page.goto('/capture/deadlift');
  await getButton(page, 'Sample set').click();
  await expect(getButton(page, 'Retake')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Analyze').click();
  await expect(page.getByRole('button', { name: /^Rep \d+/ })).toHaveText([
    /Valid/,
    /No-rep/,
    /Valid/,
    /No-rep/,
    /Valid/,
  ]);
});

test('a video without reps fails and returns its analysis', async ({ page }) => {
  await page.goto(CAPTURE_URL);
  await importVideo(page, await getAthleteVideo({ exercise: 'air-squat', reps: [] }));
  await getButton(page, 'Analyze').click();

  await expect(page.getByRole('alert')).toHaveText('No reps detected. Check framing.');
  await expect(getButton(page, 'Retry')).toBeEnabled();
  await expectAccessible(page);
  await getButton(page, 'Back').click();
  await expect(page.getByText('3 free analyses left')).toBeVisible();
});

test('a video of a type that the browser does not know can be imported', async ({ page }) => {
  const buffer = await readFile(await getAthleteVideo(SHORT_SET));
  await page.goto(CAPTURE_URL);
  await importVideo(page, { name: 'IMG_0001.MOV', mimeType: 'application/octet-stream', buffer });
  await expect(getButton(page, 'Analyze')).toBeEnabled();
});
