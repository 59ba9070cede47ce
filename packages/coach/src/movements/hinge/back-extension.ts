import {
  AFTER_REP,
  AROUND_TURN,
  SIDE_OR_OBLIQUE_VIEW,
  SIDE_VIEW,
  TO_TURN,
  createEccentricFirstPhases,
  createFastLoweringFault,
  createMetric,
  createRangeToStandard,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import { BODY_ANGLE, THIGH_ELEVATION, TRUNK_TILT } from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const DEPTH: Standard = {
  id: 'hingeDepthRequired',
  label: 'Depth',
  requirement: 'Hips clearly folded at the bottom',
  category: 'range',
  severity: 4,
  criteria: [
    requireAtMost(130, createMetric('min', BODY_ANGLE, AROUND_TURN), {
      tolerance: 8,
      views: SIDE_OR_OBLIQUE_VIEW,
    }),
  ],
  missed: {
    title: 'Fold further',
    finding: 'stopped about {margin} short of a full fold',
    cue: 'Set the pad below your hips and let your chest drop further.',
  },
  met: {
    title: 'Full stretch',
    finding: 'folded your hips to about {measured}',
    cue: 'Keep using that whole range.',
  },
};

export const BACK_EXTENSION = defineMovement({
  pattern: 'hinge',
  testedOnRealFootage: true,
  signal: [{ measure: TRUNK_TILT, start: 0, target: 70, baselineRadiusMs: 4000 }],
  posture: [{ measure: THIGH_ELEVATION, min: 22 }],
  requirements: [{ metric: createMetric('max', TRUNK_TILT, AROUND_TURN), min: 65 }],
  range: createRangeToStandard(DEPTH, 180),
  phases: createEccentricFirstPhases('lowering', 'raise'),
  standards: [
    DEPTH,
    {
      id: 'lockoutRequired',
      label: 'Extension',
      requirement: 'Trunk back in line with the legs',
      category: 'range',
      severity: 4,
      criteria: [
        requireAtLeast(160, createMetric('max', BODY_ANGLE, AFTER_REP), {
          tolerance: 10,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Come all the way up',
        finding: 'stopped about {margin} short of a straight line',
        cue: 'Squeeze your glutes until your body is one straight line.',
      },
      met: {
        title: 'Full extension',
        finding: 'came up in line with your legs',
        cue: 'Keep finishing with your glutes.',
      },
    },
  ],
  faults: [
    {
      id: 'overextension',
      label: 'Top position',
      category: 'posture',
      severity: 2,
      criteria: [
        requireAtMost(200, createMetric('max', BODY_ANGLE, AFTER_REP), { tolerance: 8, views: SIDE_VIEW }),
      ],
      missed: {
        title: 'Stop at a straight line',
        finding: 'swung about {margin} too high',
        cue: 'Stop when your body is straight, with your ribs down.',
      },
      met: { finding: 'stopped in line with your legs' },
    },
    createFastLoweringFault(TO_TURN, 'Lower your chest slowly instead of dropping.'),
  ],
});
