import {
  AROUND_TURN,
  BEFORE_REP,
  FROM_TURN,
  HIPS_IN_PLACE,
  SIDE_VIEW,
  blendTermsByView,
  createConcentricFirstPhases,
  createFastLoweringFault,
  createMetric,
  createRangeToStandard,
  createShortStretchFault,
  createTrunkSwingFault,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import { ANKLE_OVER_KNEE, KNEE_ANGLE, SHIN_ELEVATION, THIGH_ELEVATION } from '../../measures';
import { defineMovement, type Standard, type SignalTerm } from '../../movement';

const LOCKOUT: Standard = {
  id: 'lockoutRequired',
  label: 'Extension',
  requirement: 'Knees close to straight at the top',
  category: 'range',
  severity: 5,
  criteria: [
    requireAtLeast(148, createMetric('max', KNEE_ANGLE, AROUND_TURN), { tolerance: 10, views: SIDE_VIEW }),
    requireAtLeast(58, createMetric('max', SHIN_ELEVATION, AROUND_TURN), { tolerance: 14 }),
  ],
  missed: {
    title: 'Straighten your legs',
    finding: 'stopped about {margin} short of the top',
    cue: 'Lift until your knees are straight, and squeeze your quads.',
  },
  met: {
    title: 'Full extension',
    finding: 'straightened your knees at the top',
    cue: 'Keep squeezing at the top.',
  },
};

/** A seated athlete's shins, from hanging to level. */
export const SHINS_RISING: SignalTerm = { measure: ANKLE_OVER_KNEE, start: -72, target: -12 };
export const KNEES_OPENING = blendTermsByView({
  side: { measure: KNEE_ANGLE, start: 90, target: 165 },
  front: SHINS_RISING,
});

export const LEG_EXTENSION = defineMovement({
  pattern: 'other',
  canBeUnilateral: true,
  signal: [SHINS_RISING, KNEES_OPENING],
  posture: [{ measure: THIGH_ELEVATION, min: 40 }],
  requirements: [HIPS_IN_PLACE],
  unreturnedCycle: 'rep',
  range: createRangeToStandard(LOCKOUT, 70),
  phases: createConcentricFirstPhases('extension', 'lowering'),
  standards: [LOCKOUT],
  faults: [
    createShortStretchFault(
      requireAtMost(115, createMetric('min', KNEE_ANGLE, BEFORE_REP), { tolerance: 8, views: SIDE_VIEW }),
      'started with your knees already open to about {measured}',
      'Lower until your knees make a right angle.',
    ),
    createTrunkSwingFault(14, 'Hold on and keep your back against the seat.'),
    createFastLoweringFault(FROM_TURN, 'Take two seconds to lower your feet.'),
  ],
});
