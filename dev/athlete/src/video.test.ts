import { extractFrameJpeg, probeVideo } from '@formcoach/vision/media';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { execa } from 'execa';
import { describe, expect, it } from 'vitest';
import { getAthleteCameraFeed, getAthleteVideo, getScriptTruth } from '.';

const script = {
  exercise: 'back-squat',
  reps: ['valid'],
  facing: 'left',
  bystander: { repCount: 1 },
  frameRate: 5,
};
const truth = getScriptTruth(script);

async function readPixel({ ms, x, y }) {
  const image = await loadImage(
    await extractFrameJpeg(await getAthleteVideo(script), ms, { maxSidePx: 640 }),
  );
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  const [red, green, blue] = context.getImageData(x * image.width, y * image.height, 1, 1).data;
  return { red, green, blue };
}

describe('getAthleteVideo', () => {
  it('has the duration and size of the truth', async () => {
    const { durationMs, widthPx, heightPx } = truth;
    expect(await probeVideo(await getAthleteVideo(script))).toMatchObject({ durationMs, widthPx, heightPx });
  });

  it('shows the bright hub of the plate around its true centre', async () => {
    const center = truth.plateTrack.find(({ ms }) => ms === truth.reps[0].turnMs);
    const hubPoint = { ...center, y: center.y + (0.2 * truth.plateRadiusPx) / truth.heightPx };
    const rimPoint = { ...center, y: center.y + (0.8 * truth.plateRadiusPx) / truth.heightPx };
    expect((await readPixel(hubPoint)).green - (await readPixel(rimPoint)).green).toBeGreaterThan(100);
  });

  it('shows the red shirt at athletePoint', async () => {
    const { red, blue } = await readPixel(truth.athletePoint);
    expect(red).toBeGreaterThan(2 * blue);
  });

  it('shows the blue shirt at bystanderPoint', async () => {
    const { red, blue } = await readPixel(truth.bystanderPoint);
    expect(blue).toBeGreaterThan(2 * red);
  });
});

describe('getAthleteCameraFeed', () => {
  it('holds 30 JPEG frames a second regardless of frameRate', async () => {
    const feedPath = await getAthleteCameraFeed({ ...script, durationSec: 1 });
    const { stdout } =
      await execa`ffprobe -count_frames -show_entries stream=codec_name,nb_read_frames -of csv=p=0 ${feedPath}`;
    expect(stdout).toBe('mjpeg,30');
  });
});
