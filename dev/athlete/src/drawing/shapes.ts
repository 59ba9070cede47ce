import type { SKRSContext2D } from '@napi-rs/canvas';
import { getDistance, RADIANS_PER_DEGREE, type Vector } from '../geometry';

export type Context = SKRSContext2D;
export type Rgb = readonly [red: number, green: number, blue: number];
export type Outline = readonly (readonly [x: number, y: number])[];

/** Cross-sections of a limb that points downward; `fraction` is the position along its bone. */
export type Contour = readonly (readonly [fraction: number, frontCm: number, backCm: number])[];

const CENTIMETRES_PER_METRE = 100;

/** Brightness from a limb's front edge to its back edge, which makes it look round. */
const LIMB_SHADING = [
  { offset: 0, brightness: 0.94 },
  { offset: 0.3, brightness: 1.1 },
  { offset: 0.65, brightness: 0.92 },
  { offset: 1, brightness: 0.62 },
];

export function shadeColor(color: Rgb, brightness: number): string {
  return `rgb(${color.map((channel) => Math.min(255, Math.round(channel * brightness))).join(',')})`;
}

/** Runs `draw` in centimetres around `origin`, rotated forward by `rotationDeg`. */
export function drawAt(context: Context, origin: Vector, rotationDeg: number, draw: () => void): void {
  context.save();
  context.translate(origin.x, origin.y);
  context.rotate(-rotationDeg * RADIANS_PER_DEGREE);
  context.scale(1 / CENTIMETRES_PER_METRE, 1 / CENTIMETRES_PER_METRE);
  draw();
  context.restore();
}

/** Fills the closed quadratic B-spline through `outline`. A repeated point makes a corner. */
export function fillOutline(context: Context, outline: Outline, style: Context['fillStyle']): void {
  context.fillStyle = style;
  context.beginPath();
  [...outline, ...outline.slice(0, 1)].forEach(([x, y], index) => {
    const [nextX, nextY] = outline[(index + 1) % outline.length] ?? [x, y];
    if (index === 0) context.moveTo((x + nextX) / 2, (y + nextY) / 2);
    else context.quadraticCurveTo(x, y, (x + nextX) / 2, (y + nextY) / 2);
  });
  context.fill();
}

export function fillEllipse(
  context: Context,
  [x, y, radiusX, radiusY = radiusX]: readonly [x: number, y: number, radiusX: number, radiusY?: number],
  style: Context['fillStyle'],
): void {
  context.fillStyle = style;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

export function fillLimb(
  context: Context,
  [from, to]: readonly [Vector, Vector],
  contour: Contour,
  color: Rgb,
  brightness: number,
): void {
  const lengthCm = getDistance(from, to) * CENTIMETRES_PER_METRE;
  const front: Outline = contour.map(([fraction, frontCm]) => [fraction * lengthCm, frontCm]);
  const back: Outline = contour.map(([fraction, , backCm]) => [fraction * lengthCm, -backCm]);
  const radiusCm = Math.max(...contour.flatMap(([, frontCm, backCm]) => [frontCm, backCm]));
  const rotationDeg = -Math.atan2(to.y - from.y, to.x - from.x) / RADIANS_PER_DEGREE;

  drawAt(context, from, rotationDeg, () => {
    const gradient = context.createLinearGradient(0, radiusCm, 0, -radiusCm);
    for (const stop of LIMB_SHADING) {
      gradient.addColorStop(stop.offset, shadeColor(color, brightness * stop.brightness));
    }
    fillOutline(context, [...front, ...back.toReversed()], gradient);
  });
}
