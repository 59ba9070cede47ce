import {
  AT_TURN,
  SIDE_OR_OBLIQUE_VIEW,
  TO_TURN,
  WAY_OUT,
  createBarDriftFault,
  createHipsRiseFirstFault,
  createMetric,
  createSquatDepthStandard,
  makeOptional,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  ELAPSED_TIME,
  ELBOW_ANGLE,
  FOOT_POSITION,
  HIP_ANGLE,
  SHOULDER_OVER_KNEE,
  SQUAT_DEPTH,
  STANDING_HIP_ANGLE,
  THIGH_ELEVATION,
  WRIST_OVER_ANKLE,
  WRIST_OVER_KNEE,
  WRIST_OVER_SHOULDER,
} from '../../measures';
import type { Check, Standard, PositionRule, PhaseRule, MetricRule } from '../../movement';

// The snatch and the clean share their pull. Their signal, the wrists' height over the shoulders, rises only
// in the turnover, so the pull before it and the recovery after it are found by position rules.

export const PULL_POSITIONS: PositionRule[] = [
  {
    position: 'extension',
    metric: createMetric('max', SHOULDER_OVER_KNEE, ['start', 'outbound']),
    pick: 'first',
    match: 3,
  },
  {
    position: 'start',
    metric: createMetric('min', WRIST_OVER_ANKLE, ['restStart', 'extension']),
    pick: 'last',
    match: 12,
  },
  {
    position: 'knee',
    metric: createMetric('min', WRIST_OVER_KNEE, ['start', 'extension']),
    pick: 'last',
    match: { max: 15 },
  },
];

/** Dropping the bar is no part of the lift or of its bar path. */
const ENDS_BEFORE_DROP: PositionRule = {
  position: 'end',
  metric: createMetric('max', ELAPSED_TIME, AT_TURN),
  pick: 'last',
  match: 0,
};

/** The lowest point of the catch, and the stand after it, both before `until`. */
export function createCatchPositions(until: 'departure' | 'dip'): PositionRule[] {
  return [
    {
      position: 'turn',
      metric: createMetric('max', SQUAT_DEPTH, ['arrival', until]),
      pick: 'first',
      match: 3,
    },
    { position: 'stand', metric: createMetric('min', SQUAT_DEPTH, ['turn', until]), pick: 'first', match: 8 },
    {
      position: 'bottom',
      metric: createMetric('max', SQUAT_DEPTH, ['turn', 'stand']),
      pick: 'last',
      match: 5,
    },
    ENDS_BEFORE_DROP,
  ];
}

const BAR_HEIGHT = createMetric('max', WRIST_OVER_SHOULDER, AT_TURN);

/** A muscle variant has no catch to find, so `turn` and `stand` bound the time at the bar's full height. */
export const MUSCLE_LIFT_POSITIONS: PositionRule[] = [
  ...PULL_POSITIONS,
  { position: 'turn', metric: BAR_HEIGHT, pick: 'first', match: 12 },
  { position: 'stand', metric: BAR_HEIGHT, pick: 'last', match: 12 },
];

const RECEIVING_PHASES: PhaseRule[] = [
  { name: 'turnover', window: ['extension', 'arrival'], action: 'concentric' },
  { name: 'catch', window: ['arrival', 'bottom'], action: 'eccentric' },
  { name: 'recovery', window: ['bottom', 'stand'], action: 'concentric' },
];

export const FLOOR_LIFT_PHASES: PhaseRule[] = [
  { name: 'first pull', window: ['start', 'knee'], action: 'concentric' },
  { name: 'second pull', window: ['knee', 'extension'], action: 'concentric' },
  ...RECEIVING_PHASES,
];

export const HANG_LIFT_PHASES: PhaseRule[] = [
  { name: 'second pull', window: ['start', 'extension'], action: 'concentric' },
  ...RECEIVING_PHASES,
];

