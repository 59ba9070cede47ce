import {
  AFTER_REP,
  AROUND_TURN,
  AT_TURN,
  FEET_PLANTED,
  FEET_STILL,
  SIDE_OR_OBLIQUE_VIEW,
  SIDE_VIEW,
  TO_TURN,
  WHOLE_REP,
  createBarDriftFault,
  createEccentricFirstPhases,
  createFastLoweringFault,
  createHipExtensionStandard,
  createLeanBackFault,
  createMetric,
  createRangeToStandard,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import { KNEE_ANGLE, MORE_OPEN_HIP_ANGLE, STANDING_HIP_ANGLE, TRUNK_TILT } from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const DEPTH: Standard = {
  id: 'hingeDepthRequired',
  label: 'Hinge depth',
  requirement: 'Trunk hinged at least halfway to horizontal',
  category: 'range',
  severity: 4,
  criteria: [requireAtLeast(48, createMetric('max', TRUNK_TILT, AROUND_TURN), { tolerance: 8 })],
  missed: {
    title: 'Hinge deeper',
    finding: 'hinged only about {measured} from upright',
    cue: 'Push your hips back until your hamstrings are fully stretched.',
  },
  met: {
    title: 'Deep hinge',
    finding: 'hinged to about {measured} from upright',
    cue: 'Keep sending your hips back that far.',
  },
};

export const ROMANIAN_DEADLIFT = defineMovement({
  pattern: 'hinge',
  testedOnRealFootage: true,
  signal: [{ measure: TRUNK_TILT, start: 8, target: 62 }],
  requirements: FEET_PLANTED,
  // Leaning back tilts the trunk too, but does not close the hips.
  partialRequirements: [
    ...FEET_STILL,
    { metric: createMetric('min', STANDING_HIP_ANGLE, AT_TURN), max: 175 },
  ],
  range: createRangeToStandard(DEPTH, 0),
  phases: createEccentricFirstPhases('hinge', 'stand'),
  standards: [DEPTH, { ...createHipExtensionStandard(AFTER_REP), severity: 4 }],
  faults: [
    {
      id: 'kneesBend',
      label: 'Hinge, not squat',
      category: 'posture',
      severity: 3,
      criteria: [
        requireAtLeast(128, createMetric('median', KNEE_ANGLE, AT_TURN), {
          tolerance: 8,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Hinge, don’t squat',
        finding: 'bent your knees to about {measured}',
        cue: 'Keep a soft, fixed knee and send your hips back.',
      },
      met: {
        title: 'True hinge',
        finding: 'kept your knees at about {measured} at the bottom',
        cue: 'Keep moving from your hips.',
      },
    },
    createLeanBackFault(
      15,
      AFTER_REP,
      'Stop when you are tall; squeeze your glutes instead of leaning back.',
    ),
    createFastLoweringFault(TO_TURN, 'Take two seconds to hinge and feel the stretch.'),
    createBarDriftFault(28, WHOLE_REP, 'Slide the bar down your thighs and keep it against your legs.'),
  ],
});

/** The load is on the shoulders, so it travels in an arc. */
export const GOOD_MORNING = defineMovement({
  ...ROMANIAN_DEADLIFT,
  faults: ROMANIAN_DEADLIFT.faults.filter(({ id }) => id !== 'barDrifts'),
});

export const SINGLE_LEG_DEADLIFT = defineMovement({
  ...ROMANIAN_DEADLIFT,
  testedOnRealFootage: false,
  requirements: [],
  partialRequirements: [],
  standards: [
    DEPTH,
    {
      ...createHipExtensionStandard(AFTER_REP),
      severity: 4,
      criteria: [requireAtMost(20, createMetric('min', TRUNK_TILT, AFTER_REP), { tolerance: 8 })],
    },
  ],
  faults: [
    {
      id: 'rearLegDrops',
      label: 'Back leg in line',
      category: 'posture',
      severity: 2,
      criteria: [
        requireAtLeast(145, createMetric('median', MORE_OPEN_HIP_ANGLE, AT_TURN), {
          tolerance: 10,
          views: SIDE_VIEW,
        }),
      ],
      missed: {
        title: 'Lift your back leg',
        finding: 'let your back leg hang about {margin} too low',
        cue: 'Reach your heel back, so that leg and trunk tip as one.',
      },
      met: {
        title: 'Long line',
        finding: 'kept your back leg in line with your trunk',
        cue: 'Keep reaching through your heel.',
      },
    },
    createFastLoweringFault(TO_TURN, 'Tip forward slowly and own your balance.'),
  ],
});
