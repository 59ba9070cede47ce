import { getScriptTruth, SAMPLE_SET, type AthleteScript } from '@formcoach/athlete';
import { KEYPOINT_INDEX } from '@formcoach/contract';
import { expect, expectAccessible, SHORT_SET, test } from './support';
import { getButton } from './support/capture';
import { fetchReport, getRepButtons } from './support/report';
import { getPlaybackState, isColorDrawnNear, recordLoopPass } from './support/video';

// The dark values of the tokens in LOOK.md.
const NO_REP_COLOR = '#FFA066';
const ACCENT_COLOR = '#F0A3A8';

test(
  'a rep loops under an overlay with its tempo and cues',
  { tag: '@acceptance' },
  async ({ page, account }) => {
    const session = await account.analyzeSet({ script: SAMPLE_SET });
    const [, , rep, nextRep] = (await fetchReport(account, session)).reps;
    await page.goto(`/sets/${session.id}`);

    await getRepButtons(page).nth(2).click();
    await page.getByRole('button', { name: /^Details: Rep 3, score \d+, Valid/ }).click();

    await expect(page.getByTestId('tempo')).toContainText(/Descent\d\.\d+\ss.*Ascent\d\.\d+\ss/);
    await expect(page.getByText(/^Cues?$/)).toBeVisible();
    const { startSec, endSec } = await recordLoopPass(page.locator('video'));
    expect(startSec).toBeCloseTo(rep.startMs / 1000, 1);
    expect(endSec).toBeLessThan(nextRep.turnMs / 1000);

    await getButton(page, 'Pause').click();
    await expectAccessible(page);
  },
);

test('an improvement opens its deciding frame with the measurement on the athlete', async ({
  page,
  account,
}) => {
  const session = await account.analyzeSet();
  const { atMs } = (await fetchReport(account, session)).improvements[0].evidence;
  const { keypoints } = getScriptTruth(SHORT_SET).poseTrack.frames.find(({ timeMs }) => timeMs >= atMs);
  const video = page.locator('video');
  await page.goto(`/sets/${session.id}`);

  await page.getByTestId('improvement').first().click();

  await expect(page.getByTestId('proof-label')).toContainText(/Depth: missed by \d+°/);
  await expect
    .poll(() => getPlaybackState(video))
    .toMatchObject({ paused: true, timeSec: expect.closeTo(atMs / 1000, 1) });
  await expect
    .poll(() => isColorDrawnNear(video, keypoints[KEYPOINT_INDEX.rightHip], NO_REP_COLOR))
    .toBe(true);
});

test('a barbell set shows each rep’s speed and the path of the plate', async ({ page, account }) => {
  const script: AthleteScript = { ...SHORT_SET, exercise: 'back-squat', reps: ['valid', 'valid'] };
  const { reps, plateTrack } = getScriptTruth(script);
  const platePosition = plateTrack.find(({ ms }) => ms >= reps[0].turnMs);
  const session = await account.analyzeSet({ script });
  await page.goto(`/sets/${session.id}`);
  await expect(page.getByRole('img', { name: /^Lifting speed: rep 1 \d+%, rep 2 \d+%$/ })).toBeVisible();

  await getRepButtons(page).first().click();
  await getButton(page, 'Pause').click();
  await page.getByRole('slider').click({ position: { x: 300, y: 30 } });

  await expect.poll(() => isColorDrawnNear(page.locator('video'), platePosition, ACCENT_COLOR)).toBe(true);
});

test('a verdict can be overruled, the rep struck, and both undone', async ({ page, account }) => {
  const session = await account.analyzeSet();
  await page.goto(`/sets/${session.id}`);
  const counts = page.getByText(/^\d (valid|no-reps?)$/).filter({ visible: true });
  async function editSecondRep(role: 'radio' | 'button', name: string, expectedVerdict: RegExp) {
    const overlay = page.getByRole('button', { name: /^Details/ });
    await getRepButtons(page).last().click();
    await getButton(page, 'Pause').click();
    await overlay.click();
    await page.getByRole(role, { name, exact: true }).click();
    await expect(overlay).toContainText(expectedVerdict);
    await getButton(page, 'Close').click();
  }

  await editSecondRep('radio', 'Valid', /Valid, your call.*Form Coach: No-rep/);
  await expect(counts).toHaveText(['2 valid', '0 no-reps']);

  await editSecondRep('button', 'Strike rep', /Struck/);
  await expect(counts).toHaveText(['1 valid', '0 no-reps']);

  await editSecondRep('button', 'Undo', /No-rep, missed depth/);
  await expect(counts).toHaveText(['1 valid', '1 no-rep']);
});
