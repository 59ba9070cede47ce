import type { Vector } from '../geometry';
import { drawAt, fillEllipse, type Context } from './shapes';

const STEEL_COLOR = '#c9ccd1';
const FRAME_COLOR = '#4a4d55';

export function drawPlate(context: Context, center: Vector, radiusM: number): void {
  const radiusCm = radiusM * 100;
  drawAt(context, center, 0, () => {
    const faceGradient = context.createLinearGradient(radiusCm, radiusCm, -radiusCm, -radiusCm);
    faceGradient.addColorStop(0, '#24272d');
    faceGradient.addColorStop(1, '#3d424b');
    fillEllipse(context, [0, 0, radiusCm], '#1b1d21');
    fillEllipse(context, [0, 0, 0.84 * radiusCm], faceGradient);
    fillEllipse(context, [0, 0, 0.3 * radiusCm], STEEL_COLOR);
    fillEllipse(context, [0, 0, 2.5], '#7d828b');
  });
}

/** Draws the bar end-on, on an arm that extends from a post behind the athlete. */
export function drawPullUpBar(context: Context, bar: Vector): void {
  const heightCm = bar.y * 100;
  drawAt(context, bar, 0, () => {
    context.fillStyle = FRAME_COLOR;
    context.fillRect(-55, -heightCm, 6, heightCm + 10);
    context.fillRect(-66, -heightCm, 28, 2);
    context.fillRect(-52, -2, 52, 4);
    fillEllipse(context, [0, 0, 4], FRAME_COLOR);
  });
}
