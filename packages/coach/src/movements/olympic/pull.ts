import {
  AROUND_TURN,
  FEET_PLANTED,
  FEET_STILL,
  FROM_TURN,
  HANDS_BELOW_SHOULDERS,
  TO_TURN,
  WAY_OUT,
  createBarDriftFault,
  createHandsLeadFault,
  createHipExtensionStandard,
  createHipsRiseFirstFault,
  createLeanBackFault,
  createMetric,
  createRangeToStandard,
  replaceCue,
  requireAtLeast,
} from '../../checks';
import { SHOULDER_OVER_KNEE, WRIST_OVER_HIP, WRIST_OVER_KNEE, WRIST_OVER_SHOULDER } from '../../measures';
import { defineMovement, type Standard, type PhaseRule } from '../../movement';
import { DEADLIFT } from '../hinge/deadlift';
import { EARLY_ARM_BEND, HIPS_RISE_IN_FIRST_PULL } from './lift-parts';

const EXTENSION: Standard = {
  ...replaceCue(
    createHipExtensionStandard(AROUND_TURN),
    'Drive through the floor until you are as tall as you can be.',
  ),
  label: 'Extension',
};

const LIFT_PHASES: PhaseRule[] = [
  { name: 'first pull', window: ['start', 'knee'], action: 'concentric' },
  { name: 'second pull', window: ['knee', 'turn'], action: 'concentric' },
  { name: 'lowering', window: FROM_TURN, action: 'eccentric' },
];

/** Clean and snatch pulls. */
export const OLYMPIC_PULL = defineMovement({
  ...DEADLIFT,
  pattern: 'olympic',
  testedOnRealFootage: false,
  sampleRateHz: 10,
  posture: [HANDS_BELOW_SHOULDERS],
  positions: [
    ...DEADLIFT.positions,
    {
      position: 'extension',
      metric: createMetric('max', SHOULDER_OVER_KNEE, TO_TURN),
      pick: 'first',
      match: 8,
    },
    {
      position: 'knee',
      metric: createMetric('min', WRIST_OVER_KNEE, ['start', 'extension']),
      pick: 'last',
      match: { max: 15 },
    },
  ],
  range: createRangeToStandard(EXTENSION, 60),
  phases: LIFT_PHASES,
  standards: [EXTENSION],
  faults: [
    createHipsRiseFirstFault(['bottom', 'knee'], HIPS_RISE_IN_FIRST_PULL.missed.cue),
    EARLY_ARM_BEND,
    createLeanBackFault(26, AROUND_TURN, 'Finish up, not back.'),
    createBarDriftFault(35, WAY_OUT, 'Sweep the bar in and keep it close all the way up.'),
  ],
});

/** Each rep ends standing, so the last one has no way back. */
export const HANG_PULL = defineMovement({
  ...OLYMPIC_PULL,
  unreturnedCycle: 'rep',
  phases: [
    { name: 'second pull', window: WAY_OUT, action: 'concentric' },
    { name: 'lowering', window: FROM_TURN, action: 'eccentric' },
  ],
  faults: OLYMPIC_PULL.faults.filter(({ id }) => id !== 'hipsRiseFirst'),
});

const HEIGHT: Standard = {
  id: 'pullHeightRequired',
  label: 'Pull height',
  requirement: 'Weight pulled up to the chest',
  category: 'range',
  severity: 5,
  criteria: [requireAtLeast(-42, createMetric('max', WRIST_OVER_SHOULDER, AROUND_TURN), { tolerance: 10 })],
  missed: {
    title: 'Pull higher',
    finding: 'stopped about {margin} of an arm’s length too low',
    cue: 'Finish with your hips, then send your elbows high and outside.',
  },
  met: { title: 'Full height', finding: 'pulled the weight up to your chest', cue: 'Keep that fast finish.' },
};

export const HIGH_PULL = defineMovement({
  ...OLYMPIC_PULL,
  isStationary: true,
  bestView: 'oblique',
  signal: [
    { measure: WRIST_OVER_KNEE, start: -35, target: 145 },
    { measure: WRIST_OVER_HIP, start: -55, target: 70 },
  ],
  posture: [{ measure: WRIST_OVER_SHOULDER, max: 45 }],
  // Standing up with long arms is a set-up or a rest.
  requirements: [{ metric: HEIGHT.criteria[0].metric, min: -82 }, ...FEET_PLANTED],
  unreturnedCycle: 'rep',
  partialRequirements: FEET_STILL,
  range: createRangeToStandard(HEIGHT, -120),
  standards: [HEIGHT, { ...EXTENSION, severity: 4 }],
  faults: [
    ...OLYMPIC_PULL.faults,
    createHandsLeadFault('Keep your elbows above your hands, high and outside.'),
  ],
});
