import { ARM_FORWARD_TILT, ELBOW_ANGLE, ELBOW_FLARE, HAND_TILT, UPPER_ARM_ELEVATION } from '../measures';
import type { Check, Standard, Window } from '../movement';
import {
  FRONT_VIEW,
  OBLIQUE_VIEW,
  SIDE_OR_OBLIQUE_VIEW,
  SIDE_VIEW,
  createMetric,
  requireAtLeast,
  requireAtMost,
} from './criteria';
import { AT_TURN, WHOLE_REP } from './windows';

export function createArmLockoutStandard(window: Window, cue: string): Standard {
  return {
    id: 'lockoutRequired',
    label: 'Lockout',
    requirement: 'Elbows locked out',
    category: 'range',
    severity: 4,
    criteria: [
      requireAtLeast(155, createMetric('max', ELBOW_ANGLE, window), { tolerance: 10, allowanceFromBest: 11 }),
    ],
    missed: { title: 'Lock out your elbows', finding: 'stopped about {margin} short of straight arms', cue },
    met: {
      title: 'Full lockout',
      finding: 'finished with straight arms',
      cue: 'Keep finishing every rep with locked elbows.',
    },
  };
}

/** Falls back to the upper arm when the hands leave the top of the frame. */
export function createOverheadLockoutStandard(window: Window, cue: string): Standard {
  const standard = createArmLockoutStandard(window, cue);
  return {
    ...standard,
    requirement: 'Elbows locked out overhead',
    severity: 5,
    criteria: [
      ...standard.criteria,
      requireAtLeast(135, createMetric('max', UPPER_ARM_ELEVATION, window), { tolerance: 20 }),
    ],
    met: {
      title: 'Locked out overhead',
      finding: 'locked the weight out overhead',
      cue: 'Keep punching up to straight elbows.',
    },
  };
}

export function createStraightArmsStandard(window: Window, cue: string): Standard {
  return {
    id: 'fullExtensionRequired',
    label: 'Arm extension',
    requirement: 'Each rep starts from straight arms',
    category: 'range',
    severity: 4,
    criteria: [requireAtLeast(145, createMetric('max', ELBOW_ANGLE, window), { tolerance: 10 })],
    missed: {
      title: 'Straighten your arms',
      finding: 'started with your elbows still bent to about {measured}',
      cue,
    },
    met: {
      title: 'Full extension',
      finding: 'started from straight arms',
      cue: 'Keep using that full stretch.',
    },
  };
}

export function createLoadForwardFault(window: Window): Check {
  return {
    id: 'loadForward',
    label: 'Overhead position',
    category: 'posture',
    severity: 3,
    criteria: [
      requireAtMost(15, createMetric('median', ARM_FORWARD_TILT, window), {
        tolerance: 6,
        views: SIDE_OR_OBLIQUE_VIEW,
      }),
    ],
    missed: {
      title: 'Stack the weight overhead',
      finding: 'held your arms about {measured} in front of vertical',
      cue: 'Push your head through and hold the weight over your mid-foot.',
    },
    met: {
      title: 'Stacked overhead',
      finding: 'held the weight over your shoulders',
      cue: 'Keep the weight stacked over your shoulders.',
    },
  };
}

export function createUnevenArmsFault(window: Window, cue: string): Check {
  return {
    id: 'unevenArms',
    label: 'Even arms',
    category: 'control',
    severity: 2,
    isBilateral: true,
    criteria: [
      requireAtMost(12, createMetric('median', HAND_TILT, window), { tolerance: 5, views: FRONT_VIEW }),
    ],
    missed: {
      title: 'Work both arms evenly',
      finding: 'had your hands about {measured} out of level with your shoulders',
      cue,
    },
    met: { title: 'Even arms', finding: 'kept both hands level', cue: 'Keep both sides moving together.' },
  };
}

export function createElbowFlareFault(cue: string): Check {
  return {
    id: 'elbowsFlare',
    label: 'Elbow path',
    category: 'posture',
    severity: 2,
    criteria: [
      requireAtMost(45, createMetric('median', ELBOW_FLARE, AT_TURN), { tolerance: 12, views: FRONT_VIEW }),
    ],
    missed: {
      title: 'Keep your elbows in',
      finding: 'flared your elbows wider than your hands by {measured} of your torso’s length',
      cue,
    },
    met: { finding: 'kept your elbows in' },
  };
}

export function createLowElbowsFault(window: Window, cue: string): Check {
  return {
    id: 'elbowsDrop',
    label: 'Front rack',
    category: 'posture',
    severity: 2,
    criteria: [
      requireAtLeast(45, createMetric('median', UPPER_ARM_ELEVATION, window), {
        tolerance: 10,
        views: SIDE_VIEW,
      }),
      requireAtLeast(35, createMetric('median', UPPER_ARM_ELEVATION, window), {
        tolerance: 10,
        views: OBLIQUE_VIEW,
      }),
    ],
    missed: {
      title: 'Keep your elbows up',
      finding: 'had your upper arms only {measured} up from vertical',
      cue,
    },
    met: {
      title: 'High elbows',
      finding: 'kept your elbows up in the rack',
      cue: 'Keep leading with your elbows.',
    },
  };
}

export function createUpperArmDriftFault(limitDeg: number, cue: string): Check {
  return {
    id: 'elbowsDrift',
    label: 'Still elbows',
    category: 'control',
    severity: 2,
    criteria: [
      requireAtMost(limitDeg, createMetric('spread', UPPER_ARM_ELEVATION, WHOLE_REP), {
        tolerance: 8,
        views: SIDE_OR_OBLIQUE_VIEW,
      }),
    ],
    missed: {
      title: 'Keep your elbows still',
      finding: 'swung your upper arms through about {measured}',
      cue,
    },
    met: {
      title: 'Still elbows',
      finding: 'kept your upper arms within {maximum}',
      cue: 'Keep moving only at the elbow.',
    },
  };
}
