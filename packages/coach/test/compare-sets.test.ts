import { expect, test } from 'vitest';
import { compareWithPreviousSet } from '../src';
import { analyzeSquats } from './support/tracks';

const previous = analyzeSquats(['valid', 'no_rep', 'valid', 'no_rep', 'valid']);

test.each([
  ['fixed', ['valid', 'valid'], 'Depth: 2 of 5 missed last set, none now.'],
  ['better', ['valid', 'valid', 'no_rep'], 'Depth: 2 of 5 missed last set, 1 of 3 now.'],
  ['worse', ['valid', 'no_rep'], 'Depth: 2 of 5 missed last set, 1 of 2 now.'],
])('reports the outcome "%s"', (outcome, reps, text) => {
  expect(compareWithPreviousSet(previous, analyzeSquats(reps))).toMatchObject({ outcome, text });
});

test('a clean previous set has no follow-up', () => {
  expect(compareWithPreviousSet(analyzeSquats(['valid']), previous)).toBeNull();
});

test('another exercise has no follow-up', () => {
  expect(compareWithPreviousSet(previous, { ...previous, exerciseId: 'back-squat' })).toBeNull();
});
