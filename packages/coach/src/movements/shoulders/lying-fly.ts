import {
  AFTER_REP,
  AROUND_TURN,
  AT_TURN,
  FRONT_OR_OBLIQUE_VIEW,
  TO_TURN,
  createBentArmsFault,
  createEccentricFirstPhases,
  createFastLoweringFault,
  createMetric,
  createRangeToStandard,
  createUnevenWideArmsFault,
  replaceCue,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import { FOREARM_ELEVATION, TRUNK_TILT, UPPER_ARM_ELEVATION, WRIST_OVER_SHOULDER } from '../../measures';
import { defineMovement, type Standard } from '../../movement';
import { BENCH_PRESS } from '../press/bench-press';

const STRETCH: Standard = {
  id: 'fullDepthRequired',
  label: 'Depth',
  requirement: 'Upper arms lowered close to level',
  category: 'range',
  severity: 5,
  criteria: [requireAtMost(116, createMetric('min', UPPER_ARM_ELEVATION, AROUND_TURN), { tolerance: 10 })],
  missed: {
    title: 'Lower further',
    finding: 'stopped with your arms about {margin} too high',
    cue: 'Open your arms until your elbows are level with your chest.',
  },
  met: {
    title: 'Full stretch',
    finding: 'lowered your arms into a full stretch',
    cue: 'Keep using that whole range.',
  },
};

const RETURN: Standard = {
  id: 'fullReturnRequired',
  label: 'Finish',
  requirement: 'Hands back up above the chest',
  category: 'range',
  severity: 4,
  criteria: [requireAtLeast(68, createMetric('max', WRIST_OVER_SHOULDER, AFTER_REP), { tolerance: 10 })],
  missed: {
    title: 'Come all the way up',
    finding: 'finished about {margin} of an arm’s length too low',
    cue: 'Finish each rep with the weight over your chest.',
  },
  met: { finding: 'brought the weights back over your chest' },
};

export const LYING_FLY = defineMovement({
  pattern: 'press',
  bestView: 'oblique',
  signal: [
    { measure: WRIST_OVER_SHOULDER, start: 95, target: 20 },
    { measure: UPPER_ARM_ELEVATION, start: 160, target: 90 },
  ],
  posture: [
    { measure: TRUNK_TILT, min: 25 },
    { measure: WRIST_OVER_SHOULDER, min: -60 },
  ],
  partialRequirements: BENCH_PRESS.partialRequirements,
  range: createRangeToStandard(STRETCH, 185),
  phases: createEccentricFirstPhases('lowering', 'squeeze'),
  standards: [STRETCH, RETURN],
  faults: [
    {
      id: 'armsBend',
      label: 'Wide arc',
      category: 'control',
      severity: 2,
      criteria: [
        requireAtMost(155, createMetric('median', FOREARM_ELEVATION, AT_TURN), {
          tolerance: 10,
          views: FRONT_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Fly, don’t press',
        finding: 'folded your forearms about {margin} too far in',
        cue: 'Keep a slight, fixed bend, as if hugging a barrel.',
      },
      met: { title: 'Wide arc', finding: 'kept your arms long at the bottom', cue: 'Keep that wide arc.' },
    },
    createUnevenWideArmsFault('Lower both arms to the same depth.'),
    createFastLoweringFault(TO_TURN, 'Take two seconds to open your arms.'),
  ],
});

export const PULLOVER = defineMovement({
  ...LYING_FLY,
  pattern: 'pull',
  bestView: 'side',
  phases: createEccentricFirstPhases('lowering', 'pull'),
  standards: [replaceCue(STRETCH, 'Reach back until your arms are beside your ears.'), RETURN],
  faults: [
    createBentArmsFault(115, AT_TURN, 'Keep a slight, fixed bend and move from your shoulders.'),
    createFastLoweringFault(TO_TURN, 'Ease the weight back into the stretch.'),
  ],
});
