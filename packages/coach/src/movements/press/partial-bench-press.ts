import { AROUND_TURN, createMetric, createRangeToStandard, replaceCue, requireAtMost } from '../../checks';
import { UPPER_ARM_ELEVATION, WRIST_OVER_SHOULDER } from '../../measures';
import { defineMovement, type Standard } from '../../movement';
import { BENCH_PRESS } from './bench-press';

const DEPTH: Standard = {
  id: 'targetDepthRequired',
  label: 'Depth',
  requirement: 'Down to the variation’s own depth; touching the chest is not needed',
  category: 'range',
  severity: 5,
  criteria: [requireAtMost(68, createMetric('min', WRIST_OVER_SHOULDER, AROUND_TURN), { tolerance: 8 })],
  missed: {
    title: 'Reach your target depth',
    finding: 'turned around about {margin} of an arm’s length too high',
    cue: 'Lower to the same stop on every rep.',
  },
  met: {
    title: 'Target depth reached',
    finding: 'came down to the depth for this variation',
    cue: 'Keep lowering to the same stop.',
  },
};

/** Floor, board and pin presses. */
export const PARTIAL_BENCH_PRESS = defineMovement({
  ...BENCH_PRESS,
  testedOnRealFootage: false,
  signal: [
    { measure: WRIST_OVER_SHOULDER, start: 98, target: 55 },
    { measure: UPPER_ARM_ELEVATION, start: 162, target: 100 },
  ],
  // The weight may be left on the pins or the floor.
  unreturnedCycle: 'none',
  range: createRangeToStandard(DEPTH, 125),
  standards: [DEPTH, ...BENCH_PRESS.standards.filter(({ id }) => id !== 'fullDepthRequired')],
  faults: BENCH_PRESS.faults.map((fault) =>
    fault.id === 'fastLowering'
      ? replaceCue(fault, 'Lower under control and settle softly at the bottom.')
      : fault,
  ),
});
