import { expect, test } from 'vitest';
import { detectView } from '../src/motion/context';
import { createBodies } from '../src/motion/create-bodies';
import { createTrack } from './support/tracks';

/** A standing body whose shoulder and hip widths sum to `width`, in trunk lengths. */
function createStandingBody(width) {
  const [body] = createBodies(createTrack(['valid']));
  const createSide = (direction) => {
    const shiftJoint = (joint) => ({ ...joint, x: joint.x + (direction * width * body.trunkLength) / 4 });
    return { ...body.center, shoulder: shiftJoint(body.center.shoulder), hip: shiftJoint(body.center.hip) };
  };
  return { ...body, left: createSide(1), right: createSide(-1) };
}

test.each(['oblique', 'front'])('a borderline rep keeps the %s view of its set', (setView) => {
  expect(detectView([createStandingBody(0.92)], setView)).toBe(setView);
});

test('a rep clearly seen from another direction has its own view', () => {
  expect(detectView([createStandingBody(0.1)], 'front')).toBe('side');
});
