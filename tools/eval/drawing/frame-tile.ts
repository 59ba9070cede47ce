import { KEYPOINT_INDEX, SKELETON_EDGES, type Keypoint, type PoseFrame } from '@formcoach/contract';
import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';

export const TILE_SIDE_PX = 200;
const MIN_CONFIDENCE = 0.3;
const LOW_CONFIDENCE_ALPHA = 0.35;
/** Side of a zoomed tile relative to the longer side of the keypoints' bounding box. */
const ZOOM_MARGIN_FACTOR = 1.4;
const LEFT_SIDE_COLOR = '#00e5ff';
const RIGHT_SIDE_COLOR = '#ffd400';

/** A square region of a frame, in pixels. */
interface Crop {
  centerX: number;
  centerY: number;
  side: number;
}

function getCrop({ width, height }: Canvas, zoomKeypoints: readonly Keypoint[]): Crop {
  if (zoomKeypoints.length === 0)
    return { centerX: width / 2, centerY: height / 2, side: Math.max(width, height) };
  const xs = zoomKeypoints.map(({ x }) => x * width);
  const ys = zoomKeypoints.map(({ y }) => y * height);
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const side = ZOOM_MARGIN_FACTOR * Math.max(right - left, bottom - top, 1);
  return { centerX: (left + right) / 2, centerY: (top + bottom) / 2, side };
}

function drawSkeleton(context: SKRSContext2D, pixelKeypoints: readonly Keypoint[]): void {
  context.lineWidth = 2;
  for (const [fromName, toName] of SKELETON_EDGES) {
    const from = pixelKeypoints[KEYPOINT_INDEX[fromName]];
    const to = pixelKeypoints[KEYPOINT_INDEX[toName]];
    if (!from || !to) continue;
    context.globalAlpha =
      Math.min(from.confidence, to.confidence) < MIN_CONFIDENCE ? LOW_CONFIDENCE_ALPHA : 1;
    context.strokeStyle = toName.startsWith('left') ? LEFT_SIDE_COLOR : RIGHT_SIDE_COLOR;
    context.beginPath();
    context.moveTo(from.x, from.y);
    context.lineTo(to.x, to.y);
    context.stroke();
  }
  context.globalAlpha = 1;
  for (const { x, y, confidence } of pixelKeypoints) {
    context.fillStyle = confidence < MIN_CONFIDENCE ? 'red' : 'white';
    context.fillRect(x - 1.5, y - 1.5, 3, 3);
  }
}

/** Draws `frame` with the skeleton of `pose`, zoomed to contain `zoomPoses`; the whole frame if there are none. */
export function drawFrameTile(
  frame: Canvas,
  pose: PoseFrame | undefined,
  zoomPoses: readonly PoseFrame[],
): Canvas {
  const crop = getCrop(
    frame,
    zoomPoses.flatMap(({ keypoints }) => keypoints),
  );
  const scale = TILE_SIDE_PX / crop.side;
  const left = TILE_SIDE_PX / 2 - crop.centerX * scale;
  const top = TILE_SIDE_PX / 2 - crop.centerY * scale;
  const width = frame.width * scale;
  const height = frame.height * scale;
  const pixelKeypoints = (pose?.keypoints ?? []).map(({ x, y, confidence }) => ({
    x: left + x * width,
    y: top + y * height,
    confidence,
  }));

  const tile = createCanvas(TILE_SIDE_PX, TILE_SIDE_PX);
  const context = tile.getContext('2d');
  context.drawImage(frame, left, top, width, height);
  drawSkeleton(context, pixelKeypoints);
  return tile;
}
