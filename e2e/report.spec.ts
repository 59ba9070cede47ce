import { getAthleteVideo, SAMPLE_SET } from '@formcoach/athlete';
import { expect, expectAccessible, SHORT_SET, test } from './support';
import { getButton, importVideo } from './support/capture';
import { fetchReport, getRepButtons } from './support/report';

test(
  'shallow squats are no-reps, and depth leads the improvements',
  { tag: '@acceptance' },
  async ({ page, account }) => {
    const session = await account.analyzeSet({ script: SAMPLE_SET });

    await page.goto(`/sets/${session.id}`);

    await expect(getRepButtons(page)).toHaveText([/Valid/, /No-rep/, /Valid/, /No-rep/, /Valid/]);
    await expect(page.getByRole('button', { name: /^Rep [24], score [1-5]?\d, No-rep/ })).toHaveCount(2);
    await expect(page.getByTestId('improvement').first()).toContainText(/depth.*Reps 2 and 4/i);
    await expectAccessible(page);
  },
);

test('a report that failed to load can be tried again', async ({ page, account, allowConsoleError }) => {
  allowConsoleError(/status of 400/);
  const session = await account.analyzeSet();
  await page.route('**/reports/1', (route) => route.fulfill({ status: 400 }));
  await page.goto(`/sets/${session.id}`);
  await expect(page.getByText('The report didn’t load')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Try again').click();

  await expect(getRepButtons(page)).toHaveCount(2);
});

test('a double tap opens a rep once', async ({ page, account }) => {
  const session = await account.analyzeSet();
  await page.goto(`/sets/${session.id}`);

  // Both taps arrive before the next screen covers the button, as on a busy phone.
  await getRepButtons(page)
    .first()
    .evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });
  await getButton(page, 'Close').click();

  await expect(getButton(page, 'Next set')).toBeVisible();
});

test('the load can be edited on the report', async ({ page, account }) => {
  const session = await account.analyzeSet();
  await page.goto(`/sets/${session.id}`);

  await page.getByRole('button', { name: 'Edit load' }).click();
  await page.getByRole('textbox', { name: 'Load' }).fill('102,5');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: 'Edit load' })).toContainText('102.5 kg');
});

test('the next set starts from the cue, and its report says whether it worked', async ({ page, account }) => {
  const session = await account.analyzeSet({ loadKg: 60 });
  const { improvements } = await fetchReport(account, session);
  const nextVideoPath = await getAthleteVideo({ ...SHORT_SET, reps: ['valid', 'valid'] });
  await page.goto(`/sets/${session.id}`);

  await getButton(page, 'Next set').click();
  await expect(page.getByText(`Work on this${improvements[0].cue}60 kg`)).toBeVisible();
  await importVideo(page, nextVideoPath);
  await getButton(page, 'Analyze').click();

  await expect(page.getByText('Depth: 1 of 2 missed last set, none now.')).toBeVisible();
});

test('a link with a malformed set id says so in plain words', async ({ page }) => {
  await page.goto('/sets/not-an-id');
  await expect(page.getByText('This link does not lead to a set.')).toBeVisible();
});
