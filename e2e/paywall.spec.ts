import { getAthleteVideo } from '@formcoach/athlete';
import { exhaustQuota, expect, expectAccessible, SHORT_SET, test } from './support';
import { CAPTURE_URL, importVideo } from './support/capture';

test('a purchase on the paywall releases the waiting set', async ({ page, account, allowConsoleError }) => {
  allowConsoleError(/status of 402/);
  await exhaustQuota(account.userId);
  await page.goto(CAPTURE_URL);
  await importVideo(page, await getAthleteVideo(SHORT_SET));
  await page.getByRole('button', { name: 'Analyze' }).click();
  await page.getByRole('radio', { name: 'Monthly $9.99' }).click();
  await expect(page.getByText('charged $9.99 now and every month')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Subscribe' }).click();

  await expect(page.getByRole('button', { name: 'Next set' })).toBeVisible();
  expect(await account.sendRequest('GET', '/api/account')).toMatchObject({
    entitlement: { plan: 'monthly' },
  });
});

test('Restore brings back unlimited analyses', async ({ page, account }) => {
  await exhaustQuota(account.userId);
  await page.goto('/');
  await page.getByRole('button', { name: 'See plans' }).click();

  await page.getByRole('button', { name: 'Restore' }).click();

  await expect(page.getByText('Unlimited analyses', { exact: true })).toBeVisible();
});

test.describe('production build', () => {
  test.use({ build: 'production' });

  test('a browser has no store, and the paywall says so', async ({ page }) => {
    await page.goto('/paywall');

    await expect(page.getByText('Plans are sold in the iPhone and Android apps.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Subscribe' })).toBeHidden();
  });
});
