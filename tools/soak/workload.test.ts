import { expect, test } from 'vitest';
import { FAULTS } from './faults';
import { planWorkload } from './workload';

const listSets = (setCount) => planWorkload(setCount).flatMap((user) => user.sets);

test.each([1, 7, 41, 200])('plans exactly %i sets', (setCount) => {
  expect(listSets(setCount)).toHaveLength(setCount);
});

test('20 sets include every fault', () => {
  expect(listSets(20).map((set) => set.fault)).toEqual(expect.arrayContaining(Object.keys(FAULTS)));
});
