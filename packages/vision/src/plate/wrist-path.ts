import { quantile, rootMeanSquare } from 'simple-statistics';
import type { TimedPosition } from './lifter';
import type { RepClip } from './rep-clips';

/** Required of nine poses in ten. The model gives wrists behind a plate up to about 0.45. */
const MIN_WRIST_CONFIDENCE = 0.5;
/** In trunk lengths, about 1 cm. */
const MAX_HORIZONTAL_JITTER = 0.02;

/** Returns the wrists' path if they are plainly visible throughout, as on an empty bar; otherwise nothing. */
export function findWristPath({
  poses,
  trunkLengthPx,
}: Pick<RepClip, 'poses' | 'trunkLengthPx'>): TimedPosition[] {
  const path = poses.map(({ timeMs, hands }, index) => {
    const [previous, next] = [poses[index - 1]?.hands ?? hands, poses[index + 1]?.hands ?? hands];
    const x = (previous.x + 2 * hands.x + next.x) / 4;
    return { timeMs, x, y: hands.y, jitterPx: hands.x - x };
  });
  const confidence = quantile(
    poses.map(({ hands }) => hands.confidence),
    0.1,
  );
  const jitter = rootMeanSquare(path.map(({ jitterPx }) => jitterPx)) / trunkLengthPx;
  return confidence >= MIN_WRIST_CONFIDENCE && jitter <= MAX_HORIZONTAL_JITTER ? path : [];
}
