import {
  AROUND_TURN,
  AT_TURN,
  FEET_PLANTED,
  FEET_STILL,
  HORIZONTAL,
  SIDE_OR_OBLIQUE_VIEW,
  TO_TURN,
  WHOLE_REP,
  createBentArmsFault,
  createConcentricFirstPhases,
  createEccentricFirstPhases,
  createFastLoweringFault,
  createFastReturnFault,
  createHipSagFault,
  createHipTravelFault,
  createMetric,
  createRangeToStandard,
  requireAtLeast,
} from '../../checks';
import { HANDS_TO_KNEES_DISTANCE, THIGH_ELEVATION, TRUNK_TILT, WRIST_OVER_SHOULDER } from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const CURL_DOWN: Standard = {
  id: 'fullCurlRequired',
  label: 'Crunch range',
  requirement: 'Trunk curled well down towards the thighs',
  category: 'range',
  severity: 5,
  criteria: [
    requireAtLeast(28, createMetric('spread', TRUNK_TILT, WHOLE_REP), {
      tolerance: 6,
      views: SIDE_OR_OBLIQUE_VIEW,
    }),
  ],
  missed: {
    title: 'Curl further',
    finding: 'curled through only about {measured}',
    cue: 'Breathe out and bring your elbows towards your thighs.',
  },
  met: {
    title: 'Full crunch',
    finding: 'curled through about {measured}',
    cue: 'Keep bringing your ribs to your hips.',
  },
};

/** A crunch downward against a cable, band or machine. */
export const CABLE_CRUNCH = defineMovement({
  pattern: 'other',
  signal: [{ measure: TRUNK_TILT, start: 0, target: 42, baselineRadiusMs: 4000 }],
  requirements: FEET_PLANTED,
  partialRequirements: FEET_STILL,
  range: createRangeToStandard(CURL_DOWN, -15),
  phases: createConcentricFirstPhases('crunch', 'return'),
  standards: [CURL_DOWN],
  faults: [
    createHipTravelFault(
      30,
      'Keep your hips still',
      'Fix your hips and curl with your abs instead of sitting back.',
    ),
    createFastReturnFault('Uncurl slowly instead of being pulled up.'),
  ],
});

const REACH: Standard = {
  id: 'fullReachRequired',
  label: 'Reach',
  requirement: 'Rolled out until the hips are well ahead of the knees',
  category: 'range',
  severity: 5,
  criteria: [requireAtLeast(48, createMetric('max', THIGH_ELEVATION, AT_TURN), { tolerance: 8 })],
  missed: {
    title: 'Roll out further',
    finding: 'stopped with your thighs about {margin} too upright',
    cue: 'Let your hips travel forward with your hands.',
  },
  met: {
    title: 'Long reach',
    finding: 'rolled out to a long body',
    cue: 'Keep your ribs down at full reach.',
  },
};

export const AB_ROLLOUT = defineMovement({
  pattern: 'other',
  signal: [
    { measure: HANDS_TO_KNEES_DISTANCE, start: 90, target: 235 },
    { measure: WRIST_OVER_SHOULDER, start: -95, target: -40 },
  ],
  posture: [HORIZONTAL],
  unreturnedCycle: 'attempt',
  range: createRangeToStandard(REACH, -15),
  phases: createEccentricFirstPhases('roll out', 'return'),
  standards: [REACH],
  faults: [
    createHipSagFault('max', 'Tuck your tailbone, and go only as far as you can hold it.'),
    createBentArmsFault(135, AROUND_TURN, 'Lock your elbows and pull back with your abs and lats.'),
    createFastLoweringFault(TO_TURN, 'Take two seconds to roll out.'),
  ],
});
