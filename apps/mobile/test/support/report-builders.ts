import { KEYPOINT_NAMES } from '@formcoach/contract';
import type { Keypoint, KeypointName, PoseFrame, Rep, Report, StandardCheck } from '@formcoach/contract';
import { randomUUID } from 'node:crypto';

export function buildCheck(overrides: Partial<StandardCheck> = {}): StandardCheck {
  return {
    standard: 'depth',
    label: 'Depth',
    result: 'met',
    measured: 100,
    comparison: 'at_least',
    required: 90,
    unit: 'deg',
    atMs: 4000,
    summary: 'You sat below parallel.',
    proof: [],
    ...overrides,
  };
}

/** Rep `index` starts at `index` * 3 s, turns 1 s later and lasts 2 s. */
export function buildRep({ index = 1, ...overrides }: Partial<Rep> = {}): Rep {
  const startMs = index * 3000;
  return {
    index,
    startMs,
    turnMs: startMs + 1000,
    endMs: startMs + 2000,
    score: 90,
    verdict: 'valid',
    eccentricSec: 1,
    concentricSec: 1,
    rangeMetric: 1.1,
    cues: [],
    parts: { range: 90, postureStability: 90, tempoConsistency: 90, control: 90 },
    phases: [],
    checks: [buildCheck({ atMs: startMs + 1000 })],
    faultChecks: [],
    signal: [],
    barPath: null,
    relativeSpeed: 1,
    edit: null,
    ...overrides,
  };
}

export const STRUCK_EDIT: Rep['edit'] = { struck: true, machineVerdict: 'valid', machineScore: 90 };

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    id: randomUUID(),
    sessionId: randomUUID(),
    version: 1,
    createdAt: '2026-03-10T18:01:00.000Z',
    analyzerVersion: 1,
    exerciseId: 'air-squat',
    avgScore: 90,
    validCount: 2,
    noRepCount: 0,
    attemptCount: 0,
    bestRepIndex: 1,
    formFadeRepIndex: null,
    view: 'side',
    holdSec: null,
    cadencePerMin: null,
    notices: [],
    followUp: null,
    strengths: [],
    improvements: [],
    reps: [buildRep({ index: 1 }), buildRep({ index: 2 })],
    ...overrides,
  };
}

/** Joints that `joints` omits have zero confidence. */
export function buildPoseFrame(
  timeMs: number,
  joints: Partial<Record<KeypointName, Partial<Keypoint>>>,
): PoseFrame {
  const keypoints = KEYPOINT_NAMES.map((name) => ({
    x: 0.5,
    y: 0.5,
    confidence: name in joints ? 0.9 : 0,
    ...joints[name],
  }));
  return { timeMs, keypoints };
}
