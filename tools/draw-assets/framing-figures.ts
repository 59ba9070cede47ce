import type { SKRSContext2D } from '@napi-rs/canvas';
import { DRAWING_HEIGHT } from './drawings';

const OUTLINE_WIDTH = 0.6;
/** A dark edge keeps the outline visible against a bright wall. */
const EDGE_WIDTH = 0.2;
const EDGE_COLOR = '#3E352F';
const CIRCLES_PER_SEGMENT = 60;
/** A figure with raised arms spans y = -16 to 100. */
const OVERHEAD_SCALE = DRAWING_HEIGHT / 116;

/** A tapered body part, as comma-separated `x y radius` joints. A standing figure spans y = 0 to 100. */
type Limb = string;

const SIDE_BODY: Limb[] = [
  '50 8 5.6, 51 10.5 4.6',
  '49 14 2.6, 48.5 19 3, 49 26 6.2, 49.5 40 5, 48.5 49 5.8, 50 71 3.3, 48.5 79 3.3, 48 94 2',
  '47.5 95.5 2.2, 57 96.5 1.2',
];
const FRONT_BODY: Limb[] = [
  '50 8 5.2, 50 10.5 4.5',
  '50 14 2.6, 50 19 3, 50 27 8.8, 50 41 7.2, 50 47 7',
  '40 23 3.2, 50 21 3.4, 60 23 3.2',
  '42 24 3, 46 40 3.4, 46 51 4.6, 44.5 71 3, 44 79 3.1, 44 94 1.8, 41 96.3 1.5',
  '58 24 3, 54 40 3.4, 54 51 4.6, 55.5 71 3, 56 79 3.1, 56 94 1.8, 59 96.3 1.5',
];

const FIGURES: { name: string; limbs: Limb[]; scale?: number }[] = [
  { name: 'upright-side', limbs: [...SIDE_BODY, '50 23 3.2, 60 35 2.4, 64 24 1.6, 64.5 21 2.2'] },
  {
    name: 'upright-front',
    limbs: [
      ...FRONT_BODY,
      '40 23 3.2, 35.5 38 2.3, 33 50 1.5, 32.5 54 1.9',
      '60 23 3.2, 64.5 38 2.3, 67 50 1.5, 67.5 54 1.9',
    ],
  },
  {
    name: 'overhead-side',
    limbs: [...SIDE_BODY, '47 23 3.4, 45 7 2.4, 46 -7 1.5, 46.5 -11 2.2'],
    scale: OVERHEAD_SCALE,
  },
  {
    name: 'overhead-front',
    limbs: [
      ...FRONT_BODY,
      '40 23 3.2, 35 7 2.3, 33 -7 1.5, 32.8 -11 2.1',
      '60 23 3.2, 65 7 2.3, 67 -7 1.5, 67.2 -11 2.1',
    ],
    scale: OVERHEAD_SCALE,
  },
  {
    name: 'supine-side',
    limbs: [
      '91 65.5 5.6, 88.5 65 4.6',
      '85 66.5 2.6, 80 67 3, 73 65.5 6.2, 60 66.5 5, 51 66 5.8, 34 50 3.3, 28 56.5 3.3, 20 68.5 2',
      '20.5 69.6 2.2, 11 70.6 1.2',
      '76 65 3.2, 75.5 50 2.3, 75.5 37 1.5, 75.5 33.5 2.2',
    ],
  },
  {
    name: 'prone-side',
    limbs: [
      '90 36 5.6, 88 38 4.6',
      '84 37.5 2.6, 79 39 3, 72 42 6.2, 59 46.5 5, 50 48.5 5.8, 29 56 3.3, 21 57.5 3.3, 7 62 2',
      '5 61.5 2.2, 7 70.8 1.2',
      '75 43 3.2, 74.5 57 2.3, 75 70.3 1.6, 81 71 1',
    ],
  },
];

function fillLimb(context: SKRSContext2D, limb: Limb, margin: number): void {
  const joints = limb.split(', ').map((joint) => joint.split(' ').map(Number));
  joints.slice(1).forEach((end, index) => {
    for (let step = 0; step <= CIRCLES_PER_SEGMENT; step++) {
      const [x = 0, y = 0, radius = 0] = end.map((endValue, axis) => {
        const startValue = joints[index]?.[axis] ?? endValue;
        return startValue + ((endValue - startValue) * step) / CIRCLES_PER_SEGMENT;
      });
      context.beginPath();
      context.arc(x, y, radius + margin, 0, 2 * Math.PI);
      context.fill();
    }
  });
}

/** Fills the enlarged silhouette and erases its interior, which leaves one continuous outline. */
function drawOutline(context: SKRSContext2D, limbs: Limb[], scale: number): void {
  const fillSilhouette = (margin: number): void => limbs.forEach((limb) => fillLimb(context, limb, margin));
  const offset = DRAWING_HEIGHT * (1 - scale);
  context.transform(scale, 0, 0, scale, offset / 2, offset);
  context.save();
  context.fillStyle = EDGE_COLOR;
  fillSilhouette(OUTLINE_WIDTH + EDGE_WIDTH);
  context.restore();
  fillSilhouette(OUTLINE_WIDTH);
  context.globalCompositeOperation = 'destination-out';
  fillSilhouette(0);
}

/** The body outlines that Capture draws over the camera. 100 units wide. */
export const FRAMING_FIGURES = FIGURES.map(({ name, limbs, scale = 1 }) => ({
  name: `guide-${name}`,
  draw: (context: SKRSContext2D): void => drawOutline(context, limbs, scale),
}));
