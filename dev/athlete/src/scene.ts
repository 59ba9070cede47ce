import { interpolateValue, type Verdict } from '@formcoach/contract';
import type { Pose } from './body';
import { MOTIONS } from './motions';
import type { Motion } from './motions/motion';
import type { ResolvedScript } from './script';

export interface ScriptedRep {
  verdict: Verdict;
  startMs: number;
  turnMs: number;
  endMs: number;
}

/** Maps metres to pixels: `pixel = origin + scale * metres`, per axis. */
export interface Projection {
  originXPx: number;
  originYPx: number;
  scaleX: number;
  scaleY: number;
}

export interface Figure {
  motion: Motion;
  reps: ScriptedRep[];
  projection: Projection;
}

export interface Scene {
  athlete: Figure;
  bystander?: Figure;
}

/** The area that a figure may fill, in fractions of the frame. */
interface Viewport {
  centerX: number;
  floorY: number;
  width: number;
  height: number;
}

const SOLO_VIEWPORT: Viewport = { centerX: 0.5, floorY: 0.88, width: 0.88, height: 0.78 };
const ACCOMPANIED_VIEWPORT: Viewport = { centerX: 0.27, floorY: 0.88, width: 0.4, height: 0.72 };
const BYSTANDER_VIEWPORT: Viewport = { centerX: 0.74, floorY: 0.95, width: 0.48, height: 0.9 };

/** An idle person stays in the air squat's start position: standing, with empty hands. */
const IDLE_MOTION = MOTIONS['air-squat'];

function scheduleReps(verdicts: readonly Verdict[], script: ResolvedScript): ScriptedRep[] {
  const { leadInSec, repDurationSec, restSec } = script;
  return verdicts.map((verdict, index) => {
    const startSec = leadInSec + index * (repDurationSec + restSec);
    const getTimeMs = (fraction: number): number => Math.round((startSec + fraction * repDurationSec) * 1000);
    return { verdict, startMs: getTimeMs(0), turnMs: getTimeMs(0.5), endMs: getTimeMs(1) };
  });
}

function createFigure(verdicts: readonly Verdict[], viewport: Viewport, script: ResolvedScript): Figure {
  const { exercise, widthPx, heightPx, facing } = script;
  const motion = verdicts.length === 0 ? IDLE_MOTION : MOTIONS[exercise];
  const { minX, maxX, maxY } = motion.bounds;
  const scale = Math.min((viewport.width * widthPx) / (maxX - minX), (viewport.height * heightPx) / maxY);
  const scaleX = facing === 'right' ? scale : -scale;
  return {
    motion,
    reps: scheduleReps(verdicts, script),
    projection: {
      originXPx: viewport.centerX * widthPx - (scaleX * (minX + maxX)) / 2,
      originYPx: viewport.floorY * heightPx,
      scaleX,
      scaleY: -scale,
    },
  };
}

export function createScene(script: ResolvedScript): Scene {
  if (!script.bystander) return { athlete: createFigure(script.reps, SOLO_VIEWPORT, script) };
  const bystanderVerdicts = Array<Verdict>(script.bystander.repCount).fill('valid');
  return {
    athlete: createFigure(script.reps, ACCOMPANIED_VIEWPORT, script),
    bystander: createFigure(bystanderVerdicts, BYSTANDER_VIEWPORT, script),
  };
}

export function getPoseAt({ motion, reps }: Figure, timeMs: number): Pose {
  const rep = reps.find(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
  if (!rep) return motion.getPose(motion.startDeg);
  const cycleFraction = (timeMs - rep.startMs) / (rep.endMs - rep.startMs);
  const progress = (1 - Math.cos(2 * Math.PI * cycleFraction)) / 2;
  return motion.getPose(interpolateValue(motion.startDeg, motion.turnDeg[rep.verdict], progress));
}

export function getFrameTimesMs({ durationSec, frameRate }: ResolvedScript): number[] {
  const frameCount = Math.round(durationSec * frameRate);
  return Array.from({ length: frameCount }, (_, index) => Math.round((index * 1000) / frameRate));
}
