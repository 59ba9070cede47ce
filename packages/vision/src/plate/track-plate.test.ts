import { type AthleteScript, getAthleteVideo, getScriptTruth, SAMPLE_SET } from '@formcoach/athlete';
import { KEYPOINT_INDEX, type Keypoint, type TimedPoint } from '@formcoach/contract';
import { describe, expect, test } from 'vitest';
import { probeVideo } from '../media';
import { filterVideo } from '../media/test/test-videos';
import { trackPlate } from './track-plate';

const DEADLIFT_SET: AthleteScript = { exercise: 'deadlift', reps: ['valid', 'valid'] };
const BACK_SQUAT_SET: AthleteScript = { exercise: 'back-squat', reps: ['valid'], facing: 'left' };
const PLATE_MASK_FILTER = 'drawbox=x=iw/4:y=ih/3:w=iw/2:h=ih:color=gray:thickness=fill';
const WRIST_INDEXES = [KEYPOINT_INDEX.leftWrist, KEYPOINT_INDEX.rightWrist];
/** As a fraction of the plate's radius: about 3 cm. */
const MAX_CENTER_ERROR = 0.15;

/** Imitates the model's output for a wrist behind a plate: displaced, jittery and unconfident. */
function hideWrist({ x, y }: Keypoint, frameIndex: number) {
  return { x: x + 0.05 * Math.sin(frameIndex), y: y - 0.04, confidence: 0.3 };
}

/** Runs trackPlate on the script's video, optionally altered by FFmpeg `filters`, with true poses at 6 Hz. */
async function trackScript(script: AthleteScript, { filters = '', areWristsHidden = true } = {}) {
  const { poseTrack, reps } = getScriptTruth(script);
  const frames = poseTrack.frames
    .filter((_, frameIndex) => frameIndex % 5 === 0)
    .map(({ timeMs, keypoints }, frameIndex) => ({
      timeMs,
      keypoints: keypoints.map((keypoint, index) =>
        areWristsHidden && WRIST_INDEXES.includes(index) ? hideWrist(keypoint, frameIndex) : keypoint,
      ),
    }));
  const sourcePath = await getAthleteVideo(script);
  const video = await probeVideo(filters ? await filterVideo(sourcePath, filters) : sourcePath);
  return trackPlate(video, { ...poseTrack, frames }, reps.slice(0, 2));
}

/** Returns the largest distance from the true center, in plate radii. */
function getMaxCenterError(script: AthleteScript, points: TimedPoint[]) {
  const { plateTrack, plateRadiusPx, widthPx, heightPx } = getScriptTruth(script);
  const errorsPx = points.map(({ ms, x, y }) => {
    const expected = plateTrack.find((point) => Math.abs(point.ms - ms) <= 1);
    return Math.hypot((x - expected.x) * widthPx, (y - expected.y) * heightPx);
  });
  return Math.max(...errorsPx) / plateRadiusPx;
}

/** Returns, for each rep, whether it has points at 15 Hz throughout. */
function getRepCoverage(script: AthleteScript, points: TimedPoint[]) {
  return getScriptTruth(script).reps.map(({ startMs, endMs }) => {
    const pointCount = points.filter(({ ms }) => ms >= startMs && ms <= endMs).length;
    return pointCount >= Math.floor((15 * (endMs - startMs)) / 1000);
  });
}

/** Shifts the picture horizontally by the FFmpeg expression `shiftPx`, as a moving camera does. */
function buildPanFilters(shiftPx: string) {
  return `pad=iw+200:ih:100:0:gray,format=yuv444p,crop=iw-200:ih:100+${shiftPx}:0`;
}

describe.concurrent('with a plate', () => {
  test.each([DEADLIFT_SET, BACK_SQUAT_SET])('follows its center in a $exercise', async (script) => {
    const points = await trackScript(script);
    expect(getRepCoverage(script, points)).not.toContain(false);
    expect(getMaxCenterError(script, points)).toBeLessThan(MAX_CENTER_ERROR);
  });

  test.each([
    ['a dim, low-resolution video', 'scale=180:320,lutyuv=y=val/2'],
    ['motion blur', 'tmix=frames=3,trim=start_frame=1,setpts=PTS-STARTPTS'],
    [
      'a stationary plate beside the lifter',
      'split[live][copy];[copy]trim=end_frame=1,crop=iw/3:ih/3:iw*0.36:ih*2/3[still];[live][still]overlay=W-w:H/2',
    ],
  ])('follows its center despite %s', async (_, filters) => {
    const points = await trackScript(DEADLIFT_SET, { filters });
    expect(getRepCoverage(DEADLIFT_SET, points)).toEqual([true, true]);
    expect(getMaxCenterError(DEADLIFT_SET, points)).toBeLessThan(MAX_CENTER_ERROR);
  });

  test('omits only the rep in which it is hidden', async () => {
    const filters = `${PLATE_MASK_FILTER}:enable='between(t,1.4,2.2)'`;
    const points = await trackScript(DEADLIFT_SET, { filters });
    expect(getRepCoverage(DEADLIFT_SET, points)).toEqual([false, true]);
    expect(getMaxCenterError(DEADLIFT_SET, points)).toBeLessThan(MAX_CENTER_ERROR);
  });

  test('removes hand-held sway from the path', async () => {
    const points = await trackScript(DEADLIFT_SET, { filters: buildPanFilters('15*sin(PI*t)') });
    expect(getRepCoverage(DEADLIFT_SET, points)).toEqual([true, true]);
    expect(getMaxCenterError(DEADLIFT_SET, points)).toBeLessThan(MAX_CENTER_ERROR);
  });

  test('returns no points when the camera pans', async () => {
    expect(await trackScript(DEADLIFT_SET, { filters: buildPanFilters('30*t-90') })).toEqual([]);
  });
});

describe('without a plate', () => {
  test('returns no points when the wrists are uncertain', async () => {
    expect(await trackScript(SAMPLE_SET)).toEqual([]);
  });

  test('follows confident wrists', async () => {
    const points = await trackScript(DEADLIFT_SET, { filters: PLATE_MASK_FILTER, areWristsHidden: false });
    const { keypoints } = getScriptTruth(DEADLIFT_SET).poseTrack.frames.find(({ timeMs }) => timeMs === 2000);
    const { x, y } = keypoints[KEYPOINT_INDEX.rightWrist];
    expect(points).toContainEqual({ ms: 2000, x: expect.closeTo(x, 1.3), y: expect.closeTo(y, 1.3) });
  });
});

test('does not read the video when there are no intervals', async () => {
  const video = { ...(await probeVideo(await getAthleteVideo(DEADLIFT_SET))), path: 'missing.mp4' };
  expect(await trackPlate(video, getScriptTruth(DEADLIFT_SET).poseTrack, [])).toEqual([]);
});