/** `phases` of a muscle variant, whose turnover lasts until the bar is at its full height. */
export function omitCatchPhases(phases: PhaseRule[]): PhaseRule[] {
  return [
    ...phases.filter((phase) => !RECEIVING_PHASES.includes(phase)),
    { name: 'turnover', window: ['extension', 'turn'], action: 'concentric' },
  ];
}

export const STARTS_BELOW_KNEE: MetricRule = {
  metric: createMetric('min', WRIST_OVER_KNEE, ['restStart', 'extension']),
  max: 45,
};
export const STARTS_WITH_HIP_DRIVE: MetricRule = {
  metric: createMetric('min', STANDING_HIP_ANGLE, ['restStart', 'stand']),
  max: 160,
};
export const STANDS_UP: MetricRule = {
  metric: createMetric('min', SQUAT_DEPTH, ['turn', 'departure']),
  max: 60,
};

export const CATCH_DEPTH = makeOptional(createSquatDepthStandard(['outbound', 'stand']));

export const NO_REBEND: Standard = {
  id: 'noRebendRequired',
  label: 'No re-bend',
  requirement: 'Knees stay straight after the extension',
  category: 'control',
  severity: 4,
  criteria: [
    requireAtMost(35, createMetric('median', THIGH_ELEVATION, ['arrival', 'arrival']), { tolerance: 10 }),
  ],
  missed: {
    title: 'Stay tall',
    finding: 'dipped under the bar until your thighs were {measured} from vertical',
    cue: 'Keep your legs locked and turn the bar over with your arms.',
  },
  met: {
    title: 'Stayed tall',
    finding: 'turned the bar over without dipping under it',
    cue: 'Keep your legs long after the extension.',
  },
};

export const HIPS_RISE_IN_FIRST_PULL = createHipsRiseFirstFault(
  ['start', 'knee'],
  'Push with your legs and hold your back angle to the knee.',
);

export const EARLY_ARM_BEND: Check = {
  id: 'earlyArmBend',
  label: 'Long arms',
  category: 'control',
  severity: 2,
  criteria: [
    requireAtLeast(140, createMetric('median', ELBOW_ANGLE, ['start', 'extension']), { tolerance: 12 }),
  ],
  missed: {
    title: 'Keep your arms long',
    finding: 'pulled with your elbows bent to about {measured} before your hips opened',
    cue: 'Keep your arms loose until your hips have finished.',
  },
  met: {
    title: 'Long arms',
    finding: 'kept your arms straight through the pull',
    cue: 'Keep letting your legs do the lifting.',
  },
};

export const SECOND_PULL_FAULTS: Check[] = [
  EARLY_ARM_BEND,
  {
    id: 'incompleteExtension',
    label: 'Extension',
    category: 'range',
    severity: 3,
    criteria: [
      requireAtLeast(155, createMetric('max', HIP_ANGLE, ['knee', 'arrival']), {
        tolerance: 12,
        views: SIDE_OR_OBLIQUE_VIEW,
      }),
    ],
    missed: {
      title: 'Finish the pull',
      finding: 'opened your hips to only about {measured} before going under',
      cue: 'Stand all the way up before you pull under.',
    },
    met: {
      title: 'Full extension',
      finding: 'opened your hips fully before going under',
      cue: 'Keep finishing tall.',
    },
  },
  {
    id: 'jumpsForward',
    label: 'Landing',
    category: 'control',
    severity: 2,
    criteria: [
      requireAtMost(22, createMetric('change', FOOT_POSITION, TO_TURN), {
        tolerance: 10,
        views: SIDE_OR_OBLIQUE_VIEW,
      }),
    ],
    missed: {
      title: 'Land where you started',
      finding: 'jumped forward by {measured} of your torso’s length',
      cue: 'Stay over your whole foot and jump straight up.',
    },
    met: { finding: 'landed without jumping forward' },
  },
  createBarDriftFault(45, WAY_OUT, 'Sweep the bar in and keep it close as you pull under.'),
];
