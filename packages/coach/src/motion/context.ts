import type { CameraView } from '@formcoach/contract';
import { sum } from 'simple-statistics';
import { getAngleDeg, getDistance, getInclinationDeg, getSignedAngleDeg } from '../math/geometry';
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
const MIN_SIDE_LEAN_DEG = 14;
const MAX_SHOULDER_SKEW_DEG = 6;
const VIEW_HYSTERESIS = 0.15;
const MAX_CONTEXT_SAMPLE_COUNT = 300;
/** Neighbouring samples are interpolated from the same poses. */
const MIN_CONTEXT_STRIDE = 3;
const FULL_LENGTH_QUANTILE = 0.85;
const MIN_VERTICAL_RATIO = 0.75;
const MIN_TYPICAL_LENGTH_RATIO = 0.75;

function getApparentWidth({ left, right, trunkLength }: Body): number {
  return (getDistance(left.shoulder, right.shoulder) + getDistance(left.hip, right.hip)) / trunkLength;
}

/** A side lean tilts the shoulder line with the trunk; a forward lean seen obliquely leaves that line level. */
function isLeaningSideways({ right, center: { shoulder, hip } }: Body): boolean {
  return (
    getInclinationDeg(hip, shoulder) >= MIN_SIDE_LEAN_DEG &&
    Math.abs(getAngleDeg(hip, shoulder, right.shoulder) - 90) <= MAX_SHOULDER_SKEW_DEG
  );
}

/** Horizontal extent of the body's midline, in trunk lengths; near 0 in any pose seen from straight ahead. */
function getMidlineSpread(body: Body): number {
  const { nose, shoulder, hip, knee } = body.center;
  const joints = isLeaningSideways(body) ? [hip, knee] : [nose, shoulder, hip, knee];
  const xValues = joints.filter(({ confidence }) => confidence >= MIN_CONFIDENCE).map(({ x }) => x);
  return xValues.length > 0 ? (Math.max(...xValues) - Math.min(...xValues)) / body.trunkLength : 0;
}

/** Keeps `expectedView` unless `bodies` clearly show another, as after a cut or a turn. */
export function detectView(bodies: Body[], expectedView?: CameraView): CameraView {
  const getHysteresis = (view: CameraView): number => {
    if (!expectedView) return 0;
    return view === expectedView ? VIEW_HYSTERESIS : -VIEW_HYSTERESIS;
  };
  const width = getMedian(bodies.map(getApparentWidth));
  if (width <= MAX_SIDE_VIEW_WIDTH + getHysteresis('side')) return 'side';
  const midlineSpread = getQuantile(bodies.map(getMidlineSpread), MIDLINE_SPREAD_QUANTILE);
  const frontWidth = width - MIDLINE_SPREAD_WEIGHT * midlineSpread;
  return frontWidth >= MIN_FRONT_VIEW_WIDTH - getHysteresis('front') ? 'front' : 'oblique';
}

function getBendVote(from: Joint, vertex: Joint, to: Joint): number {
  const confidence = Math.min(from.confidence, vertex.confidence, to.confidence);
  return confidence * Math.sin((getSignedAngleDeg(from, vertex, to) * Math.PI) / 180);
}

/** The nose is in front of the ears, and knees and hips bend only one way. */
function getFacingVote({ center: { nose, ear, shoulder, hip, knee, ankle } }: Body): number {
  const aboveEar = {
    x: ear.x + shoulder.x - hip.x,
    y: ear.y + shoulder.y - hip.y,
    confidence: ear.confidence,
  };
  return getBendVote(nose, ear, aboveEar) + getBendVote(hip, knee, ankle) + getBendVote(knee, hip, shoulder);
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

export function createViewContext(allBodies: Body[], expectedView?: CameraView): ViewContext {
  const stride = Math.max(MIN_CONTEXT_STRIDE, Math.ceil(allBodies.length / MAX_CONTEXT_SAMPLE_COUNT));
  const bodies = allBodies.filter((_, index) => index % stride === 0);
  return {
    view: detectView(bodies, expectedView),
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
