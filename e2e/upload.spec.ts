import { getAthleteVideo } from '@formcoach/athlete';
import { probeVideo } from '@formcoach/vision/media';
import { readFile, writeFile } from 'node:fs/promises';
import { expect, expectAccessible, SHORT_SET, test } from './support';
import { CAPTURE_URL, getButton, importVideo } from './support/capture';

const PADDING_BYTES = 3 * 1024 * 1024;

/** Appends an MP4 `free` box, which makes the upload two chunks long without changing the picture. */
async function createTwoChunkVideo() {
  const freeBox = Buffer.alloc(PADDING_BYTES);
  freeBox.writeUInt32BE(PADDING_BYTES);
  freeBox.write('free', 4);
  const video = await readFile(await getAthleteVideo(SHORT_SET));
  return { name: 'set.mp4', mimeType: 'video/mp4', buffer: Buffer.concat([video, freeBox]) };
}

test('an upload resumes at its offset after a reload', async ({ page }) => {
  const chunkOffsets: number[] = [];
  await page.route('**/api/uploads/**', async (route, request) => {
    if (request.method() !== 'PATCH') return route.continue();
    chunkOffsets.push(Number(request.headers()['upload-offset']));
    // The second chunk stays in flight until the reload cancels it.
    if (chunkOffsets.length !== 2) await route.continue();
  });
  await page.goto(CAPTURE_URL);
  await importVideo(page, await createTwoChunkVideo());
  await getButton(page, 'Analyze').click();
  await expect.poll(() => chunkOffsets).toHaveLength(2);
  await expectAccessible(page);

  await page.reload();
  await expect(getButton(page, 'Next set')).toBeVisible();
  expect(chunkOffsets).toEqual([0, 2 * 1024 * 1024, 2 * 1024 * 1024]);
});

test('a video above 720p is compressed before it is uploaded', async ({ page }, testInfo) => {
  // Playwright can read a Blob request body only while it intercepts requests.
  await page.route('**/api/uploads/**', (route) => route.continue());
  const chunkRequest = page.waitForRequest((request) => request.method() === 'PATCH');
  await page.goto(CAPTURE_URL);
  await importVideo(
    page,
    await getAthleteVideo({ ...SHORT_SET, widthPx: 800, heightPx: 1000, frameRate: 15 }),
  );
  await getButton(page, 'Analyze').click();

  const uploadedPath = testInfo.outputPath('uploaded.mp4');
  await writeFile(uploadedPath, (await chunkRequest).postDataBuffer());
  expect(await probeVideo(uploadedPath)).toMatchObject({ widthPx: 720, heightPx: 900 });
});
