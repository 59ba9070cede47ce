import { expect, expectAccessible, test } from './support';

test(
  'an offline search lists exercises from the cache',
  { tag: '@acceptance' },
  async ({ page, context }) => {
    const catalogResponse = page.waitForResponse('**/api/exercises');
    await page.goto('/');
    await (await catalogResponse).finished();
    await context.setOffline(true);

    await page.getByRole('button', { name: 'New analysis' }).click();
    await page.getByRole('textbox', { name: 'Search exercises' }).fill('clean');

    await expect(page.getByRole('button', { name: /^clean$/i })).toBeInViewport();
    await expect(page.getByRole('button', { name: /^power clean$/i })).toBeVisible();
    await expectAccessible(page);
  },
);

test('a category limits the list to its exercises', async ({ page }) => {
  await page.goto('/catalog');
  await expect(page.getByRole('button', { name: /^back squat$/i })).toBeInViewport();

  await page.getByRole('radio', { name: 'Conditioning' }).click();

  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Essentials', 'Conditioning']);
  await expect(page.getByRole('button', { name: /^back squat$/i })).toBeHidden();
});

test('exercise details state the best view and what is checked', async ({ page }) => {
  await page.goto('/catalog');
  await page.getByRole('textbox', { name: 'Search exercises' }).fill('back squat');

  await page.getByRole('button', { name: /^About back squat$/i }).click();

  const dialog = page.getByRole('dialog', { name: 'Back squat' });
  await expect(dialog).toContainText('Film from the side');
  await expect(dialog).toContainText(/A valid rep.*knee/);
  await expect(dialog).toContainText('has been tested on real gym footage');
  await expectAccessible(page);
});
