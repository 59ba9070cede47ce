import { HIP_HEIGHT, KNEE_ANGLE, SQUAT_DEPTH } from '../measures';
import type { Standard, Window } from '../movement';
import { SIDE_OR_OBLIQUE_VIEW, createMetric, requireAtLeast } from './builders';

export function createSquatDepthStandard(window: Window): Standard {
  return {
    id: 'minDepthHipBelowKnee',
    label: 'Depth',
    requirement: 'Hip crease below the top of the knee',
    category: 'range',
    severity: 5,
    criteria: [requireAtLeast(90, createMetric('max', SQUAT_DEPTH, window), { tolerance: 7 })],
    missed: {
      title: 'Reach full depth',
      finding: 'stopped about {margin} above parallel',
      cue: 'Sit until your hip crease is under your knee.',
    },
    met: {
      title: 'Full depth',
      finding: 'went about {margin} below parallel',
      cue: 'Keep sitting to that same depth.',
    },
  };
}

export function createStandTallStandard(window: Window): Standard {
  return {
    id: 'lockoutRequired',
    label: 'Lockout',
    requirement: 'Hips and knees straight at the top',
    category: 'range',
    severity: 4,
    criteria: [
      requireAtLeast(155, createMetric('max', KNEE_ANGLE, window), {
        tolerance: 8,
        views: SIDE_OR_OBLIQUE_VIEW,
      }),
      requireAtLeast(88, createMetric('max', HIP_HEIGHT, window), { tolerance: 6 }),
    ],
    missed: {
      title: 'Stand all the way up',
      finding: 'finished about {margin} short of standing tall',
      cue: 'Straighten your knees and squeeze your glutes before the next rep.',
    },
    met: {
      title: 'Full lockout',
      finding: 'finished standing tall',
      cue: 'Keep finishing each rep before you start the next.',
    },
  };
}
