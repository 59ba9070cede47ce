import { KEYPOINT_NAMES } from '@formcoach/contract';

/** Height of each keypoint above the ankles, in body lengths. */
const HEIGHTS = {
  nose: 0.98,
  eye: 1,
  ear: 0.99,
  shoulder: 0.86,
  elbow: 0.68,
  wrist: 0.5,
  hip: 0.52,
  knee: 0.26,
  ankle: 0,
};

/** A person who stands facing the camera, with the ankles' midpoint at (x, y). A negative length inverts them. */
export function createStandingPose({ x = 300, y = 300, length = 200, confidence = 0.8 } = {}) {
  return KEYPOINT_NAMES.map((name) => {
    const [, side, joint] = /^(left|right)?(.+)$/.exec(name);
    const sideOffset = { left: 0.1, right: -0.1 }[side] ?? 0;
    return { x: x + sideOffset * length, y: y - HEIGHTS[joint.toLowerCase()] * length, confidence };
  });
}
