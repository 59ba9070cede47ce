import {
  AROUND_TURN,
  BEFORE_REP,
  FROM_TURN,
  createConcentricFirstPhases,
  createFastLoweringFault,
  createMetric,
  createRangeToStandard,
  createStraightArmsStandard,
  createTrunkSwingFault,
  createUnevenArmsFault,
  createUpperArmDriftFault,
  requireAtLeast,
} from '../../checks';
import { ELBOW_ANGLE, FOREARM_ELEVATION, UPPER_ARM_ELEVATION, WRIST_OVER_SHOULDER } from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const HEIGHT: Standard = {
  id: 'fullCurlRequired',
  label: 'Curl height',
  requirement: 'Forearms curled well past horizontal',
  category: 'range',
  severity: 5,
  criteria: [requireAtLeast(120, createMetric('max', FOREARM_ELEVATION, AROUND_TURN), { tolerance: 12 })],
  missed: {
    title: 'Curl all the way up',
    finding: 'stopped about {margin} short of the top',
    cue: 'Curl until your hands are close to your shoulders.',
  },
  met: { title: 'Full curl', finding: 'came all the way up', cue: 'Keep squeezing at the top.' },
};

export const CURL = defineMovement({
  pattern: 'pull',
  isStationary: true,
  testedOnRealFootage: true,
  canBeUnilateral: true,
  signal: [
    { measure: FOREARM_ELEVATION, start: 20, target: 145 },
    { measure: WRIST_OVER_SHOULDER, start: -95, target: -10 },
  ],
  posture: [{ measure: UPPER_ARM_ELEVATION, max: 115 }],
  unreturnedCycle: 'rep_if_similar',
  range: createRangeToStandard(HEIGHT, 10),
  phases: createConcentricFirstPhases('curl', 'lowering'),
  standards: [
    HEIGHT,
    {
      ...createStraightArmsStandard(BEFORE_REP, 'Lower until your arms are long before you curl again.'),
      criteria: [requireAtLeast(138, createMetric('max', ELBOW_ANGLE, BEFORE_REP), { tolerance: 12 })],
    },
  ],
  faults: [
    createTrunkSwingFault(14, 'Stand tall and don’t rock to start the curl.'),
    createUpperArmDriftFault(40, 'Pin your elbows to your sides.'),
    createUnevenArmsFault(AROUND_TURN, 'Curl both hands up at the same speed.'),
    createFastLoweringFault(FROM_TURN, 'Take two seconds to lower the weight.'),
  ],
});
