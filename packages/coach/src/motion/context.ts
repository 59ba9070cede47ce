import type { CameraView } from '@formcoach/contract';
import { sum } from 'simple-statistics';
import { getDistance, getSignedAngleDeg } from '../math/geometry';
import { getMedian, getQuantile } from '../math/series';
import { MIN_CONFIDENCE, SIDES, type Body, type Joint } from './body';
import { SEGMENTS, type Segment, type SegmentName } from './scale';

/** What a measure needs to know beyond one pose. Estimated per rep, since a cut or a turn changes it. */
export interface ViewContext {
  view: CameraView;
  /** 1 if the athlete, rotated upright, faces the frame's right edge; otherwise -1. */
  facing: number;
  /** Unforeshortened lengths, in trunk lengths. */
  segmentLengths: Record<SegmentName, number>;
}

/** Shoulder width plus hip width, in trunk lengths; about 1.1 from straight ahead. */
const MAX_SIDE_VIEW_WIDTH = 0.42;
const MIN_FRONT_VIEW_WIDTH = 0.95;
const FULL_LENGTH_QUANTILE = 0.85;

function getApparentWidth({ left, right, trunkLength }: Body): number {
  return (getDistance(left.shoulder, right.shoulder) + getDistance(left.hip, right.hip)) / trunkLength;
}

export function detectView(bodies: Body[]): CameraView {
  const width = getMedian(bodies.map(getApparentWidth));
  if (width <= MAX_SIDE_VIEW_WIDTH) return 'side';
  return width >= MIN_FRONT_VIEW_WIDTH ? 'front' : 'oblique';
}

function getBendVote(from: Joint, vertex: Joint, to: Joint): number {
  const confidence = Math.min(from.confidence, vertex.confidence, to.confidence);
  return confidence * Math.sin((getSignedAngleDeg(from, vertex, to) * Math.PI) / 180);
}

/** The nose is in front of the ears, and knees bend only one way. */
function getFacingVote({ center: { nose, ear, shoulder, hip, knee, ankle } }: Body): number {
  const aboveEar = { ...ear, x: ear.x + shoulder.x - hip.x, y: ear.y + shoulder.y - hip.y };
  return getBendVote(nose, ear, aboveEar) + getBendVote(hip, knee, ankle);
}

function estimateSegmentLength(bodies: Body[], { from, to, typicalLength }: Segment): number {
  const lengths = bodies.flatMap((body) =>
    SIDES.map((side) => body[side])
      .filter((joints) => Math.min(joints[from].confidence, joints[to].confidence) >= MIN_CONFIDENCE)
      .map((joints) => getDistance(joints[from], joints[to]) / body.trunkLength),
  );
  // A segment that points at the camera throughout never shows its length.
  return Math.max(getQuantile(lengths, FULL_LENGTH_QUANTILE) || typicalLength, 0.8 * typicalLength);
}

export function createViewContext(bodies: Body[]): ViewContext {
  return {
    view: detectView(bodies),
    facing: sum(bodies.map(getFacingVote)) < 0 ? -1 : 1,
    segmentLengths: {
      trunk: estimateSegmentLength(bodies, SEGMENTS.trunk),
      thigh: estimateSegmentLength(bodies, SEGMENTS.thigh),
      shin: estimateSegmentLength(bodies, SEGMENTS.shin),
      upperArm: estimateSegmentLength(bodies, SEGMENTS.upperArm),
      forearm: estimateSegmentLength(bodies, SEGMENTS.forearm),
    },
  };
}
