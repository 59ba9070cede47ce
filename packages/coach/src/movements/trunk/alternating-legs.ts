import {
  AROUND_TURN,
  AT_TURN,
  HORIZONTAL,
  SIDE_OR_OBLIQUE_VIEW,
  TO_TURN,
  WHOLE_REP,
  createBentLegsFault,
  createConcentricFirstPhases,
  createEccentricFirstPhases,
  createFastLoweringFault,
  createMetric,
  createRangeToStandard,
  requireAtMost,
} from '../../checks';
import {
  FOOT_HEIGHT_DIFFERENCE,
  HIGHER_THIGH_ELEVATION,
  KNEE_HEIGHT_DIFFERENCE,
  LOWER_THIGH_ELEVATION,
  THIGH_ELEVATION,
  THIGH_SPLIT,
} from '../../measures';
import { defineMovement, type Standard, type PostureRule } from '../../movement';
import { createChestLiftStandard } from './superman';

// Each side counts as one rep. The signals compare the legs, so they are unaffected by left-right swaps.

const ON_THE_BACK: PostureRule[] = [HORIZONTAL, { measure: HIGHER_THIGH_ELEVATION, min: 85 }];

const LEG_REACH_STANDARD: Standard = {
  id: 'fullReachRequired',
  label: 'Leg reach',
  requirement: 'One leg reaches out low; each side counts as one rep',
  category: 'range',
  severity: 5,
  criteria: [requireAtMost(132, createMetric('min', LOWER_THIGH_ELEVATION, AROUND_TURN), { tolerance: 8 })],
  missed: {
    title: 'Reach your leg further',
    finding: 'stopped with your leg about {margin} too high',
    cue: 'Reach your heel away until it hovers above the floor.',
  },
  met: { title: 'Long reach', finding: 'reached your leg out low', cue: 'Keep your abs tight as you reach.' },
};

export const DEAD_BUG = defineMovement({
  pattern: 'other',
  signal: [
    { measure: THIGH_SPLIT, start: 12, target: 80 },
    { measure: KNEE_HEIGHT_DIFFERENCE, start: 3, target: 50 },
  ],
  posture: ON_THE_BACK,
  range: createRangeToStandard(LEG_REACH_STANDARD, 195),
  phases: createEccentricFirstPhases('reach', 'return'),
  standards: [LEG_REACH_STANDARD],
  faults: [
    createBentLegsFault(AT_TURN, 'Straighten the moving leg as it lowers.'),
    createFastLoweringFault(TO_TURN, 'Breathe out and reach slowly.'),
  ],
});

export const BICYCLE_CRUNCH = defineMovement({
  ...DEAD_BUG,
  sampleRateHz: 10,
  maxRestMs: 300,
  faults: [
    {
      ...createChestLiftStandard('max', 'Keep your shoulder blades off the floor as you turn.'),
      id: 'shouldersDown',
      severity: 3,
    },
    createBentLegsFault(AT_TURN, 'Push each leg out straight.'),
  ],
});

export const FLUTTER_KICK = defineMovement({
  pattern: 'other',
  kind: 'cyclic',
  sampleRateHz: 15,
  signal: [{ measure: FOOT_HEIGHT_DIFFERENCE, start: 5, target: 35 }],
  maxRestMs: 200,
  posture: ON_THE_BACK,
  range: { metric: createMetric('max', FOOT_HEIGHT_DIFFERENCE, AROUND_TURN), start: 0, target: 16 },
  phases: createConcentricFirstPhases('kick', 'switch'),
  faults: [
    createBentLegsFault(WHOLE_REP, 'Kick from your hips, with straight knees.'),
    {
      id: 'legsTooHigh',
      label: 'Leg height',
      category: 'range',
      severity: 2,
      criteria: [
        requireAtMost(128, createMetric('median', THIGH_ELEVATION, WHOLE_REP), {
          tolerance: 8,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Lower your legs',
        finding: 'held your legs about {margin} too high',
        cue: 'Take your legs as low as you can while your lower back stays down.',
      },
      met: {
        title: 'Low legs',
        finding: 'kept your legs close to the floor',
        cue: 'Keep your ribs pulled down.',
      },
    },
  ],
});
