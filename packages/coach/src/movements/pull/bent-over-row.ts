import {
  AROUND_TURN,
  BEFORE_REP,
  FROM_TURN,
  SIDE_OR_OBLIQUE_VIEW,
  SIDE_VIEW,
  TO_TURN,
  WHOLE_REP,
  createConcentricFirstPhases,
  createFastLoweringFault,
  createMetric,
  createRangeToStandard,
  createStraightArmsStandard,
  createTrunkSwingFault,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import { KNEE_ANGLE, TRUNK_TILT, UPPER_ARM_ELEVATION, WRIST_OVER_SHOULDER } from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const HEIGHT: Standard = {
  id: 'fullPullRequired',
  label: 'Pull height',
  requirement: 'Weight pulled to the trunk',
  category: 'range',
  severity: 5,
  criteria: [requireAtLeast(62, createMetric('max', UPPER_ARM_ELEVATION, AROUND_TURN), { tolerance: 10 })],
  missed: {
    title: 'Pull all the way in',
    finding: 'stopped with your elbows about {margin} short',
    cue: 'Drive your elbows back until the weight reaches your ribs.',
  },
  met: {
    title: 'Full pull',
    finding: 'brought your elbows up to your trunk',
    cue: 'Keep pulling to your ribs.',
  },
};

export const BENT_OVER_ROW = defineMovement({
  pattern: 'pull',
  testedOnRealFootage: true,
  canBeUnilateral: true,
  signal: [
    { measure: WRIST_OVER_SHOULDER, start: -95, target: -45 },
    { measure: UPPER_ARM_ELEVATION, start: 15, target: 85 },
  ],
  posture: [{ measure: TRUNK_TILT, min: 22, max: 125 }],
  range: createRangeToStandard(HEIGHT, 0),
  phases: createConcentricFirstPhases('pull', 'lowering'),
  standards: [HEIGHT, createStraightArmsStandard(BEFORE_REP, 'Let your arms hang long before each pull.')],
  faults: [
    createTrunkSwingFault(22, 'Hold your back angle and pull with your arms and upper back.'),
    {
      id: 'tooUpright',
      label: 'Back angle',
      category: 'posture',
      severity: 2,
      criteria: [
        requireAtLeast(42, createMetric('median', TRUNK_TILT, WHOLE_REP), { tolerance: 6, views: SIDE_VIEW }),
      ],
      missed: {
        title: 'Hinge further over',
        finding: 'had your trunk only {measured} from upright',
        cue: 'Push your hips back until your chest faces the floor.',
      },
      met: {
        title: 'Good back angle',
        finding: 'held your trunk about {measured} from upright',
        cue: 'Keep your chest facing the floor.',
      },
    },
    {
      id: 'legsDrive',
      label: 'Quiet legs',
      category: 'control',
      severity: 2,
      criteria: [
        requireAtMost(25, createMetric('spread', KNEE_ANGLE, TO_TURN), {
          tolerance: 8,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Keep your legs still',
        finding: 'bounced through about {measured} at your knees',
        cue: 'Set your knees and leave them there.',
      },
      met: { finding: 'kept your knees still' },
    },
    createFastLoweringFault(FROM_TURN, 'Lower the weight slowly until your arms are long.'),
  ],
});
