import { sum } from 'simple-statistics';
import { getDistance } from '../math/geometry';
import { createJointSet, type JointName, type JointSet, type Skeleton } from './body';

const LIMB_CHAINS: JointName[][] = [
  ['shoulder', 'elbow', 'wrist'],
  ['hip', 'knee', 'ankle'],
];
/** The model's labels stand unless swapping them is clearly more continuous. */
const MAX_SWAPPED_COST_RATIO = 0.7;

function getChainDistance(chain: JointName[], from: JointSet, to: JointSet): number {
  return sum(chain.map((name) => getDistance(from[name], to[name])));
}

function isChainSwapped(chain: JointName[], previous: Skeleton, { left, right }: Skeleton): boolean {
  const keptCost =
    getChainDistance(chain, previous.left, left) + getChainDistance(chain, previous.right, right);
  const swappedCost =
    getChainDistance(chain, previous.left, right) + getChainDistance(chain, previous.right, left);
  return swappedCost < keptCost * MAX_SWAPPED_COST_RATIO;
}

/** Undoes the model's frame-to-frame exchanges of left and right, for arms and legs separately. */
export function correctSideSwaps(skeletons: Skeleton[]): Skeleton[] {
  const corrected: Skeleton[] = [];
  for (const skeleton of skeletons) {
    const previous = corrected.at(-1) ?? skeleton;
    const swappedNames = LIMB_CHAINS.filter((chain) => isChainSwapped(chain, previous, skeleton)).flat();
    const { timeMs, left, right } = skeleton;
    corrected.push({
      timeMs,
      left: createJointSet((name) => (swappedNames.includes(name) ? right : left)[name]),
      right: createJointSet((name) => (swappedNames.includes(name) ? left : right)[name]),
    });
  }
  return corrected;
}
