import type { Point } from '@formcoach/contract';
import { clamp } from 'react-native-reanimated';

export interface Size {
  width: number;
  height: number;
}
export type Rect = Point & Size;

/** The part of a video that must stay visible. */
export interface Framing {
  aspectRatio: number;
  /** In normalized coordinates. */
  focus: Rect;
}

const WHOLE_FRAME: Rect = { x: 0, y: 0, width: 1, height: 1 };

/** Room for the head, feet and plates, as a fraction of the longer side of the keypoints' bounding box. */
const FOCUS_MARGIN = 0.18;
/** Limits the zoom on a distant athlete, as a fraction of the frame's height. */
const MIN_FOCUS_MARGIN = 0.08;

/** Returns the framing that holds all `points` with a margin, or the whole frame if there are none. */
export function getFraming(points: Point[], aspectRatio: number): Framing {
  if (points.length === 0) return { aspectRatio, focus: WHOLE_FRAME };

  const bounds = getBounds(points);
  const marginY = Math.max(
    MIN_FOCUS_MARGIN,
    FOCUS_MARGIN * Math.max(bounds.width * aspectRatio, bounds.height),
  );
  const marginX = marginY / aspectRatio;
  const focus = getBounds([
    { x: clamp(bounds.x - marginX, 0, 1), y: clamp(bounds.y - marginY, 0, 1) },
    { x: clamp(bounds.x + bounds.width + marginX, 0, 1), y: clamp(bounds.y + bounds.height + marginY, 0, 1) },
  ]);
  return { aspectRatio, focus };
}

/** Narrows a focus that would letterbox a square viewport to the largest square around `priorityPoints`. */
export function cropToSquare(framing: Framing, priorityPoints: Point[]): Framing {
  const { aspectRatio, focus } = framing;
  const width = Math.min(1, 1 / aspectRatio);
  const height = Math.min(1, aspectRatio);
  if (focus.width <= width && focus.height <= height) return framing;

  const bounds = priorityPoints.length > 0 ? getBounds(priorityPoints) : focus;
  const x = bounds.x + (bounds.width - width) / 2;
  const y = bounds.y + (bounds.height - height) / 2;
  return { aspectRatio, focus: { x, y, width, height } };
}

export function getBounds(points: Point[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the whole frame's rectangle in `viewport`, at the largest scale that keeps the focus visible. */
export function fitFrame({ aspectRatio, focus }: Framing, viewport: Size): Rect {
  const height = Math.min(viewport.height / focus.height, viewport.width / (focus.width * aspectRatio));
  const width = height * aspectRatio;
  return {
    x: getFrameOffset(width, viewport.width, focus.x + focus.width / 2),
    y: getFrameOffset(height, viewport.height, focus.y + focus.height / 2),
    width,
    height,
  };
}

/** Centers the focus on one axis, as far as that opens no gap at an edge of the viewport. */
function getFrameOffset(frameLength: number, viewportLength: number, focusCenter: number): number {
  const freeLength = viewportLength - frameLength;
  if (freeLength >= 0) return freeLength / 2;
  return clamp(viewportLength / 2 - focusCenter * frameLength, freeLength, 0);
}

export function convertToViewportPoint(normalizedPoint: Point, frame: Rect): Point {
  'worklet';
  return { x: frame.x + normalizedPoint.x * frame.width, y: frame.y + normalizedPoint.y * frame.height };
}
