import { describe, expect, it } from 'vitest';
import { getNameKey } from './search-normalization';

describe('getNameKey', () => {
  it.each([
    ['Pull-Up', 'PULLUPS'],
    ['Pull-Up', ' pull_ups '],
    ['Clean and Jerk', 'cleans & jerks'],
    ['Toes-to-Bar', 'toestobar'],
    ['Farmer’s Carry', 'farmer carries'],
    ['Bench Press', 'benchpresses'],
    ['Crunch', 'crunches'],
    ['Calf Raise', 'calves raises'],
    ['Dumbbell Fly', 'dumbbell flyes'],
    ['Triceps Pushdown', 'tricep push-down'],
    ['Plié Squat', 'plie squat'],
    ['V-Up', 'vups'],
    ['OHS', 'o.h.s.'],
  ])('equates "%s" and "%s"', (name, variant) => {
    expect(getNameKey(variant)).toBe(getNameKey(name));
  });

  it.each([
    ['Squat Clean', 'Clean Squat'],
    ['SDL', 'DL'],
    ['HSC', 'HC'],
    ['BSS', 'BS'],
  ])('distinguishes "%s" from "%s"', (name, otherName) => {
    expect(getNameKey(name)).not.toBe(getNameKey(otherName));
  });
});
