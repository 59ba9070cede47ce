import { expect, test } from './support';

test.use({ build: 'production', serviceWorkers: 'allow' });

test('the app starts with no network and opens a fetched report', async ({ page, context, account }) => {
  const session = await account.analyzeSet();
  const repButtons = page.getByRole('button', { name: /^Rep \d+/ });
  await page.goto(`/sets/${session.id}`);
  await expect(repButtons).toHaveCount(2);
  await expect
    .poll(() =>
      page.evaluate(() =>
        Promise.all([...document.scripts].map(async ({ src }) => !src || !!(await caches.match(src)))),
      ),
    )
    .not.toContain(false);

  await context.setOffline(true);
  await page.goto('/');
  await page.getByTestId('session-row').click();
  await expect(repButtons).toHaveCount(2);
});
