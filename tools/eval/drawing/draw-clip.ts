import type { PoseFrame, PoseTrack, Rep } from '@formcoach/contract';
import { decodeFrames, type VideoFrame } from '@formcoach/vision';
import { findFrameIndex, fitFrameSize, type VideoInfo } from '@formcoach/vision/media';
import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import { formatOutcome, formatTime } from '../format-results';
import type { ClipResult } from '../scoring/summarize';
import { drawFrameTile, TILE_SIDE_PX } from './frame-tile';
import { CHART_HEIGHT_PX, drawSignalChart } from './signal-chart';
import { BACKGROUND_COLOR, FONT, PICTURE_WIDTH_PX, TEXT_COLOR, VERDICT_COLORS } from './style';

const COLUMN_COUNT = PICTURE_WIDTH_PX / TILE_SIDE_PX;
const CAPTION_HEIGHT_PX = 24;
const CAPTION_BASELINE_PX = 18;
const ROW_HEIGHT_PX = CAPTION_HEIGHT_PX + TILE_SIDE_PX;
const DECODED_LONG_SIDE_PX = 640;

interface Tile {
  timeMs: number;
  caption: string;
  color: string;
  /** The tile is zoomed to contain the poses at these times. */
  zoomTimesMs: number[];
}

export interface ClipDrawing {
  result: ClipResult;
  video: VideoInfo;
  /** Null if nobody was found. */
  track: PoseTrack | null;
  signal: Rep['signal'];
}

/** Plans one row spread over the clip, then three tiles for each detected rep, then one for each missed rep. */
function planTiles({ outcome, misses }: ClipResult, durationMs: number): Tile[] {
  const overviewTiles = Array.from({ length: COLUMN_COUNT }, (_, column) => ({
    timeMs: (durationMs * (column + 0.5)) / COLUMN_COUNT,
    caption: '',
    color: TEXT_COLOR,
    zoomTimesMs: [],
  }));
  const repTiles = (outcome.analysis?.reps ?? []).flatMap(({ index, verdict, startMs, turnMs, endMs }) => {
    const shared = { color: VERDICT_COLORS[verdict], zoomTimesMs: [startMs, turnMs, endMs] };
    return [
      { ...shared, timeMs: startMs, caption: `#${index} start` },
      { ...shared, timeMs: turnMs, caption: `#${index} ${verdict}` },
      { ...shared, timeMs: endMs, caption: `#${index} end` },
    ];
  });
  const missedTiles = misses
    .filter((miss) => miss.kind === 'missed')
    .map(({ timeMs, labelled }) => ({
      timeMs,
      caption: `missed ${labelled.verdict}`,
      color: TEXT_COLOR,
      zoomTimesMs: [],
    }));
  return [...overviewTiles, ...repTiles, ...missedTiles];
}

function findNearestPose(track: PoseTrack | null, timeMs: number): PoseFrame | undefined {
  return track?.frames.toSorted((a, b) => Math.abs(a.timeMs - timeMs) - Math.abs(b.timeMs - timeMs))[0];
}

function convertToCanvas({ widthPx, heightPx, pixels }: VideoFrame): Canvas {
  const canvas = createCanvas(widthPx, heightPx);
  const context = canvas.getContext('2d');
  const image = context.createImageData(widthPx, heightPx);
  const rgba = image.data.fill(255);
  for (let pixel = 0; pixel < widthPx * heightPx; pixel++) {
    for (let channel = 0; channel < 3; channel++)
      rgba[4 * pixel + channel] = pixels[3 * pixel + channel] ?? 0;
  }
  context.putImageData(image, 0, 0);
  return canvas;
}

async function drawTiles(
  context: SKRSContext2D,
  tiles: Tile[],
  { video, track }: ClipDrawing,
): Promise<void> {
  // The track is sparse. Each tile shows the nearest frame that has a pose, so that the skeleton fits the image.
  const placedTiles = tiles.map((tile, index) => {
    const pose = findNearestPose(track, tile.timeMs);
    return {
      ...tile,
      pose,
      frameIndex: findFrameIndex(video, pose?.timeMs ?? tile.timeMs),
      left: (index % COLUMN_COUNT) * TILE_SIDE_PX,
      top: Math.floor(index / COLUMN_COUNT) * ROW_HEIGHT_PX,
    };
  });
  const frameIndexes = [...new Set(placedTiles.map(({ frameIndex }) => frameIndex))].sort((a, b) => a - b);
  const frameSize = fitFrameSize(video, { maxLongSidePx: DECODED_LONG_SIDE_PX });

  for await (const frame of decodeFrames(video, frameIndexes, frameSize)) {
    const image = convertToCanvas(frame);
    const frameIndex = findFrameIndex(video, frame.timeMs);
    for (const tile of placedTiles.filter((placedTile) => placedTile.frameIndex === frameIndex)) {
      const zoomPoses = tile.zoomTimesMs.flatMap((timeMs) => findNearestPose(track, timeMs) ?? []);
      context.drawImage(drawFrameTile(image, tile.pose, zoomPoses), tile.left, tile.top + CAPTION_HEIGHT_PX);
      context.fillStyle = tile.color;
      context.fillText(
        `${formatTime(frame.timeMs)} ${tile.caption}`,
        tile.left + 4,
        tile.top + CAPTION_BASELINE_PX,
      );
    }
  }
}

/** Returns a PNG of the clip's signal, detected reps and labels, above frames with the skeleton. */
export async function drawClip(drawing: ClipDrawing): Promise<Buffer> {
  const { result, video, signal } = drawing;
  const { name, label } = result.clip;
  const tiles = planTiles(result, video.durationMs);
  const tilesHeightPx = Math.ceil(tiles.length / COLUMN_COUNT) * ROW_HEIGHT_PX;
  const canvas = createCanvas(PICTURE_WIDTH_PX, CAPTION_HEIGHT_PX + CHART_HEIGHT_PX + tilesHeightPx);
  const context = canvas.getContext('2d');
  context.fillStyle = BACKGROUND_COLOR;
  context.fillRect(0, 0, canvas.width, canvas.height);

  const labelText = `${label.exercise}, ${label.reps.length} reps, ${label.view} view`;
  context.font = FONT;
  context.fillStyle = TEXT_COLOR;
  context.fillText(
    `${name} | label: ${labelText} | result: ${formatOutcome(result.outcome)}`,
    4,
    CAPTION_BASELINE_PX,
  );
  context.translate(0, CAPTION_HEIGHT_PX);
  const reps = result.outcome.analysis?.reps ?? [];
  drawSignalChart(context, { durationMs: video.durationMs, signal, reps, label });
  context.translate(0, CHART_HEIGHT_PX);
  await drawTiles(context, tiles, drawing);
  return canvas.encode('png');
}
