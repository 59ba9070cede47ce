import { getScriptTruth, type AthleteScript } from '@formcoach/athlete';
import { backdateReports, expect, expectAccessible, SHORT_SET, test } from './support';
import { getButton } from './support/capture';
import { fetchReport, getRepButtons } from './support/report';

test(
  're-analyzing an old report adds a version and uses one analysis',
  { tag: '@acceptance' },
  async ({ page, account }) => {
    const session = await account.analyzeSet();
    await backdateReports(session.id, 2);
    await page.goto(`/sets/${session.id}`);

    await page.getByRole('button', { name: /^Re-analyze Uses 1 of your 2 free analyses/ }).click();

    await getButton(page, 'Versions Showing 2 of 2').click();
    await page.getByRole('radio', { name: 'Version 1' }).click();
    await expect(page.getByText('This is an earlier report: version 1 of 2.')).toBeVisible();
    await expect(getRepButtons(page)).toHaveCount(2);
    await getButton(page, 'Back').click();
    await expect(page.getByText('1 free analysis left')).toBeVisible();
  },
);

test('an overruled verdict outlasts a re-analysis', async ({ page, account }) => {
  const session = await account.analyzeSet();
  const { turnMs } = (await fetchReport(account, session)).reps[1];
  await account.sendRequest('PUT', `/api/sessions/${session.id}/rep-edits`, {
    repEdits: [{ turnMs, verdict: 'valid' }],
  });
  await page.goto(`/sets/${session.id}`);

  await page.getByRole('button', { name: /^Re-analyze Free/ }).click();

  await expect(page.getByText('Version 2')).toBeVisible();
  await expect(getRepButtons(page).last()).toHaveAccessibleName(/Valid, your call/);
});

test('a set can be analyzed as another exercise', async ({ page, account }) => {
  const session = await account.analyzeSet();
  await page.goto(`/sets/${session.id}`);

  await page.getByRole('button', { name: 'Wrong exercise or person?' }).click();
  await page.getByRole('button', { name: /Change$/ }).click();
  await page.getByRole('textbox', { name: 'Search exercises' }).fill('half squat');
  await page.getByRole('button', { name: /^Half squat$/i }).click();
  await getButton(page, 'Analyze').click();

  await expect(page.getByRole('heading', { name: 'Half squat' })).toBeVisible();
  await expect(getRepButtons(page)).toHaveText([/Valid/, /Valid/]);
});

test('a set can be analyzed for the person tapped in the picture', async ({ page, account }) => {
  const script: AthleteScript = {
    ...SHORT_SET,
    reps: ['valid'],
    bystander: { repCount: 2 },
  };
  const { athletePoint } = getScriptTruth(script);
  const session = await account.analyzeSet({ script });
  await page.goto(`/sets/${session.id}`);
  await expect(getRepButtons(page)).toHaveCount(2);

  await page.getByRole('button', { name: 'Wrong exercise or person?' }).click();
  const picture = page.getByRole('img', { name: 'A frame of the video' });
  await expect(picture).toHaveAttribute('aria-busy', 'false');
  const { width, height } = await picture.boundingBox();
  await picture.click({ position: { x: athletePoint.x * width, y: athletePoint.y * height } });
  await expectAccessible(page);
  await getButton(page, 'Analyze').click();

  await expect(page.getByText('Version 2')).toBeVisible();
  await expect(getRepButtons(page)).toHaveCount(1);
});
