import {
  AROUND_TURN,
  AT_TURN,
  FROM_TURN,
  PAUSE_STANDARD,
  SIDE_OR_OBLIQUE_VIEW,
  SIDE_VIEW,
  createConcentricFirstPhases,
  createFastLoweringFault,
  createMetric,
  createRangeToStandard,
  requireAtMost,
} from '../../checks';
import { HIP_SAG, MORE_BENT_KNEE_ANGLE, SHOULDER_OVER_KNEE } from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const LOCKOUT: Standard = {
  id: 'lockoutRequired',
  label: 'Hip extension',
  requirement: 'Shoulders, hips and knees in one line at the top',
  category: 'range',
  severity: 5,
  criteria: [
    requireAtMost(18, createMetric('min', HIP_SAG, AROUND_TURN), {
      tolerance: 9,
      views: SIDE_OR_OBLIQUE_VIEW,
    }),
  ],
  missed: {
    title: 'Lift your hips higher',
    finding: 'stopped with your hips about {measured} below a straight line',
    cue: 'Drive through your heels until your hips are in line with your knees and shoulders.',
  },
  met: {
    title: 'Full hip extension',
    finding: 'reached a straight line from shoulders to knees',
    cue: 'Keep squeezing your glutes at the top.',
  },
};

export const BRIDGE = defineMovement({
  pattern: 'hinge',
  testedOnRealFootage: true,
  signal: [{ measure: HIP_SAG, start: 55, target: 5 }],
  posture: [{ measure: SHOULDER_OVER_KNEE, max: 70 }],
  unreturnedCycle: 'rep',
  range: createRangeToStandard(LOCKOUT, 70),
  phases: createConcentricFirstPhases('drive', 'lowering'),
  standards: [LOCKOUT, PAUSE_STANDARD],
  faults: [
    {
      id: 'feetTooFar',
      label: 'Foot position',
      category: 'posture',
      severity: 2,
      criteria: [
        requireAtMost(115, createMetric('median', MORE_BENT_KNEE_ANGLE, AT_TURN), {
          tolerance: 8,
          views: SIDE_VIEW,
        }),
      ],
      missed: {
        title: 'Bring your feet closer',
        finding: 'had your knees open to about {measured} at the top',
        cue: 'Walk your heels in until your shins are vertical at the top.',
      },
      met: {
        title: 'Good foot position',
        finding: 'had your knees at about {measured} at the top',
        cue: 'Keep your heels where they are.',
      },
    },
    createFastLoweringFault(FROM_TURN, 'Squeeze at the top, then lower your hips slowly.'),
  ],
});
