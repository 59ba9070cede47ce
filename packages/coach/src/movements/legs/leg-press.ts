import {
  AROUND_TURN,
  BEFORE_REP,
  HIPS_IN_PLACE,
  SIDE_OR_OBLIQUE_VIEW,
  SIDE_VIEW,
  TO_TURN,
  blendTermsByView,
  createEccentricFirstPhases,
  createFastLoweringFault,
  createKneeCaveFault,
  createMetric,
  createRangeToStandard,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import { KNEE_ANGLE, LEG_REACH, THIGH_ELEVATION, TRUNK_TILT } from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const DEPTH: Standard = {
  id: 'fullDepthRequired',
  label: 'Depth',
  requirement: 'Knees bent to about a right angle',
  category: 'range',
  severity: 5,
  criteria: [
    requireAtMost(105, createMetric('min', KNEE_ANGLE, AROUND_TURN), {
      tolerance: 10,
      views: SIDE_OR_OBLIQUE_VIEW,
    }),
  ],
  missed: {
    title: 'Reach full depth',
    finding: 'bent your knees to only about {measured}',
    cue: 'Lower until your knees make a right angle; take weight off if you have to.',
  },
  met: {
    title: 'Full depth',
    finding: 'bent your knees to about {measured}',
    cue: 'Keep lowering to that same depth.',
  },
};

/** Leg presses and machine squats, where the machine sets the body's angle and only the knee is comparable. */
export const LEG_PRESS = defineMovement({
  pattern: 'squat',
  canBeUnilateral: true,
  signal: [
    { measure: LEG_REACH, start: 148, target: 100 },
    blendTermsByView({
      side: { measure: KNEE_ANGLE, start: 165, target: 88 },
      front: { measure: LEG_REACH, start: 138, target: 100 },
    }),
  ],
  // Climbing in also bends the knees, but moves the trunk; walking does, but keeps the thighs low.
  requirements: [
    { metric: createMetric('spread', TRUNK_TILT, AROUND_TURN), max: 35 },
    { metric: createMetric('max', THIGH_ELEVATION, AROUND_TURN), min: 55 },
  ],
  partialRequirements: [HIPS_IN_PLACE],
  // A seated machine starts and ends bent, so the last cycle counts, and extension is read before each bend.
  unreturnedCycle: 'rep',
  range: createRangeToStandard(DEPTH, 185),
  phases: createEccentricFirstPhases('lowering', 'press'),
  standards: [
    DEPTH,
    {
      id: 'fullExtensionRequired',
      label: 'Leg extension',
      requirement: 'Legs long between reps; locking the knees is not needed',
      category: 'range',
      severity: 3,
      criteria: [
        requireAtLeast(140, createMetric('max', KNEE_ANGLE, BEFORE_REP), { tolerance: 12, views: SIDE_VIEW }),
      ],
      missed: {
        title: 'Press all the way out',
        finding: 'started with your knees still bent to about {measured}',
        cue: 'Press until your legs are almost straight before you lower again.',
      },
      met: {
        title: 'Full press',
        finding: 'started from long legs',
        cue: 'Keep pressing through your whole foot.',
      },
    },
  ],
  faults: [
    createKneeCaveFault(['arrival', 'inbound']),
    createFastLoweringFault(TO_TURN, 'Take two seconds to lower, with no bounce at the bottom.'),
  ],
});
