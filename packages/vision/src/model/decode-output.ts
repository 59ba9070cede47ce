import { clampValue, type Keypoint, KEYPOINT_NAMES, type Point } from '@formcoach/contract';
import { getDistance } from '../geometry';
import { findMaximum } from '../math';
import { type ModelOutput, OUTPUT_STRIDE } from './inference-pool';

/** MoveNet divides each heatmap value by its distance in cells from the expected position, plus this. */
const DISTANCE_OFFSET_CELLS = 1.8;
/** A person's center is the heatmap's maximum within this radius. */
const PEAK_RADIUS_CELLS = 2;

/** Integer coordinates in the output grid. */
export type Cell = Point;

export interface PersonCenter {
  cell: Cell;
  score: number;
}

/** Returns the local maxima of the center heatmap, best first. */
export function findPersonCenters(output: ModelOutput, minScore: number): PersonCenter[] {
  const getScore = (cell: Cell): number => applySigmoid(readCell(output, output.centerLogits, 0, cell));
  return listCellsAround(output, { x: 0, y: 0 }, Infinity)
    .map((cell) => ({ cell, score: getScore(cell) }))
    .filter(({ score }) => score >= minScore)
    .filter(({ cell, score }) =>
      listCellsAround(output, cell, PEAK_RADIUS_CELLS).every((neighbor) => getScore(neighbor) <= score),
    )
    .sort((a, b) => b.score - a.score);
}

/** Returns the center of the person at `expectedCenter`, which is in input pixels. */
export function findCenterNear(output: ModelOutput, expectedCenter: Point, searchRadiusCells: number): Cell {
  const expectedCell = { x: expectedCenter.x / OUTPUT_STRIDE, y: expectedCenter.y / OUTPUT_STRIDE };
  return findWeightedMaximum(output, output.centerLogits, 0, expectedCell, searchRadiusCells);
}

/**
 * Returns the keypoints, in input pixels, of the person whose center is `centerCell`. Each lies within
 * `searchRadiusCells` of its regressed position, so that a hidden joint is not taken from another person.
 */
export function decodeKeypoints(
  output: ModelOutput,
  centerCell: Cell,
  searchRadiusCells: number,
): Keypoint[] {
  return KEYPOINT_NAMES.map((_, index) => {
    const regressedPosition = addCellVector(output, output.keypointRegressions, index, centerCell);
    const cell = findWeightedMaximum(
      output,
      output.keypointLogits,
      index,
      regressedPosition,
      searchRadiusCells,
    );
    const { x, y } = addCellVector(output, output.keypointOffsets, index, cell);
    const confidence = applySigmoid(readCell(output, output.keypointLogits, index, cell));
    return { x: x * OUTPUT_STRIDE, y: y * OUTPUT_STRIDE, confidence };
  });
}

function findWeightedMaximum(
  output: ModelOutput,
  logits: Float32Array,
  planeIndex: number,
  expectedPosition: Point,
  searchRadiusCells: number,
): Cell {
  const getScore = (cell: Cell): number =>
    applySigmoid(readCell(output, logits, planeIndex, cell)) /
    (getDistance(cell, expectedPosition) + DISTANCE_OFFSET_CELLS);
  const nearbyScore = Math.max(...listCellsAround(output, expectedPosition, 1).map(getScore));
  // A sigmoid is below 1, so no cell beyond this distance can beat the nearby ones.
  const maxWinningDistance = Math.ceil(1 / nearbyScore - DISTANCE_OFFSET_CELLS);
  const radius = Math.min(maxWinningDistance + 1, searchRadiusCells);
  return findMaximum(listCellsAround(output, expectedPosition, radius), getScore);
}

/** A `position` outside the grid counts as the nearest cell, so the result is never empty. */
function listCellsAround({ gridWidth, gridHeight }: ModelOutput, position: Point, radius: number): Cell[] {
  const centerX = clampValue(Math.round(position.x), 0, gridWidth - 1);
  const centerY = clampValue(Math.round(position.y), 0, gridHeight - 1);
  const cells: Cell[] = [];
  for (let y = Math.max(0, centerY - radius); y <= Math.min(gridHeight - 1, centerY + radius); y++) {
    for (let x = Math.max(0, centerX - radius); x <= Math.min(gridWidth - 1, centerX + radius); x++) {
      cells.push({ x, y });
    }
  }
  return cells;
}

function addCellVector(output: ModelOutput, vectors: Float32Array, keypointIndex: number, cell: Cell): Point {
  return {
    x: cell.x + readCell(output, vectors, 2 * keypointIndex + 1, cell),
    y: cell.y + readCell(output, vectors, 2 * keypointIndex, cell),
  };
}

function readCell(output: ModelOutput, planes: Float32Array, planeIndex: number, { x, y }: Cell): number {
  return planes[(planeIndex * output.gridHeight + y) * output.gridWidth + x]!;
}

function applySigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}
