import { labelSchema } from '../labels';
import { scoreClip } from '../scoring/score-clip';

export function createLabel(overrides = {}) {
  return labelSchema.parse({
    exercise: 'air squat',
    pattern: 'squat',
    view: 'side',
    guided: true,
    reps: [],
    source: { repo: 'example/clips' },
    ...overrides,
  });
}

export function createLabelledRep(turnSec, overrides = {}) {
  return { turnSec, verdict: 'valid', ...overrides };
}

export function createDetection(startSec, endSec, overrides = {}) {
  const [startMs, endMs] = [startSec * 1000, endSec * 1000];
  return {
    startMs,
    endMs,
    turnMs: (startMs + endMs) / 2,
    verdict: 'valid',
    rangeMetric: 1,
    checks: [],
    ...overrides,
  };
}

export function createOutcome(reps, holdSec = null) {
  return { analysis: { reps, holdSec, view: 'side' } };
}

export function createRefusal(code) {
  return { error: { code, message: 'Refused.' } };
}

export function createResult(label, outcome, part = 'tuning') {
  return {
    clip: { name: 'clip', videoPath: 'clip.mp4', part, label },
    outcome,
    ...scoreClip(label, outcome),
  };
}
