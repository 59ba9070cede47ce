import { getAthleteVideo } from '@formcoach/athlete';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, SHORT_SET, test, waitForSignInCode } from './support';
import { CAPTURE_URL, getButton, importVideo } from './support/capture';

test.use({ isSignedIn: false });

function createEmail(): string {
  return `ana-${randomUUID().slice(0, 8)}@example.com`;
}

async function signInLocally(page: Page, email: string): Promise<void> {
  await page.goto(`/sign-in?email=${email}`);
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'New analysis')).toBeVisible();
}

async function signOut(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Sign out/ }).click();
  const revocation = page.waitForResponse('**/api/auth/token');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await revocation;
  await expect(getButton(page, 'Sign in')).toBeVisible();
}

test.describe('production build', () => {
  test.use({ build: 'production' });

  test('an e-mailed code signs in and creates the account', async ({ page }) => {
    const email = createEmail();
    await page.goto('/');
    await expect(getButton(page, 'Sign in')).toBeVisible();
    await expectAccessible(page);
    await getButton(page, 'Sign in').click();
    await page.getByLabel('E-mail address').fill(email.toUpperCase());
    await getButton(page, 'Send code').click();
    await expect(page.getByText(email)).toBeVisible();
    await expectAccessible(page);

    await page.getByLabel('8-digit code').fill(await waitForSignInCode(email));
    await expect(page.getByText('3 free analyses left')).toBeVisible();
  });
});

test('an unsent set outlasts a sign-out and is seen only by its account', async ({ page }) => {
  const ownerEmail = createEmail();
  // The upload never gets a response, so the set stays unsent.
  await page.route('**/api/uploads/**', () => undefined);
  await signInLocally(page, ownerEmail);
  await page.goto(CAPTURE_URL);
  await importVideo(page, await getAthleteVideo(SHORT_SET));
  await getButton(page, 'Analyze').click();
  await expect(page.getByRole('heading', { name: 'Uploading' })).toBeVisible();
  await getButton(page, 'Back').click();
  await signOut(page);

  await signInLocally(page, createEmail());
  await expect(page.getByText('No sessions yet.')).toBeVisible();
  await signOut(page);

  await signInLocally(page, ownerEmail);
  await expect(page.getByTestId('session-row')).toContainText('Uploading');
  await page.getByTestId('session-row').click();
  await expect(getButton(page, 'Save video to gallery')).toBeVisible();
});
