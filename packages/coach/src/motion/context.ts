import type { CameraView } from '@formcoach/contract';
import { sum } from 'simple-statistics';
import { getDistance, getSignedAngleDeg } from '../math/geometry';
import { getMedian, getQuantile } from '../math/series';
import { MIN_CONFIDENCE, type Body, type Joint } from './body';
import { SEGMENTS, type Segment, type SegmentName } from './scale';

/** What a measure needs to know beyond one pose. Estimated per rep, since a cut or a turn changes it. */
export interface ViewContext {
  view: CameraView;
  /** 1 if the athlete, rotated upright, faces the frame's right edge; otherwise -1. */
  facing: number;
  /** Unforeshortened lengths, in trunk lengths. */
  segmentLengths: Record<SegmentName, number>;
  /** A constant scale for positions in the frame, which a per-sample scale would distort. */
  medianTrunkLength: number;
}

/** Shoulder width plus hip width, in trunk lengths; about 1.1 from straight ahead. */
const MAX_SIDE_VIEW_WIDTH = 0.42;
const MIN_FRONT_VIEW_WIDTH = 0.8;
const MIDLINE_SPREAD_WEIGHT = 0.6;
const MIDLINE_SPREAD_QUANTILE = 0.8;
const MAX_CONTEXT_SAMPLE_COUNT = 300;
const FULL_LENGTH_QUANTILE = 0.85;
const MIN_VERTICAL_RATIO = 0.75;
const MIN_TYPICAL_LENGTH_RATIO = 0.75;

function getApparentWidth({ left, right, trunkLength }: Body): number {
  return (getDistance(left.shoulder, right.shoulder) + getDistance(left.hip, right.hip)) / trunkLength;
}

/** Horizontal extent of the body's midline, in trunk lengths; near 0 in any pose seen from straight ahead. */
function getMidlineSpread({ center: { nose, shoulder, hip, knee }, trunkLength }: Body): number {
  const xValues = [nose, shoulder, hip, knee]
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
    .map(({ x }) => x);
  return xValues.length > 0 ? (Math.max(...xValues) - Math.min(...xValues)) / trunkLength : 0;
}

export function detectView(bodies: Body[]): CameraView {
  const width = getMedian(bodies.map(getApparentWidth));
  if (width <= MAX_SIDE_VIEW_WIDTH) return 'side';
  const midlineSpread = getQuantile(bodies.map(getMidlineSpread), MIDLINE_SPREAD_QUANTILE);
  return width - MIDLINE_SPREAD_WEIGHT * midlineSpread >= MIN_FRONT_VIEW_WIDTH ? 'front' : 'oblique';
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
  const lengths: number[] = [];
  const heights: number[] = [];
  for (const body of bodies) {
    for (const joints of [body.left, body.right]) {
      if (Math.min(joints[from].confidence, joints[to].confidence) < MIN_CONFIDENCE) continue;
      lengths.push(getDistance(joints[from], joints[to]) / body.trunkLength);
      heights.push(Math.abs(joints[from].y - joints[to].y) / body.trunkLength);
    }
  }
  const length = getQuantile(lengths, FULL_LENGTH_QUANTILE) || typicalLength;
  const height = getQuantile(heights, FULL_LENGTH_QUANTILE);
  // The model's joints slide as a limb folds, so the length while vertical is the better reference for heights.
  const estimate = height >= MIN_VERTICAL_RATIO * length ? height : length;
  // A segment that points at the camera throughout never shows its length.
  return Math.max(estimate, MIN_TYPICAL_LENGTH_RATIO * typicalLength);
}

export function createViewContext(allBodies: Body[]): ViewContext {
  const stride = Math.ceil(allBodies.length / MAX_CONTEXT_SAMPLE_COUNT);
  const bodies = allBodies.filter((_, index) => index % stride === 0);
  return {
    view: detectView(bodies),
    facing: sum(bodies.map(getFacingVote)) < 0 ? -1 : 1,
    medianTrunkLength: getMedian(bodies.map(({ trunkLength }) => trunkLength)),
    segmentLengths: {
      trunk: estimateSegmentLength(bodies, SEGMENTS.trunk),
      thigh: estimateSegmentLength(bodies, SEGMENTS.thigh),
      shin: estimateSegmentLength(bodies, SEGMENTS.shin),
      upperArm: estimateSegmentLength(bodies, SEGMENTS.upperArm),
      forearm: estimateSegmentLength(bodies, SEGMENTS.forearm),
    },
  };
}
