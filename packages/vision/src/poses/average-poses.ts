import { interpolateValue, type Keypoint, KEYPOINT_NAMES, type KeypointName } from '@formcoach/contract';
import { getDistance } from '../geometry';
import { getKeypoint } from '../keypoints';

/**
 * Averages two estimates of one pose, weighted by squared confidence. Left and right follow `pose`, because
 * the model swaps them in a mirrored image and confuses them in a side view.
 */
export function averagePoses(pose: Keypoint[], otherPose: Keypoint[]): Keypoint[] {
  return KEYPOINT_NAMES.map((name) => {
    const keypoint = getKeypoint(pose, name);
    const match = findMatchingKeypoint(pose, otherPose, name);
    const matchWeight = match.confidence ** 2 / (keypoint.confidence ** 2 + match.confidence ** 2);
    return {
      x: interpolateValue(keypoint.x, match.x, matchWeight),
      y: interpolateValue(keypoint.y, match.y, matchWeight),
      confidence: interpolateValue(keypoint.confidence, match.confidence, matchWeight),
    };
  });
}

/** Returns the keypoint of `otherPose`, on either side of the body, that corresponds to `name` in `pose`. */
function findMatchingKeypoint(pose: Keypoint[], otherPose: Keypoint[], name: KeypointName): Keypoint {
  const oppositeName = getOppositeName(name);
  const getError = (poseName: KeypointName, otherName: KeypointName): number =>
    getDistance(getKeypoint(pose, poseName), getKeypoint(otherPose, otherName));
  const directError = getError(name, name) + getError(oppositeName, oppositeName);
  const swappedError = getError(name, oppositeName) + getError(oppositeName, name);
  return getKeypoint(otherPose, swappedError < directError ? oppositeName : name);
}

function getOppositeName(name: KeypointName): KeypointName {
  return (
    name.startsWith('left') ? name.replace('left', 'right') : name.replace('right', 'left')
  ) as KeypointName;
}
