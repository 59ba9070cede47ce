import {
  AFTER_REP,
  AROUND_TURN,
  ELBOWS_BEND,
  FROM_TURN,
  HANDS_BELOW_SHOULDERS,
  SIDE_OR_OBLIQUE_VIEW,
  TO_TURN,
  createArmLockoutStandard,
  createChestDropFault,
  createEccentricFirstPhases,
  createElbowFlareFault,
  createFastLoweringFault,
  createMetric,
  createRangeToStandard,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  HIP_ANGLE,
  SHOULDER_LEVEL,
  TRUNK_TILT,
  UPPER_ARM_ELEVATION,
  WRIST_OVER_SHOULDER,
} from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const DEPTH: Standard = {
  id: 'fullDepthRequired',
  label: 'Depth',
  requirement: 'Upper arms down to level',
  category: 'range',
  severity: 5,
  criteria: [requireAtLeast(80, createMetric('max', UPPER_ARM_ELEVATION, AROUND_TURN), { tolerance: 10 })],
  missed: {
    title: 'Reach full depth',
    finding: 'stopped with your upper arms about {margin} too high',
    cue: 'Lower until your shoulders are level with your elbows.',
  },
  met: {
    title: 'Full depth',
    finding: 'brought your shoulders down level with your elbows',
    cue: 'Keep lowering to that same depth.',
  },
};

export const DIP = defineMovement({
  pattern: 'press',
  isStationary: true,
  testedOnRealFootage: true,
  sampleRateHz: 7.5,
  signal: [
    { measure: WRIST_OVER_SHOULDER, start: -97, target: -45 },
    { measure: UPPER_ARM_ELEVATION, start: 15, target: 85 },
  ],
  posture: [{ measure: TRUNK_TILT, max: 75 }, HANDS_BELOW_SHOULDERS],
  requirements: [{ metric: createMetric('fall', SHOULDER_LEVEL, TO_TURN), min: 8 }],
  partialRequirements: [ELBOWS_BEND],
  range: createRangeToStandard(DEPTH, 10),
  phases: createEccentricFirstPhases('descent', 'press'),
  standards: [DEPTH, createArmLockoutStandard(AFTER_REP, 'Press down until your elbows are straight.')],
  faults: [
    {
      id: 'kipping',
      label: 'Quiet legs',
      category: 'control',
      severity: 2,
      criteria: [
        requireAtMost(45, createMetric('spread', HIP_ANGLE, FROM_TURN), {
          tolerance: 10,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Keep your legs quiet',
        finding: 'kicked through about {measured} at your hips',
        cue: 'Squeeze your legs together and press with your arms alone.',
      },
      met: { title: 'Strict reps', finding: 'went up without a kick', cue: 'Keep your legs still.' },
    },
    createElbowFlareFault('Send your elbows straight back.'),
    createChestDropFault(55, AROUND_TURN, 'Keep your chest open and look ahead.'),
    createFastLoweringFault(TO_TURN, 'Lower yourself slowly instead of dropping into the bottom.'),
  ],
});
