import { createCanvas } from '@napi-rs/canvas';
import { createScene, getFrameTimesMs, getPoseAt, type Figure, type Projection } from '../scene';
import type { ResolvedScript } from '../script';
import { drawPlate, drawPullUpBar } from './equipment';
import { drawGym } from './gym';
import { ATHLETE_APPEARANCE, BYSTANDER_APPEARANCE, drawPerson, type Appearance } from './person';
import { drawAt, fillEllipse, type Context } from './shapes';

function applyProjection(context: Context, { scaleX, scaleY, originXPx, originYPx }: Projection): void {
  context.setTransform(scaleX, 0, 0, scaleY, originXPx, originYPx);
}

function drawShadow(context: Context, { motion }: Figure): void {
  const { ankle, shoulder } = motion.getPose(motion.startDeg);
  const halfLengthCm = ((shoulder.x - ankle.x) * 100) / 2;
  drawAt(context, { x: ankle.x, y: 0 }, 0, () => {
    fillEllipse(context, [halfLengthCm + 7, 1, halfLengthCm + 32, 4], '#00000038');
  });
}

function drawFigure(context: Context, figure: Figure, appearance: Appearance, timeMs: number): void {
  const pose = getPoseAt(figure, timeMs);
  const { equipment } = figure.motion;
  applyProjection(context, figure.projection);
  drawShadow(context, figure);
  if (pose.bar && equipment?.kind === 'pull-up-bar') drawPullUpBar(context, pose.bar);
  drawPerson(context, pose, appearance);
  if (pose.bar && equipment?.kind === 'barbell') drawPlate(context, pose.bar, equipment.plateRadiusM);
}

/** Yields each frame of `script` as RGBA bytes. */
export function* renderFrames(script: ResolvedScript): Generator<Uint8Array> {
  const { widthPx, heightPx } = script;
  const { athlete, bystander } = createScene(script);
  const context = createCanvas(widthPx, heightPx).getContext('2d');
  applyProjection(context, athlete.projection);
  drawGym(context);
  const background = context.getImageData(0, 0, widthPx, heightPx);

  for (const timeMs of getFrameTimesMs(script)) {
    context.reset();
    context.putImageData(background, 0, 0);
    drawFigure(context, athlete, ATHLETE_APPEARANCE, timeMs);
    if (bystander) drawFigure(context, bystander, BYSTANDER_APPEARANCE, timeMs);
    yield new Uint8Array(context.getImageData(0, 0, widthPx, heightPx).data.buffer);
  }
}
