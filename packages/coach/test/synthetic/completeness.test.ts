import { findExercise } from '@formcoach/catalog';
import { describe, expect, it } from 'vitest';
import { MOVEMENTS } from '../../src';
import { MOVEMENT_CASES } from './cases';

const casesByMovement = MOVEMENT_CASES.map(
  (cases) => [findExercise(cases.good.exercise).movement, cases] as const,
);

it('has cases for every movement', () => {
  expect(casesByMovement.map(([movementId]) => movementId).sort()).toEqual(Object.keys(MOVEMENTS).sort());
});

describe.each(casesByMovement)('%s', (movementId, { misses, variants = {} }) => {
  const checks = [...MOVEMENTS[movementId].standards, ...MOVEMENTS[movementId].faults];

  it('has a case for every standard and fault', () => {
    expect(Object.keys(misses).sort()).toEqual(checks.map(({ id }) => id).sort());
  });

  it('uses only exercises of this movement', () => {
    const names = [
      ...Object.keys(variants),
      ...Object.values(misses).flatMap(({ exercise }) => exercise ?? []),
    ];
    expect(names.filter((name) => findExercise(name)?.movement !== movementId)).toEqual([]);
  });
});
