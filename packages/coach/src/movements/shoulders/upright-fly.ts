import {
  AROUND_TURN,
  AT_TURN,
  BEFORE_REP,
  BODY_IN_PLACE,
  FEET_STILL,
  FRONT_OR_OBLIQUE_VIEW,
  FRONT_VIEW,
  SIDE_OR_OBLIQUE_VIEW,
  blendTermsByView,
  createConcentricFirstPhases,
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
  ELBOW_AHEAD_OF_SHOULDER,
  ELBOW_OVER_SHOULDER,
  ELBOW_SEPARATION,
  HAND_SEPARATION,
  TRUNK_TILT,
  WRIST_AHEAD_OF_SHOULDER,
} from '../../measures';
import { defineMovement, type Check, type Standard } from '../../movement';

const HANDS_CLOSING = blendTermsByView({
  side: { measure: WRIST_AHEAD_OF_SHOULDER, start: 15, target: 85 },
  front: { measure: HAND_SEPARATION, start: 220, target: 45 },
});
export const ELBOWS_CLOSING = blendTermsByView({
  side: { measure: ELBOW_AHEAD_OF_SHOULDER, start: 0, target: 50 },
  front: { measure: ELBOW_SEPARATION, start: 160, target: 80 },
});

const HANDS_TOGETHER: Standard = {
  id: 'handsTogetherRequired',
  label: 'Finish',
  requirement: 'Hands brought together in front',
  category: 'range',
  severity: 5,
  criteria: [
    requireAtMost(85, createMetric('min', HAND_SEPARATION, AROUND_TURN), {
      tolerance: 20,
      views: FRONT_OR_OBLIQUE_VIEW,
    }),
  ],
  missed: {
    title: 'Bring your hands together',
    finding: 'stopped with your hands {measured} of your torso’s length apart',
    cue: 'Squeeze until your hands almost touch.',
  },
  met: {
    title: 'Full squeeze',
    finding: 'brought your hands together',
    cue: 'Keep squeezing at the finish.',
  },
};

/** Cable, band and machine flies. */
export const UPRIGHT_FLY = defineMovement({
  pattern: 'press',
  isStationary: true,
  bestView: 'front',
  signal: [HANDS_CLOSING, ELBOWS_CLOSING],
  posture: [{ measure: TRUNK_TILT, max: 75 }],
  requirements: BODY_IN_PLACE,
  partialRequirements: FEET_STILL,
  range: createRangeToStandard(HANDS_TOGETHER, 270),
  phases: createConcentricFirstPhases('squeeze', 'return'),
  standards: [HANDS_TOGETHER],
  faults: [
    createShortStretchFault(
      requireAtLeast(140, createMetric('max', ELBOW_SEPARATION, BEFORE_REP), {
        tolerance: 12,
        views: FRONT_VIEW,
      }),
      'started with your elbows only {measured} of your torso’s length apart',
      'Let your arms open until you feel your chest stretch.',
    ),
    createTrunkSwingFault(15, 'Hold your trunk still instead of throwing it forward.'),
    createFastReturnFault('Open your arms slowly against the pull.'),
  ],
});

export const ELBOWS_BACK: Standard = {
  id: 'fullPullRequired',
  label: 'Pull length',
  requirement: 'Elbows pulled back close to the line of the shoulders',
  category: 'range',
  severity: 5,
  criteria: [
    requireAtMost(18, createMetric('min', ELBOW_AHEAD_OF_SHOULDER, AROUND_TURN), {
      tolerance: 6,
      views: SIDE_OR_OBLIQUE_VIEW,
    }),
    requireAtLeast(140, createMetric('max', ELBOW_SEPARATION, AROUND_TURN), {
      tolerance: 15,
      views: FRONT_VIEW,
    }),
  ],
  missed: {
    title: 'Pull all the way back',
    finding: 'stopped with your elbows short by {margin} of your torso’s length',
    cue: 'Pull until your elbows are in line with your shoulders.',
  },
  met: {
    title: 'Full pull',
    finding: 'brought your elbows all the way back',
    cue: 'Keep squeezing your shoulder blades.',
  },
};

const ELBOWS_SINK: Check = {
  id: 'elbowsSink',
  label: 'Elbow height',
  category: 'posture',
  severity: 2,
  criteria: [requireAtLeast(-30, createMetric('median', ELBOW_OVER_SHOULDER, AT_TURN), { tolerance: 8 })],
  missed: {
    title: 'Keep your elbows high',
    finding: 'finished with your elbows {measured} of your torso’s length below your shoulders',
    cue: 'Pull with your elbows wide, at shoulder height.',
  },
  met: { title: 'High elbows', finding: 'kept your elbows near shoulder height', cue: 'Keep pulling wide.' },
};

/** Reverse pec deck, cable reverse fly and band pull-apart. */
export const UPRIGHT_REVERSE_FLY = defineMovement({
  ...UPRIGHT_FLY,
  pattern: 'pull',
  bestView: 'oblique',
  signal: [reverseTerm(HANDS_CLOSING), reverseTerm(ELBOWS_CLOSING)],
  range: createRangeToStandard(ELBOWS_BACK, 62),
  phases: createConcentricFirstPhases('pull', 'return'),
  standards: [ELBOWS_BACK],
  faults: [
    ELBOWS_SINK,
    createTrunkSwingFault(15, 'Keep your ribs down and don’t lean back to finish.'),
    createFastReturnFault('Let your arms travel forward slowly.'),
  ],
});
