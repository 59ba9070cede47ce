import {
  AROUND_TURN,
  BODY_IN_PLACE,
  FEET_STILL,
  SIDE_OR_OBLIQUE_VIEW,
  UPRIGHT,
  blendTermsByView,
  createConcentricFirstPhases,
  createFastReturnFault,
  createLeanBackFault,
  createLongArmsStandard,
  createRangeToStandard,
  createTrunkSwingFault,
  replaceCue,
  reverseTerm,
} from '../../checks';
import { ELBOW_AHEAD_OF_SHOULDER, ELBOW_OVER_SHOULDER } from '../../measures';
import { defineMovement, type Standard } from '../../movement';
import { ELBOWS_BACK, ELBOWS_CLOSING, UPRIGHT_REVERSE_FLY } from '../shoulders/upright-fly';

const ELBOWS_TO_TRUNK: Standard = {
  ...replaceCue(ELBOWS_BACK, 'Drive your elbows back until your hands reach your ribs.'),
  requirement: 'Elbows pulled back to the trunk',
  criteria: [ELBOWS_BACK.criteria[0]],
};
const LONG_ARMS = createLongArmsStandard('Reach forward until your arms are long before you pull again.');

/** Seen end-on, a forward reach has an arbitrary elbow angle. */
const FORWARD_REACH: Standard = {
  ...LONG_ARMS,
  criteria: [{ ...LONG_ARMS.criteria[0], views: SIDE_OR_OBLIQUE_VIEW }],
};

/** Any row with an upright trunk and a horizontal pull. */
export const SEATED_ROW = defineMovement({
  pattern: 'pull',
  isStationary: true,
  canBeUnilateral: true,
  signal: [
    blendTermsByView({
      side: { measure: ELBOW_AHEAD_OF_SHOULDER, start: 52, target: -8 },
      front: { measure: ELBOW_OVER_SHOULDER, start: -25, target: -50 },
    }),
  ],
  // From the front the elbows rise again behind the trunk, which must not split the rep.
  resetFraction: 0.45,
  posture: [UPRIGHT],
  requirements: BODY_IN_PLACE,
  partialRequirements: FEET_STILL,
  range: createRangeToStandard(ELBOWS_TO_TRUNK, 62),
  phases: createConcentricFirstPhases('pull', 'return'),
  standards: [ELBOWS_TO_TRUNK, FORWARD_REACH],
  faults: [
    createTrunkSwingFault(30, 'Keep your chest tall and let your arms and upper back do the work.'),
    createLeanBackFault(25, AROUND_TURN, 'Finish upright, with your shoulders over your hips.'),
    createFastReturnFault('Let your arms lengthen slowly against the pull.'),
  ],
});

export const FACE_PULL = defineMovement({
  ...UPRIGHT_REVERSE_FLY,
  signal: [reverseTerm(ELBOWS_CLOSING)],
  standards: [replaceCue(ELBOWS_BACK, 'Pull until your hands are beside your ears.'), FORWARD_REACH],
});
