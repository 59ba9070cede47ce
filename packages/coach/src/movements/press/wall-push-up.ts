import {
  AROUND_TURN,
  BODY_IN_PLACE,
  FEET_STILL,
  SIDE_OR_OBLIQUE_VIEW,
  TO_TURN,
  createEccentricFirstPhases,
  createFastLoweringFault,
  createHipSagFault,
  createMetric,
  createRangeToStandard,
  requireAtMost,
} from '../../checks';
import { ARM_REACH, UPPER_ARM_ELEVATION } from '../../measures';
import { defineMovement, type Standard } from '../../movement';
import { CHEST_PRESS } from './chest-press';

const DEPTH: Standard = {
  id: 'fullDepthRequired',
  label: 'Depth',
  requirement: 'Chest brought close to the wall',
  category: 'range',
  severity: 5,
  criteria: [
    requireAtMost(72, createMetric('min', ARM_REACH, AROUND_TURN), {
      tolerance: 8,
      views: SIDE_OR_OBLIQUE_VIEW,
    }),
  ],
  missed: {
    title: 'Lean in further',
    finding: 'stopped about {margin} of an arm’s length short',
    cue: 'Bend your elbows until your face is almost at the wall.',
  },
  met: { title: 'Full depth', finding: 'came close to the wall', cue: 'Keep using that whole range.' },
};

export const WALL_PUSH_UP = defineMovement({
  pattern: 'press',
  isStationary: true,
  signal: [
    { measure: ARM_REACH, start: 97, target: 60 },
    { measure: UPPER_ARM_ELEVATION, start: 80, target: 40 },
  ],
  posture: CHEST_PRESS.posture,
  requirements: BODY_IN_PLACE,
  partialRequirements: FEET_STILL,
  range: createRangeToStandard(DEPTH, 115),
  phases: createEccentricFirstPhases('lean', 'press'),
  standards: [DEPTH],
  faults: [
    createHipSagFault('median', 'Squeeze your glutes and move as one plank.'),
    createFastLoweringFault(TO_TURN, 'Lean in slowly instead of falling.'),
  ],
});
