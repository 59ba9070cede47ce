import type { KeypointName, Point } from '@formcoach/contract';
import { interpolatePoint } from './interpolate-point';
import type { JointTracks } from './joint-tracks';

export type Bone = [from: Point, to: Point];

/** In a side view the far joint is often hidden; the near one then represents both. */
function getMidpoint(left: Point | null, right: Point | null): Point | null {
  'worklet';
  return left && right ? { x: (left.x + right.x) / 2, y: (left.y + right.y) / 2 } : (left ?? right);
}

/**
 * Returns the bones whose two ends are known at `timeMs`. The trunk is one line, which looks the same
 * whichever side the model assigned to the arms and to the legs.
 */
export function getBones(jointTracks: JointTracks, timeMs: number): Bone[] {
  'worklet';
  const getJoint = (name: KeypointName): Point | null => interpolatePoint(jointTracks[name], timeMs);
  const leftShoulder = getJoint('leftShoulder');
  const rightShoulder = getJoint('rightShoulder');
  const leftHip = getJoint('leftHip');
  const rightHip = getJoint('rightHip');

  const chains = [
    [getJoint('leftWrist'), getJoint('leftElbow'), leftShoulder, rightShoulder],
    [getJoint('rightWrist'), getJoint('rightElbow'), rightShoulder],
    [getJoint('leftAnkle'), getJoint('leftKnee'), leftHip, rightHip],
    [getJoint('rightAnkle'), getJoint('rightKnee'), rightHip],
    [getMidpoint(leftShoulder, rightShoulder), getMidpoint(leftHip, rightHip)],
  ];
  return chains.flatMap((chain) =>
    chain.flatMap((from, index): Bone[] => {
      const to = chain[index + 1];
      return from && to ? [[from, to]] : [];
    }),
  );
}
