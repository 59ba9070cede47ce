import {
  HANDS_BELOW_SHOULDERS,
  HEAD_DROP,
  SIDE_OR_OBLIQUE_VIEW,
  WHOLE_REP,
  createBentArmsFault,
  createMetric,
  createRangeToStandard,
  getCheck,
  replaceCue,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import { HIP_OVER_SHOULDER, TRUNK_TILT } from '../../measures';
import { defineMovement, type Standard } from '../../movement';
import { MOUNTAIN_CLIMBER } from '../cyclic/running';
import { CARRY } from './carry';

const LOW_HIPS: Standard = {
  id: 'lowHipsRequired',
  label: 'Hip height',
  requirement: 'Hips about level with the shoulders',
  category: 'posture',
  severity: 5,
  criteria: [
    requireAtMost(35, createMetric('median', HIP_OVER_SHOULDER, WHOLE_REP), {
      tolerance: 12,
      views: SIDE_OR_OBLIQUE_VIEW,
    }),
  ],
  missed: {
    title: 'Lower your hips',
    finding: 'had your hips {measured} of your torso’s length above your shoulders',
    cue: 'Bend your knees until they hover just above the floor.',
  },
  met: { title: 'Level hips', finding: 'kept your hips low', cue: 'Keep taking small steps.' },
};

export const BEAR_CRAWL = defineMovement({
  pattern: 'other',
  kind: 'hold',
  sampleRateHz: 5,
  signal: [{ measure: TRUNK_TILT, start: 0, target: 90 }],
  posture: [{ measure: TRUNK_TILT, min: 55 }, HANDS_BELOW_SHOULDERS],
  range: createRangeToStandard(LOW_HIPS, 130),
  phases: [{ name: 'crawl', window: WHOLE_REP, action: 'isometric' }],
  standards: [LOW_HIPS],
  faults: [HEAD_DROP, createBentArmsFault(135, WHOLE_REP, 'Push the floor away with long arms.')],
});

const LEAN: Standard = {
  id: 'forwardLeanRequired',
  label: 'Body angle',
  requirement: 'Driving with the trunk leaning into the sled',
  category: 'posture',
  severity: 5,
  criteria: [
    requireAtLeast(35, createMetric('median', TRUNK_TILT, WHOLE_REP), {
      tolerance: 6,
      views: SIDE_OR_OBLIQUE_VIEW,
    }),
  ],
  missed: {
    title: 'Get lower',
    finding: 'leaned only about {measured}',
    cue: 'Walk your feet back and put your weight into the handles.',
  },
  met: {
    title: 'Strong body angle',
    finding: 'leaned about {measured} into the sled',
    cue: 'Keep driving from low down.',
  },
};

export const SLED_PUSH = defineMovement({
  ...BEAR_CRAWL,
  posture: [{ measure: TRUNK_TILT, min: 16, max: 125 }],
  requirements: CARRY.requirements,
  range: createRangeToStandard(LEAN, 0),
  phases: [{ name: 'push', window: WHOLE_REP, action: 'isometric' }],
  standards: [LEAN],
  faults: [
    replaceCue(getCheck(MOUNTAIN_CLIMBER.faults, 'hipsPike'), 'Drop your hips and drive through your legs.'),
    replaceCue(HEAD_DROP, 'Look at the floor just ahead of the sled.'),
  ],
});
