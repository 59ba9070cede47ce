import {
  AROUND_TURN,
  BEFORE_REP,
  HIPS_IN_PLACE,
  HORIZONTAL,
  SIDE_OR_OBLIQUE_VIEW,
  SIDE_VIEW,
  TO_TURN,
  WAY_OUT,
  blendTermsByView,
  createConcentricFirstPhases,
  createEccentricFirstPhases,
  createFastLoweringFault,
  createFastReturnFault,
  createMetric,
  createRangeToStandard,
  createShortStretchFault,
  createTrunkSwingFault,
  requireAtLeast,
  requireAtMost,
  reverseTerm,
} from '../../checks';
import {
  ANKLE_OVER_KNEE,
  HIP_ANGLE,
  KNEE_ANGLE,
  SHIN_ELEVATION,
  THIGH_ELEVATION,
  TRUNK_TILT,
} from '../../measures';
import { defineMovement, type Check, type Standard, type Movement, type SignalTerm } from '../../movement';
import { KNEES_OPENING, LEG_EXTENSION, SHINS_RISING } from './leg-extension';

const CURL_RANGE: Standard = {
  id: 'fullCurlRequired',
  label: 'Curl range',
  requirement: 'Knees bent to about a right angle',
  category: 'range',
  severity: 5,
  criteria: [
    requireAtMost(105, createMetric('min', KNEE_ANGLE, AROUND_TURN), {
      tolerance: 10,
      views: SIDE_OR_OBLIQUE_VIEW,
    }),
  ],
  missed: {
    title: 'Curl all the way',
    finding: 'bent your knees to only about {measured}',
    cue: 'Pull your heels as close to your glutes as you can.',
  },
  met: {
    title: 'Full curl',
    finding: 'bent your knees to about {measured}',
    cue: 'Keep squeezing your hamstrings.',
  },
};

const CURL_FAULTS: Check[] = [
  createShortStretchFault(
    requireAtLeast(140, createMetric('max', KNEE_ANGLE, BEFORE_REP), { tolerance: 10, views: SIDE_VIEW }),
    'started with your knees still bent to about {measured}',
    'Let your legs go almost straight before you curl again.',
  ),
  createFastReturnFault('Take two seconds to let your legs straighten.'),
];

function createCurlSignal(heelHeight: SignalTerm): Movement['signal'] {
  return [
    heelHeight,
    blendTermsByView({ side: { measure: KNEE_ANGLE, start: 165, target: 75 }, front: heelHeight }),
  ];
}

export const LYING_LEG_CURL = defineMovement({
  pattern: 'other',
  canBeUnilateral: true,
  signal: createCurlSignal({ measure: ANKLE_OVER_KNEE, start: 0, target: 68 }),
  posture: [HORIZONTAL, { measure: THIGH_ELEVATION, min: 40 }],
  requirements: [HIPS_IN_PLACE],
  range: createRangeToStandard(CURL_RANGE, 185),
  phases: createConcentricFirstPhases('curl', 'return'),
  standards: [CURL_RANGE],
  faults: [
    {
      id: 'hipsLift',
      label: 'Hips down',
      category: 'posture',
      severity: 3,
      criteria: [
        requireAtMost(22, createMetric('fall', HIP_ANGLE, TO_TURN), { tolerance: 6, views: SIDE_VIEW }),
      ],
      missed: {
        title: 'Keep your hips down',
        finding: 'lifted your hips into a bend of a further {measured}',
        cue: 'Press your hips down as you curl.',
      },
      met: { title: 'Hips stay down', finding: 'kept your hips down', cue: 'Keep moving only at the knee.' },
    },
    ...CURL_FAULTS,
  ],
});

export const SEATED_LEG_CURL = defineMovement({
  ...LYING_LEG_CURL,
  signal: [reverseTerm(SHINS_RISING), reverseTerm(KNEES_OPENING)],
  posture: LEG_EXTENSION.posture,
  faults: [createTrunkSwingFault(14, 'Hold on and keep your trunk still as you curl.'), ...CURL_FAULTS],
});

export const STANDING_LEG_CURL = defineMovement({
  ...SEATED_LEG_CURL,
  signal: createCurlSignal({ measure: ANKLE_OVER_KNEE, start: -72, target: 10 }),
  posture: [{ measure: THIGH_ELEVATION, max: 55 }],
});

const LEAN: Standard = {
  id: 'fullDepthRequired',
  label: 'Depth',
  requirement: 'Thighs lowered at least halfway to the floor',
  category: 'range',
  severity: 5,
  criteria: [requireAtLeast(45, createMetric('max', THIGH_ELEVATION, AROUND_TURN), { tolerance: 8 })],
  missed: {
    title: 'Lower further',
    finding: 'leaned only about {measured} from your knees',
    cue: 'Lean further from the knees; use a band for help if you need it.',
  },
  met: {
    title: 'Long range',
    finding: 'leaned about {measured} from your knees',
    cue: 'Keep owning that range.',
  },
};

/** Kneeling leans, forward or backward. */
export const NORDIC_CURL = defineMovement({
  pattern: 'hinge',
  signal: [
    { measure: THIGH_ELEVATION, start: 8, target: 65 },
    { measure: TRUNK_TILT, start: 8, target: 70 },
  ],
  posture: [{ measure: SHIN_ELEVATION, min: 50 }],
  range: createRangeToStandard(LEAN, -10),
  phases: createEccentricFirstPhases('lowering', 'return'),
  standards: [LEAN],
  faults: [
    {
      id: 'hipsFold',
      label: 'Straight hips',
      category: 'posture',
      severity: 3,
      criteria: [
        requireAtLeast(145, createMetric('median', HIP_ANGLE, WAY_OUT), { tolerance: 8, views: SIDE_VIEW }),
      ],
      missed: {
        title: 'Keep your hips open',
        finding: 'folded your hips to about {measured}',
        cue: 'Squeeze your glutes and stay straight from knees to shoulders.',
      },
      met: {
        title: 'Straight line',
        finding: 'stayed straight from knees to shoulders',
        cue: 'Keep your glutes tight.',
      },
    },
    createFastLoweringFault(TO_TURN, 'Resist for as long as you can on the way down.'),
  ],
});
