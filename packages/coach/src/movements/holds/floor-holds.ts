import {
  FRONT_OR_OBLIQUE_VIEW,
  HOLD_PHASES,
  WHOLE_REP,
  createBentLegsFault,
  createMetric,
  createRangeToStandard,
  getCheck,
  replaceCue,
} from '../../checks';
import { ANKLE_OVER_HIP, HIP_SAG, THIGH_ELEVATION, TRUNK_TILT } from '../../measures';
import { defineMovement, type Standard } from '../../movement';
import { FLUTTER_KICK } from '../trunk/alternating-legs';
import { createChestLiftStandard } from '../trunk/superman';
import { PLANK } from './plank';

/** The camera faces the chest, which is the front view. */
function restrictToFrontView(standard: Standard): Standard {
  return { ...standard, criteria: [{ ...standard.criteria[0], views: FRONT_OR_OBLIQUE_VIEW }] };
}

export const SIDE_PLANK = defineMovement({
  ...PLANK,
  bestView: 'front',
  testedOnRealFootage: false,
  range: { metric: createMetric('median', HIP_SAG, WHOLE_REP), start: 90, target: 14 },
  standards: [
    restrictToFrontView(
      replaceCue(
        getCheck(PLANK.standards, 'noSagRequired'),
        'Push the floor away and lift your bottom hip into line.',
      ),
    ),
  ],
  faults: [
    { ...restrictToFrontView(getCheck(PLANK.standards, 'noPikeRequired')), id: 'hipsPike', severity: 2 },
  ],
});

const SHOULDERS_UP = createChestLiftStandard('median', 'Curl up until your shoulder blades leave the floor.');

export const HOLLOW_HOLD = defineMovement({
  pattern: 'other',
  kind: 'hold',
  sampleRateHz: 3,
  signal: [{ measure: THIGH_ELEVATION, start: 0, target: 110 }],
  posture: [
    { measure: TRUNK_TILT, min: 20, max: 110 },
    { measure: ANKLE_OVER_HIP, min: 10 },
  ],
  range: createRangeToStandard(SHOULDERS_UP, -40),
  phases: HOLD_PHASES,
  standards: [SHOULDERS_UP],
  faults: [
    createBentLegsFault(WHOLE_REP, 'Lock your knees and point your toes.'),
    getCheck(FLUTTER_KICK.faults, 'legsTooHigh'),
  ],
});

export const ARCH_HOLD = defineMovement({
  ...HOLLOW_HOLD,
  standards: [replaceCue(SHOULDERS_UP, 'Squeeze your back and lift your chest off the floor.')],
  faults: [createBentLegsFault(WHOLE_REP, 'Lift from your glutes, with straight knees.')],
});
