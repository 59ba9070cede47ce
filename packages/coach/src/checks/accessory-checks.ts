import {
  ELBOW_ANGLE,
  HIP_POSITION,
  STRAIGHTER_ELBOW_ANGLE,
  STRAIGHTER_KNEE_ANGLE,
  WRIST_OVER_ELBOW,
} from '../measures';
import type { Check, Criterion, Standard, Window } from '../movement';
import { createStraightArmsStandard, createUnevenArmsFault } from './arm-checks';
import { SIDE_OR_OBLIQUE_VIEW, SIDE_VIEW, createMetric, requireAtLeast, requireAtMost } from './criteria';
import { createFastLoweringFault } from './tempo-checks';
import { AT_TURN, BEFORE_REP, FROM_TURN, WHOLE_REP } from './windows';

/** `fastLowering` for a cable, band or machine, whose return is not downward. */
export function createFastReturnFault(cue: string): Check {
  return {
    ...createFastLoweringFault(FROM_TURN, cue),
    label: 'Return speed',
    missed: { title: 'Control the return', finding: 'went back to the start in only {measured}', cue },
    met: {
      title: 'Controlled return',
      finding: 'took about {measured} to return',
      cue: 'Keep resisting on the way back.',
    },
  };
}

/** Reps that start part of the way along. `criterion` reads the start position. */
export function createShortStretchFault(criterion: Criterion, finding: string, cue: string): Check {
  return {
    id: 'shortStretch',
    label: 'Start position',
    category: 'range',
    severity: 2,
    criteria: [criterion],
    missed: { title: 'Use the whole range', finding, cue },
    met: {
      title: 'Full stretch',
      finding: 'started from a full stretch',
      cue: 'Keep going all the way back.',
    },
  };
}

export function createBentArmsFault(limitDeg: number, window: Window, cue: string): Check {
  return {
    id: 'armsBend',
    label: 'Long arms',
    category: 'control',
    severity: 2,
    criteria: [
      requireAtLeast(limitDeg, createMetric('median', ELBOW_ANGLE, window), {
        tolerance: 10,
        views: SIDE_OR_OBLIQUE_VIEW,
      }),
    ],
    missed: { title: 'Keep your arms long', finding: 'bent your elbows to about {measured}', cue },
    met: { title: 'Long arms', finding: 'kept your arms long', cue: 'Keep your elbows quiet.' },
  };
}

export function createBentLegsFault(window: Window, cue: string): Check {
  return {
    id: 'kneesBend',
    label: 'Long legs',
    category: 'posture',
    severity: 2,
    criteria: [
      requireAtLeast(138, createMetric('median', STRAIGHTER_KNEE_ANGLE, window), {
        tolerance: 10,
        views: SIDE_VIEW,
      }),
    ],
    missed: { title: 'Keep your legs long', finding: 'bent your knees to about {measured}', cue },
    met: { title: 'Long legs', finding: 'kept your legs long', cue: 'Keep reaching through your feet.' },
  };
}

/** `fullExtensionRequired` for work under constant tension, where the elbows stay soft. */
export function createLongArmsStandard(cue: string): Standard {
  return {
    ...createStraightArmsStandard(BEFORE_REP, cue),
    requirement: 'Each rep starts from long arms',
    criteria: [
      requireAtLeast(135, createMetric('max', STRAIGHTER_ELBOW_ANGLE, BEFORE_REP), { tolerance: 12 }),
    ],
  };
}

export function createHandsLeadFault(cue: string): Check {
  return {
    id: 'handsLead',
    label: 'Elbows lead',
    category: 'posture',
    severity: 2,
    criteria: [requireAtMost(18, createMetric('median', WRIST_OVER_ELBOW, AT_TURN), { tolerance: 8 })],
    missed: {
      title: 'Lead with your elbows',
      finding: 'had your hands above your elbows by {measured} of your torso’s length',
      cue,
    },
    met: { title: 'Elbows lead', finding: 'led the pull with your elbows', cue: 'Keep your elbows high.' },
  };
}

export function createHipTravelFault(limitPercent: number, title: string, cue: string): Check {
  return {
    id: 'hipsTravel',
    label: 'Still hips',
    category: 'control',
    severity: 2,
    criteria: [
      requireAtMost(limitPercent, createMetric('spread', HIP_POSITION, WHOLE_REP), {
        tolerance: 10,
        views: SIDE_OR_OBLIQUE_VIEW,
      }),
    ],
    missed: { title, finding: 'moved your hips back and forth by {measured} of your torso’s length', cue },
    met: { finding: 'kept your hips in place' },
  };
}

/** `unevenArms` for outstretched arms, where the same difference in height makes a smaller angle. */
export function createUnevenWideArmsFault(cue: string): Check {
  const fault = createUnevenArmsFault(AT_TURN, cue);
  return { ...fault, criteria: [{ ...fault.criteria[0], limit: 7, tolerance: 4 }] };
}
