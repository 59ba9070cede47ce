import {
  AROUND_TURN,
  AT_TURN,
  BEFORE_REP,
  SIDE_VIEW,
  createBentLegsFault,
  createConcentricFirstPhases,
  createMetric,
  createRangeToStandard,
  createShortStretchFault,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import { HIGHER_THIGH_ELEVATION, HIP_ANGLE, THIGH_ELEVATION, TRUNK_TILT } from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const LEGS_UP: Standard = {
  id: 'legHeightRequired',
  label: 'Leg height',
  requirement: 'Legs lifted well off the floor',
  category: 'range',
  severity: 5,
  criteria: [requireAtLeast(128, createMetric('max', HIGHER_THIGH_ELEVATION, AROUND_TURN), { tolerance: 8 })],
  missed: {
    title: 'Lift your legs higher',
    finding: 'stopped with your legs about {margin} too low',
    cue: 'Bring your feet up to meet your hands above your hips.',
  },
  met: { title: 'Full fold', finding: 'brought your legs well up', cue: 'Keep meeting in the middle.' },
};

export const V_UP = defineMovement({
  pattern: 'other',
  sampleRateHz: 7.5,
  signal: [
    { measure: HIGHER_THIGH_ELEVATION, start: 96, target: 148 },
    { measure: TRUNK_TILT, start: 86, target: 45 },
  ],
  posture: [{ measure: THIGH_ELEVATION, min: 55 }],
  range: createRangeToStandard(LEGS_UP, 75),
  phases: createConcentricFirstPhases('fold', 'lowering'),
  standards: [
    LEGS_UP,
    {
      id: 'shouldersUpRequired',
      label: 'Trunk height',
      requirement: 'Upper back lifted off the floor',
      category: 'range',
      severity: 4,
      criteria: [requireAtMost(70, createMetric('min', TRUNK_TILT, AROUND_TURN), { tolerance: 8 })],
      missed: {
        title: 'Lift your chest',
        finding: 'kept your trunk about {margin} too low',
        cue: 'Sit up towards your feet as your legs rise.',
      },
      met: { finding: 'lifted your shoulders well off the floor' },
    },
  ],
  faults: [
    createBentLegsFault(AT_TURN, 'Lock your knees and point your toes.'),
    createShortStretchFault(
      requireAtLeast(148, createMetric('max', HIP_ANGLE, BEFORE_REP), { tolerance: 8, views: SIDE_VIEW }),
      'started with your hips still folded to about {measured}',
      'Open out long between reps.',
    ),
  ],
});
