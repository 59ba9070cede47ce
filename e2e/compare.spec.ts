import { expect, expectAccessible, test } from './support';
import { getButton } from './support/capture';
import { fetchReport } from './support/report';
import { getPlaybackState } from './support/video';

test('the best and worst reps meet at their turning points', async ({ page, account }) => {
  const session = await account.analyzeSet();
  const { reps } = await fetchReport(account, session);
  await page.goto(`/sets/${session.id}`);

  await getButton(page, 'Compare two reps').click();
  await getButton(page, 'Freeze at the turning point').click();

  await expect(page.getByText(/^(Best|Worst) · /)).toHaveText(['Best · Rep 1', 'Worst · Rep 2']);
  for (const [index, { turnMs }] of reps.entries()) {
    await expect
      .poll(() => getPlaybackState(page.locator('video').nth(index)))
      .toMatchObject({ paused: true, timeSec: expect.closeTo(turnMs / 1000, 1) });
  }
  await expectAccessible(page);
});

test('a rep can be compared with one from an earlier set', async ({ page, account }) => {
  const [session] = await Promise.all([
    account.analyzeSet(),
    account.analyzeSet({ loadKg: 60, recordedAt: '2025-03-01T10:00:00Z' }),
  ]);
  await page.goto(`/sets/${session.id}/compare`);

  await page.getByRole('radio', { name: 'Earlier set' }).click();
  await getButton(page, 'Freeze at the turning point').click();

  await expect(page.getByRole('button', { name: /^Earlier: Sat 1 Mar 2025.* 60 kg/ })).toBeVisible();
  await expect(page.locator(`video[src*="${session.id}"]`)).toHaveCount(1);
  await expect(page.locator('video')).toHaveCount(2);
});
