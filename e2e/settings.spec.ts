import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, queryDatabase, test } from './support';

async function downloadExport(page: Page, formatName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: `Export as ${formatName}` }).click();
  return readFile(await (await download).path(), 'utf8');
}

test('the units setting converts the loads in History', async ({ page, account }) => {
  await account.analyzeSet({ loadKg: 102.058283 });
  await page.goto('/settings');

  await page.getByRole('radio', { name: 'lb' }).click();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByTestId('session-row')).toContainText('225 lb');
});

test('exports hold every rep, and a label that starts with "=" stays text', async ({ page, account }) => {
  await account.analyzeSet({ athleteLabel: '=1+1' });
  const reps = [{ verdict: 'valid' }, { verdict: 'no_rep' }];
  await page.goto('/settings');

  const csvRows = parse(await downloadExport(page, 'CSV'), { bom: true, columns: true });
  const { sets } = JSON.parse(await downloadExport(page, 'JSON'));

  expect(csvRows).toMatchObject(reps.map((rep) => ({ ...rep, athlete: "'=1+1" })));
  expect(sets).toMatchObject([{ athleteLabel: '=1+1', report: { reps } }]);
});

test('account deletion warns about store billing, then removes the account', async ({
  page,
  account,
  allowConsoleError,
}) => {
  // A background synchronization may be in flight when the token is deleted.
  allowConsoleError(/status of 401/);
  const session = await account.analyzeSet();
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('Billing goes on until you cancel it');
  await expectAccessible(page);

  await dialog.getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await queryDatabase('select from users where id = $1', [account.userId])).toEqual([]);
  expect(await queryDatabase('select from reports where session_id = $1', [session.id])).toEqual([]);
});
