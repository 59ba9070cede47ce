import { expect, expectAccessible, test } from './support';

test('a new account sees the empty state and a quota of 3', { tag: '@acceptance' }, async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('No sessions yet. Record your first set.')).toBeVisible();
  await expect(page.getByText('3 free analyses left')).toBeVisible();
  await expect(page.getByText(/^Resets 1 [A-Z][a-z]{2}$/)).toBeVisible();
  await expectAccessible(page);
});

test('an unknown URL links to Home', async ({ page }) => {
  await page.goto('/unknown/route');
  await expect(page.getByText('This page doesn’t exist')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Go to Home' }).click();

  await expect(page.getByRole('button', { name: 'New analysis' })).toBeVisible();
});
