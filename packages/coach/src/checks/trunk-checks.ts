import { APPARENT_TRUNK_TILT, HEAD_LIFT, HIP_SAG, TRUNK_LEAN, TRUNK_TILT } from '../measures';
import type { Check, Statistic, Window } from '../movement';
import {
  FRONT_VIEW,
  OBLIQUE_VIEW,
  SIDE_OR_OBLIQUE_VIEW,
  SIDE_VIEW,
  createMetric,
  requireAtLeast,
  requireAtMost,
} from './criteria';
import { WHOLE_REP } from './windows';

export function createChestDropFault(limitDeg: number, window: Window, cue: string): Check {
  return {
    id: 'chestDrops',
    label: 'Chest position',
    category: 'posture',
    severity: 3,
    criteria: [
      requireAtMost(limitDeg, createMetric('max', APPARENT_TRUNK_TILT, window), {
        tolerance: 6,
        views: SIDE_OR_OBLIQUE_VIEW,
      }),
    ],
    missed: { title: 'Keep your chest up', finding: 'leaned forward to about {measured} from upright', cue },
    met: {
      title: 'Chest stays up',
      finding: 'kept your trunk within {maximum} of upright, as the camera sees it',
      cue: 'Keep that same trunk angle.',
    },
  };
}

export function createHipsRiseFirstFault(window: Window, cue: string): Check {
  return {
    id: 'hipsRiseFirst',
    label: 'Hips and chest together',
    category: 'posture',
    severity: 3,
    criteria: [
      requireAtMost(12, createMetric('rise', TRUNK_TILT, window), { tolerance: 4, views: SIDE_VIEW }),
      // Recovered from heights, the tilt is noisier.
      requireAtMost(18, createMetric('rise', TRUNK_TILT, window), { tolerance: 4, views: OBLIQUE_VIEW }),
    ],
    missed: {
      title: 'Rise with hips and chest together',
      finding: 'let your hips rise first, tipping your trunk a further {measured}',
      cue,
    },
    met: {
      title: 'Hips and chest rise together',
      finding: 'brought your chest up as fast as your hips',
      cue: 'Keep your chest and hips rising together.',
    },
  };
}

export function createLeanBackFault(limitDeg: number, window: Window, cue: string): Check {
  return {
    id: 'leanBack',
    label: 'Backward lean',
    category: 'posture',
    severity: 3,
    criteria: [
      requireAtLeast(-limitDeg, createMetric('min', TRUNK_LEAN, window), {
        tolerance: 4,
        views: SIDE_OR_OBLIQUE_VIEW,
      }),
    ],
    missed: { title: 'Don’t lean back', finding: 'leaned back about {measured}', cue },
    met: { finding: 'finished without leaning back too far' },
  };
}

export function createTrunkSwingFault(limitDeg: number, cue: string): Check {
  return {
    id: 'trunkSwings',
    label: 'Still trunk',
    category: 'posture',
    severity: 3,
    criteria: [
      requireAtMost(limitDeg, createMetric('spread', TRUNK_LEAN, ['start', 'departure']), {
        tolerance: 5,
        views: SIDE_OR_OBLIQUE_VIEW,
      }),
    ],
    missed: { title: 'Keep your trunk still', finding: 'swung your trunk through about {measured}', cue },
    met: {
      title: 'Steady trunk',
      finding: 'moved your trunk by no more than {maximum}, as the camera sees it',
      cue: 'Keep bracing so that momentum does none of the work.',
    },
  };
}

export function createSideLeanFault(window: Window, cue: string): Check {
  return {
    id: 'sideLean',
    label: 'Level trunk',
    category: 'posture',
    severity: 2,
    criteria: [
      requireAtMost(10, createMetric('median', APPARENT_TRUNK_TILT, window), {
        tolerance: 5,
        views: FRONT_VIEW,
      }),
    ],
    missed: { title: 'Stay level', finding: 'leaned about {measured} to one side', cue },
    met: { finding: 'stayed level from side to side' },
  };
}

export function createHipSagFault(statistic: Extract<Statistic, 'max' | 'median'>, cue: string): Check {
  return {
    id: 'hipsSag',
    label: 'Body line',
    category: 'posture',
    severity: 3,
    criteria: [
      requireAtMost(9, createMetric(statistic, HIP_SAG, WHOLE_REP), {
        tolerance: 4,
        views: SIDE_OR_OBLIQUE_VIEW,
      }),
    ],
    missed: { title: 'Keep your hips up', finding: 'let your hips sag about {measured} out of line', cue },
    met: {
      title: 'No hip sag',
      finding: 'kept your hips from sagging',
      cue: 'Keep your glutes and abs tight.',
    },
  };
}

export function createHipPikeFault(cue: string): Check {
  return {
    id: 'hipsPike',
    label: 'Hip height',
    category: 'posture',
    severity: 2,
    criteria: [
      requireAtLeast(-24, createMetric('median', HIP_SAG, WHOLE_REP), { tolerance: 6, views: SIDE_VIEW }),
    ],
    missed: { title: 'Lower your hips', finding: 'piked your hips about {measured} out of line', cue },
    met: { finding: 'kept your hips from piking' },
  };
}

export const HEAD_DROP: Check = {
  id: 'headDrops',
  label: 'Head position',
  category: 'posture',
  severity: 1,
  criteria: [
    requireAtLeast(-38, createMetric('median', HEAD_LIFT, WHOLE_REP), { tolerance: 8, views: SIDE_VIEW }),
  ],
  missed: {
    title: 'Keep your head in line',
    finding: 'dropped your head about {measured} below the line of your trunk',
    cue: 'Look just ahead of your hands and keep your neck long.',
  },
  met: { finding: 'kept your head in line with your trunk' },
};
