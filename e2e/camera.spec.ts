import { type AthleteScript, getScriptTruth } from '@formcoach/athlete';
import type { Page } from '@playwright/test';
import { enableFakeCamera, expect, expectAccessible, test } from './support';
import { CAPTURE_URL, getButton } from './support/capture';

const FIVE_SQUATS: AthleteScript = {
  exercise: 'air-squat',
  reps: ['valid', 'valid', 'valid', 'valid', 'valid'],
  repDurationSec: 1.5,
  restSec: 0.2,
  leadInSec: 3,
  // The feed loops, so a long idle ending keeps a late stop from recording a sixth rep.
  durationSec: 30,
};

enableFakeCamera(FIVE_SQUATS);

/** Records from the start of the feed, which restarts whenever the camera opens. */
async function recordSet(page: Page, durationSec: number): Promise<void> {
  for (const countdown of ['3 s', '10 s', '20 s']) await getButton(page, `Countdown: ${countdown}`).click();
  await expect(getButton(page, 'Record')).toBeEnabled();
  // Clicking from inside the page avoids the test runner's latency, which could outlast the lead-in.
  await getButton(page, 'Record').evaluate((button: HTMLButtonElement) => {
    const observer = new MutationObserver(() => {
      if (button.disabled) return;
      observer.disconnect();
      // Pressable ignores clicks until an effect has run, shortly after the attribute changes.
      const timer = setInterval(
        () => (button.ariaLabel === 'Record' ? button.click() : clearInterval(timer)),
        50,
      );
    });
    observer.observe(button, { attributeFilter: ['disabled'] });
  });
  await getButton(page, 'Camera: Rear').click();

  await page.waitForFunction((minimumSec) => {
    const [, minutes, seconds] =
      /(\d+):(\d+)/.exec(document.querySelector('[role=timer]')?.textContent) ?? [];
    return Number(minutes) * 60 + Number(seconds) >= minimumSec;
  }, durationSec);
  await getButton(page, 'Stop recording').click();
}

test(
  '3. a denied camera is explained, and import stays available',
  { tag: '@acceptance' },
  async ({ page, context }) => {
    await context.clearPermissions();
    // Granting no permission denies all of them.
    await context.grantPermissions([]);
    await page.goto(CAPTURE_URL);
    await expect(page.getByText('Form Coach needs the camera to film your set.')).toBeVisible();
    await expect(getButton(page, 'Open settings')).toBeEnabled();
    await expect(getButton(page, 'Import from gallery')).toBeEnabled();
    await expectAccessible(page);
  },
);

test(
  '5. five recorded air squats become a report and use one analysis',
  { tag: '@acceptance' },
  async ({ page }) => {
    await page.goto(CAPTURE_URL);
    await recordSet(page, Math.ceil(getScriptTruth(FIVE_SQUATS).reps.at(-1).endMs / 1000) + 1);
    await getButton(page, 'Analyze').click();

    await expect(page.getByRole('progressbar', { name: /Uploading|Queued|Analyzing/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Rep \d+.*score \d+/i })).toHaveCount(5);
    await expect(page.getByRole('button', { name: /^Rep \d+.*valid/i })).toHaveCount(5);
    await getButton(page, 'Back').click();
    await expect(page.getByText('2 free analyses left')).toBeVisible();
  },
);

test(
  '10. a set recorded offline waits, and uploads on reconnect',
  { tag: '@acceptance' },
  async ({ page, context, account }) => {
    const getServerStatuses = async () =>
      (await account.sendRequest('GET', '/api/sessions')).sessions.map(({ status }) => status);
    await page.goto(CAPTURE_URL);
    await expect(page.getByText('Whole body in frame, side view')).toBeVisible();
    await expectAccessible(page);

    await context.setOffline(true);
    await recordSet(page, 4);
    await getButton(page, 'Analyze').click();
    await expect(page.getByRole('heading', { name: 'Waiting to upload' })).toBeVisible();
    expect(await getServerStatuses()).toEqual([]);

    await context.setOffline(false);
    await expect.poll(getServerStatuses).toEqual([expect.stringMatching(/queued|analyzing|done|failed/)]);
  },
);
