import {
  FOOT_SEPARATION,
  KNEE_ANGLE,
  KNEE_TRACKING,
  SQUAT_DEPTH,
  STANDING_HIP_ANGLE,
  THIGH_TILT,
} from '../measures';
import type { Check, Standard, Window } from '../movement';
import { FRONT_VIEW, SIDE_OR_OBLIQUE_VIEW, createMetric, requireAtLeast, requireAtMost } from './criteria';
import { WHOLE_REP } from './windows';

export function createSquatDepthStandard(window: Window): Standard {
  return {
    id: 'minDepthHipBelowKnee',
    label: 'Depth',
    requirement: 'Hip crease below the top of the knee',
    category: 'range',
    severity: 5,
    criteria: [requireAtLeast(90, createMetric('max', SQUAT_DEPTH, window), { tolerance: 6 })],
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
    requirement: 'Standing tall with straight knees at the top',
    category: 'range',
    severity: 4,
    criteria: [
      requireAtLeast(160, createMetric('max', KNEE_ANGLE, window), {
        tolerance: 10,
        views: SIDE_OR_OBLIQUE_VIEW,
      }),
      requireAtMost(28, createMetric('min', THIGH_TILT, window), { tolerance: 10 }),
    ],
    missed: {
      title: 'Stand all the way up',
      finding: 'finished about {margin} short of standing tall',
      cue: 'Straighten your knees and squeeze your glutes to finish each rep.',
    },
    met: {
      title: 'Standing tall',
      finding: 'finished with straight knees',
      cue: 'Keep standing all the way up.',
    },
  };
}

export function createStandUpStandard(window: Window): Standard {
  return {
    ...createStandTallStandard(window),
    id: 'standUpRequired',
    label: 'Finish',
    requirement: 'Standing tall with the weight before it comes down',
    missed: {
      title: 'Stand up with the weight',
      finding: 'did not stand all the way up with the weight, stopping about {margin} short',
      cue: 'Stay tight under the weight and drive up until your knees are straight.',
    },
    met: {
      title: 'Tall finish',
      finding: 'stood all the way up with the weight',
      cue: 'Keep finishing on straight legs.',
    },
  };
}

export function createHipExtensionStandard(window: Window): Standard {
  return {
    id: 'lockoutRequired',
    label: 'Lockout',
    requirement: 'Hips fully open at the top',
    category: 'range',
    severity: 5,
    criteria: [
      requireAtLeast(163, createMetric('max', STANDING_HIP_ANGLE, window), {
        tolerance: 8,
        views: SIDE_OR_OBLIQUE_VIEW,
      }),
      requireAtLeast(150, createMetric('max', STANDING_HIP_ANGLE, window), { tolerance: 20 }),
    ],
    missed: {
      title: 'Finish with your hips',
      finding: 'stopped about {margin} short of open hips',
      cue: 'Squeeze your glutes and push your hips through until you stand tall.',
    },
    met: {
      title: 'Full lockout',
      finding: 'finished tall with your hips open',
      cue: 'Keep finishing with your glutes.',
    },
  };
}

export function createKneeCaveFault(window: Window): Check {
  return {
    id: 'kneesCave',
    label: 'Knee tracking',
    category: 'posture',
    severity: 3,
    criteria: [
      requireAtLeast(90, createMetric('median', KNEE_TRACKING, window), { tolerance: 8, views: FRONT_VIEW }),
    ],
    missed: {
      title: 'Keep your knees out',
      finding: 'let your knees fall in to {measured} of your stance’s width',
      cue: 'Push your knees out over your toes.',
    },
    met: {
      title: 'Knees track well',
      finding: 'kept your knees out over your feet',
      cue: 'Keep pushing your knees out.',
    },
  };
}

export const LOST_BALANCE: Check = {
  id: 'lostBalance',
  label: 'Balance',
  category: 'control',
  severity: 3,
  criteria: [
    requireAtMost(10, createMetric('change', FOOT_SEPARATION, WHOLE_REP), {
      tolerance: 5,
      views: SIDE_OR_OBLIQUE_VIEW,
    }),
  ],
  missed: {
    title: 'Stay balanced',
    finding: 'took a step of about {measured} of your torso’s length',
    cue: 'Grip the floor and keep your weight over mid-foot.',
  },
  met: { finding: 'kept your feet planted' },
};
