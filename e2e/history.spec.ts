import type { SignedUrl } from '@formcoach/contract';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';

async function selectAthlete(page: Page, athleteLabel: string) {
  await page.getByRole('button', { name: /^Athlete:/ }).click();
  await page.getByRole('radio', { name: athleteLabel }).click();
}

test(
  'a deleted session leaves History and its video is gone',
  { tag: '@acceptance' },
  async ({ page, account, allowConsoleError }) => {
    const session = await account.analyzeSet();
    // The report's frames may still be loading when the session is deleted.
    allowConsoleError(new RegExp(`status of 404 .*${session.id}`));
    let videoUrl: URL;
    await expect(async () => {
      const { url } = await account.sendRequest<SignedUrl>(
        'POST',
        `/api/sessions/${session.id}/playback-url`,
      );
      videoUrl = new URL(url, account.apiUrl);
      expect((await fetch(videoUrl)).status).toBe(200);
    }).toPass();
    await page.goto('/history');
    await page.getByTestId('session-row').click();

    await page.getByRole('button', { name: 'Delete' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

    await expect(page.getByText('No reports yet.')).toBeVisible();
    expect((await fetch(videoUrl)).status).toBe(404);
    await expectAccessible(page);
  },
);

test('progress shows load beside score, personal bests and recurring faults', async ({ page, account }) => {
  const [, latestSession] = await Promise.all([
    account.analyzeSet({ loadKg: 60, recordedAt: '2025-03-01T10:00:00Z' }),
    account.analyzeSet({ loadKg: 80, recordedAt: '2025-03-08T10:00:00Z' }),
  ]);
  const { avgScore, improvements } = latestSession.summary;
  const score = Math.round(avgScore);
  await page.goto('/history');

  await page.getByRole('button', { name: /Air squat progress/i }).click();

  const chart = page.getByRole('img', { name: `Score from ${score} to ${score}. Load from 60 to 80 kg.` });
  await expect(chart.locator('canvas')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Heaviest: 80 kg (8 Mar 2025)' })).toBeVisible();
  await expect(page.getByTestId('history-list')).toContainText(
    `${improvements[0].title}In 2 of the last 2 sets`,
  );
  await expectAccessible(page);
});

test('a coach follows each of two athletes separately', async ({ page, account }) => {
  await Promise.all([
    account.analyzeSet({ athleteLabel: ' ana ', loadKg: 40, recordedAt: '2025-03-01T10:00:00Z' }),
    account.analyzeSet({ athleteLabel: 'Ana', loadKg: 50, recordedAt: '2025-03-02T10:00:00Z' }),
    account.analyzeSet({ athleteLabel: 'Ben', loadKg: 100, recordedAt: '2025-03-02T11:00:00Z' }),
  ]);
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Coach mode' }).click();
  await page.getByRole('tab', { name: 'History' }).click();
  const rows = page.getByTestId('session-row');

  await selectAthlete(page, 'Ana');
  await page.getByRole('button', { name: /Air squat progress/i }).click();
  await expect(rows).toHaveText([/ana/i, /ana/i]);
  await expect(page.getByRole('img', { name: 'Load from 40 to 50 kg.' })).toBeVisible();

  await selectAthlete(page, 'Ben');
  await expect(rows).toHaveText([/100 kg · Ben/]);
  await expect(page.getByRole('button', { name: 'Heaviest: 100 kg' })).toBeVisible();
});
