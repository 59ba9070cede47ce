import {
  HANDS_OVERHEAD,
  HOLD_PHASES,
  SIDE_VIEW,
  UPRIGHT,
  WHOLE_REP,
  createBentArmsFault,
  createBentLegsFault,
  createHipTravelFault,
  createMetric,
  createRangeToStandard,
  getCheck,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  ANKLE_OVER_HIP,
  ARM_REACH,
  BODY_ANGLE,
  ELBOW_ANGLE,
  THIGH_ELEVATION,
  TRUNK_TILT,
  UPPER_ARM_ELEVATION,
} from '../../measures';
import { defineMovement, type Standard } from '../../movement';
import { HANDSTAND_PUSH_UP } from '../press/handstand-push-up';

export function createLockedArmsStandard(cue: string): Standard {
  return {
    id: 'straightArmsRequired',
    label: 'Straight arms',
    requirement: 'Elbows straight throughout',
    category: 'range',
    severity: 5,
    criteria: [requireAtLeast(148, createMetric('median', ELBOW_ANGLE, WHOLE_REP), { tolerance: 10 })],
    missed: { title: 'Straighten your arms', finding: 'held your elbows at about {measured}', cue },
    met: { title: 'Straight arms', finding: 'kept your elbows straight', cue: 'Keep your arms long.' },
  };
}

const HANGING_ARMS = createLockedArmsStandard('Let your elbows go completely straight.');

export const DEAD_HANG = defineMovement({
  pattern: 'pull',
  kind: 'hold',
  sampleRateHz: 3,
  signal: [{ measure: UPPER_ARM_ELEVATION, start: 0, target: 165 }],
  posture: [UPRIGHT, HANDS_OVERHEAD],
  range: createRangeToStandard(HANGING_ARMS, 0),
  phases: HOLD_PHASES,
  standards: [HANGING_ARMS],
  faults: [
    createHipTravelFault(55, 'Stop the swing', 'Brace your abs and hold your feet slightly in front.'),
  ],
});

export const HANDSTAND_HOLD = defineMovement({
  ...DEAD_HANG,
  pattern: 'press',
  signal: [{ measure: TRUNK_TILT, start: 90, target: 175 }],
  posture: [
    { measure: TRUNK_TILT, min: 135 },
    { measure: ANKLE_OVER_HIP, min: 40 },
  ],
  standards: [createLockedArmsStandard('Lock your elbows and push the floor away.')],
  faults: [
    {
      ...getCheck(HANDSTAND_PUSH_UP.faults, 'bodyArches'),
      criteria: [
        requireAtMost(200, createMetric('median', BODY_ANGLE, WHOLE_REP), { tolerance: 6, views: SIDE_VIEW }),
      ],
    },
    createBentLegsFault(WHOLE_REP, 'Squeeze your legs and reach your toes to the ceiling.'),
  ],
});

const THIGHS_LEVEL: Standard = {
  id: 'thighsLevelRequired',
  label: 'Leg height',
  requirement: 'Thighs close to level',
  category: 'range',
  severity: 5,
  criteria: [requireAtLeast(78, createMetric('median', THIGH_ELEVATION, WHOLE_REP), { tolerance: 8 })],
  missed: {
    title: 'Lift your legs',
    finding: 'held your thighs about {margin} too low',
    cue: 'Push down hard and lift your knees level with your hips.',
  },
  met: { title: 'Legs level', finding: 'held your thighs level', cue: 'Keep pushing your shoulders down.' },
};

export const L_SIT = defineMovement({
  pattern: 'other',
  kind: 'hold',
  sampleRateHz: 3,
  signal: [{ measure: THIGH_ELEVATION, start: 0, target: 90 }],
  posture: [UPRIGHT, { measure: THIGH_ELEVATION, min: 48 }, { measure: ARM_REACH, min: 75 }],
  range: createRangeToStandard(THIGHS_LEVEL, 0),
  phases: HOLD_PHASES,
  standards: [THIGHS_LEVEL],
  faults: [
    createBentLegsFault(WHOLE_REP, 'Lock your knees and point your toes.'),
    createBentArmsFault(150, WHOLE_REP, 'Lock your elbows.'),
  ],
});
