import type { Point, ProofShape } from '@formcoach/contract';
import { convertToViewportPoint, type Rect } from './framing';

const MAX_ARC_RADIUS = 36;
/** The arc's radius as a fraction of the angle's shorter arm. */
const ARC_RADIUS_FRACTION = 0.45;
const ARC_SEGMENT_COUNT = 24;

/** A proof in viewport coordinates. */
export interface ProofGeometry {
  measuredLines: Point[][];
  referenceLines: Point[][];
  arcs: Point[][];
}

export function getProofGeometry(proof: ProofShape[], frame: Rect): ProofGeometry {
  const geometry: ProofGeometry = { measuredLines: [], referenceLines: [], arcs: [] };
  for (const shape of proof) {
    const from = convertToViewportPoint(shape.from, frame);
    const to = convertToViewportPoint(shape.to, frame);
    if (shape.kind === 'angle') {
      const vertex = convertToViewportPoint(shape.vertex, frame);
      geometry.measuredLines.push([from, vertex, to]);
      geometry.arcs.push(getArcPoints(from, vertex, to));
    } else if (shape.role === 'measured') {
      geometry.measuredLines.push([from, to]);
    } else {
      geometry.referenceLines.push([from, to]);
    }
  }
  return geometry;
}

export function getProofPoints(proof: ProofShape[]): Point[] {
  return proof.flatMap((shape) =>
    shape.kind === 'angle' ? [shape.from, shape.vertex, shape.to] : [shape.from, shape.to],
  );
}

/** Returns the arc across the interior angle at `vertex`. */
function getArcPoints(from: Point, vertex: Point, to: Point): Point[] {
  const fromArm = { x: from.x - vertex.x, y: from.y - vertex.y };
  const toArm = { x: to.x - vertex.x, y: to.y - vertex.y };
  const shorterArmLength = Math.min(Math.hypot(fromArm.x, fromArm.y), Math.hypot(toArm.x, toArm.y));
  const radius = Math.min(MAX_ARC_RADIUS, ARC_RADIUS_FRACTION * shorterArmLength);
  const startRad = Math.atan2(fromArm.y, fromArm.x);
  const sweepRad = Math.atan2(
    fromArm.x * toArm.y - fromArm.y * toArm.x,
    fromArm.x * toArm.x + fromArm.y * toArm.y,
  );

  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const angleRad = startRad + (sweepRad * index) / ARC_SEGMENT_COUNT;
    return { x: vertex.x + radius * Math.cos(angleRad), y: vertex.y + radius * Math.sin(angleRad) };
  });
}
