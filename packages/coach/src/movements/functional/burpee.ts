import {
  AFTER_REP,
  AROUND_TURN,
  AT_TURN,
  createHipExtensionStandard,
  createMetric,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  ELAPSED_TIME,
  HIP_OVER_FLOOR,
  SHOULDER_OVER_FLOOR,
  STANDING_HIP_ANGLE,
  TRUNK_LEVEL,
  TRUNK_TILT,
  WRIST_OVER_SHOULDER,
} from '../../measures';
import { defineMovement, type Window } from '../../movement';

const LOWEST_TRUNK_LEVEL = createMetric('min', TRUNK_LEVEL, AT_TURN);
const ON_FLOOR: Window = ['bottom', 'release'];

export const BURPEE = defineMovement({
  pattern: 'other',
  testedOnRealFootage: true,
  sampleRateHz: 7.5,
  signal: [
    { measure: SHOULDER_OVER_FLOOR, start: 240, target: 70 },
    { measure: TRUNK_TILT, start: 10, target: 75 },
  ],
  maxProgress: 0.85,
  resetFraction: 0.45,
  // The signal's plateau includes the crouch on either side of the time on the floor.
  positions: [
    { position: 'bottom', metric: LOWEST_TRUNK_LEVEL, pick: 'first', match: 12 },
    { position: 'turn', metric: LOWEST_TRUNK_LEVEL, pick: 'first', match: 3 },
    { position: 'release', metric: LOWEST_TRUNK_LEVEL, pick: 'last', match: 12 },
  ],
  requirements: [
    { metric: createMetric('min', HIP_OVER_FLOOR, AROUND_TURN), max: 85 },
    // A deep landing lowers the hips too, but keeps the chest up.
    { metric: createMetric('max', TRUNK_TILT, AROUND_TURN), min: 50 },
  ],
  range: {
    metric: createMetric('min', SHOULDER_OVER_FLOOR, AROUND_TURN),
    start: 250,
    target: 70,
    standardId: 'chestToFloorRequired',
  },
  phases: [
    { name: 'drop', window: ['start', 'bottom'], action: 'eccentric' },
    { name: 'bottom', window: ON_FLOOR, action: 'isometric' },
    { name: 'rise', window: ['release', 'end'], action: 'concentric' },
  ],
  standards: [
    {
      id: 'chestToFloorRequired',
      label: 'Depth',
      requirement: 'Chest down to the floor',
      category: 'range',
      severity: 5,
      criteria: [requireAtLeast(-48, createMetric('max', WRIST_OVER_SHOULDER, ON_FLOOR), { tolerance: 12 })],
      missed: {
        title: 'Get your chest to the floor',
        finding: 'kept your chest about {margin} of an arm’s length too high',
        cue: 'Drop until your chest and thighs touch the floor.',
      },
      met: {
        title: 'Chest to the floor',
        finding: 'went all the way down',
        cue: 'Keep getting your chest down.',
      },
    },
    {
      ...createHipExtensionStandard(AFTER_REP),
      label: 'Hip extension',
      severity: 4,
      criteria: [requireAtLeast(155, createMetric('max', STANDING_HIP_ANGLE, AFTER_REP), { tolerance: 15 })],
    },
  ],
  faults: [
    {
      id: 'noReach',
      label: 'Reach overhead',
      category: 'range',
      severity: 1,
      criteria: [requireAtLeast(20, createMetric('max', WRIST_OVER_SHOULDER, AFTER_REP), { tolerance: 15 })],
      missed: {
        title: 'Finish with your hands overhead',
        finding: 'finished with your hands about {margin} of an arm’s length too low',
        cue: 'Jump and reach both hands above your head.',
      },
      met: { title: 'Tall finish', finding: 'finished with your hands overhead', cue: 'Keep reaching tall.' },
    },
    {
      id: 'restsOnFloor',
      label: 'Time on the floor',
      category: 'tempo',
      severity: 1,
      criteria: [requireAtMost(2.5, createMetric('change', ELAPSED_TIME, ON_FLOOR), { tolerance: 0.5 })],
      missed: {
        title: 'Get off the floor sooner',
        finding: 'stayed down for about {measured}',
        cue: 'Rebound off the floor and take your breath standing.',
      },
      met: { finding: 'got straight back up off the floor' },
    },
  ],
});
