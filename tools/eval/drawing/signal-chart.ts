import type { Rep } from '@formcoach/contract';
import type { SKRSContext2D } from '@napi-rs/canvas';
import { formatLabelledRep } from '../format-results';
import type { Label } from '../labels';
import { getTurnMs } from '../scoring/match-reps';
import { PICTURE_WIDTH_PX, TEXT_COLOR, VERDICT_COLORS } from './style';

export const CHART_HEIGHT_PX = 380;
const PLOT = { left: 50, top: 40, width: PICTURE_WIDTH_PX - 80, height: 270 };
const PLOT_BOTTOM = PLOT.top + PLOT.height;
const LINE_HEIGHT_PX = 18;
const MAX_TIME_TICK_COUNT = 30;
const GRID_COLOR = '#dddddd';

export interface Chart {
  durationMs: number;
  signal: Rep['signal'];
  reps: readonly Rep[];
  label: Label;
}

function getX({ durationMs }: Chart, timeMs: number): number {
  return PLOT.left + (PLOT.width * timeMs) / durationMs;
}

function drawTimeAxis(context: SKRSContext2D, chart: Chart): void {
  const stepMs = 1000 * Math.ceil(chart.durationMs / 1000 / MAX_TIME_TICK_COUNT);
  for (let timeMs = 0; timeMs <= chart.durationMs; timeMs += stepMs) {
    context.fillStyle = GRID_COLOR;
    context.fillRect(getX(chart, timeMs), PLOT.top, 1, PLOT.height);
    context.fillStyle = TEXT_COLOR;
    context.fillText(`${timeMs / 1000}s`, getX(chart, timeMs), PLOT_BOTTOM + LINE_HEIGHT_PX);
  }
}

/** Detected reps are bands with captions above the plot, on alternating lines. */
function drawDetectedReps(context: SKRSContext2D, chart: Chart): void {
  for (const { index, startMs, turnMs, endMs, verdict, rangeMetric } of chart.reps) {
    context.fillStyle = VERDICT_COLORS[verdict];
    context.globalAlpha = 0.16;
    context.fillRect(
      getX(chart, startMs) + 1,
      PLOT.top,
      getX(chart, endMs) - getX(chart, startMs) - 2,
      PLOT.height,
    );
    context.globalAlpha = 1;
    context.fillRect(getX(chart, turnMs) - 1, PLOT.top, 2, LINE_HEIGHT_PX);
    const captionY = PLOT.top - 5 - (index % 2) * LINE_HEIGHT_PX;
    context.fillText(`#${index} ${verdict} ${rangeMetric.toFixed(2)}`, getX(chart, turnMs), captionY);
  }
}

/** Labels are vertical lines with captions below the plot, on alternating lines. */
function drawLabels(context: SKRSContext2D, chart: Chart): void {
  const { reps, holdSec = [] } = chart.label;
  const markers = [
    ...reps.map((rep) => ({
      timeMs: getTurnMs(rep),
      caption: formatLabelledRep(rep),
      color: VERDICT_COLORS[rep.verdict],
    })),
    ...holdSec.map((timeSec) => ({ timeMs: timeSec * 1000, caption: 'hold', color: TEXT_COLOR })),
  ];
  markers.forEach(({ timeMs, caption, color }, index) => {
    context.fillStyle = color;
    context.fillRect(
      getX(chart, timeMs) - 1,
      PLOT.top + 2 * LINE_HEIGHT_PX,
      2,
      PLOT.height - 2 * LINE_HEIGHT_PX,
    );
    context.fillText(caption, getX(chart, timeMs), PLOT_BOTTOM + (2 + (index % 2)) * LINE_HEIGHT_PX);
  });
}

function drawSignal(context: SKRSContext2D, chart: Chart): void {
  const samples = chart.signal.filter(({ value }) => Number.isFinite(value));
  const min = Math.min(0, ...samples.map(({ value }) => value));
  const max = Math.max(1, ...samples.map(({ value }) => value));
  const getY = (value: number): number => PLOT_BOTTOM - (PLOT.height * (value - min)) / (max - min);

  for (const value of new Set([min, 0, 1, max])) {
    context.fillStyle = GRID_COLOR;
    context.fillRect(PLOT.left, getY(value), PLOT.width, 1);
    context.fillStyle = TEXT_COLOR;
    context.fillText(value.toFixed(1), PLOT.left / 2, getY(value) + 5);
  }
  context.strokeStyle = TEXT_COLOR;
  context.lineWidth = 2;
  context.beginPath();
  for (const { ms, value } of samples) context.lineTo(getX(chart, ms), getY(value));
  context.stroke();
}

/** Draws the chart at the origin of `context`, `CHART_HEIGHT_PX` high. */
export function drawSignalChart(context: SKRSContext2D, chart: Chart): void {
  context.save();
  context.textAlign = 'center';
  drawTimeAxis(context, chart);
  drawDetectedReps(context, chart);
  drawLabels(context, chart);
  drawSignal(context, chart);
  context.restore();
}
