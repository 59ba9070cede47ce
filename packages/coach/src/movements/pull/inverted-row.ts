import {
  AROUND_TURN,
  BODY_TRAVELS,
  ELBOWS_BEND,
  FROM_TURN,
  NOT_INVERTED,
  createConcentricFirstPhases,
  createFastLoweringFault,
  createHipSagFault,
  createLongArmsStandard,
  createMetric,
  createRangeToStandard,
  requireAtMost,
} from '../../checks';
import { ARM_REACH, UPPER_ARM_ELEVATION, WRIST_OVER_ELBOW } from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const HEIGHT: Standard = {
  id: 'fullPullRequired',
  label: 'Pull height',
  requirement: 'Chest pulled up to the hands',
  category: 'range',
  severity: 5,
  criteria: [requireAtMost(64, createMetric('min', ARM_REACH, AROUND_TURN), { tolerance: 9 })],
  missed: {
    title: 'Pull all the way up',
    finding: 'stopped about {margin} of an arm’s length short',
    cue: 'Drive your elbows back until your chest reaches your hands.',
  },
  met: {
    title: 'Full pull',
    finding: 'brought your chest up to your hands',
    cue: 'Keep leading with your chest.',
  },
};

export const INVERTED_ROW = defineMovement({
  pattern: 'pull',
  signal: [
    { measure: ARM_REACH, start: 97, target: 48 },
    { measure: UPPER_ARM_ELEVATION, start: 155, target: 55 },
  ],
  posture: [NOT_INVERTED, { measure: WRIST_OVER_ELBOW, min: -20 }],
  requirements: [{ ...BODY_TRAVELS, min: 8 }],
  partialRequirements: [ELBOWS_BEND],
  range: createRangeToStandard(HEIGHT, 115),
  phases: createConcentricFirstPhases('pull', 'lowering'),
  standards: [HEIGHT, createLongArmsStandard('Lower until your arms are straight before you pull again.')],
  faults: [
    createHipSagFault('median', 'Squeeze your glutes and rise as one plank.'),
    createFastLoweringFault(FROM_TURN, 'Lower yourself under control instead of dropping.'),
  ],
});
