import { interpolateValue } from '@formcoach/contract';
import { describe, expect, it } from 'vitest';
import { getCenterOfMassX, LENGTHS_M, MID_FOOT_X_M } from '../body';
import { getDirectionDeg, getDistance } from '../geometry';
import { MOTIONS } from '.';
import { FULL_PLATE_RADIUS_M } from './motion';

const EXERCISES = Object.keys(MOTIONS);

function sampleValidRep(exercise) {
  const { startDeg, turnDeg, getPose } = MOTIONS[exercise];
  return Array.from({ length: 21 }, (_, step) =>
    getPose(interpolateValue(startDeg, turnDeg.valid, step / 20)),
  );
}

describe('motions', () => {
  it.each(EXERCISES)('%s keeps the bone lengths', (exercise) => {
    for (const { ankle, knee, hip, shoulder, elbow, wrist } of sampleValidRep(exercise)) {
      expect(getDistance(ankle, knee)).toBeCloseTo(LENGTHS_M.shin, 6);
      expect(getDistance(knee, hip)).toBeCloseTo(LENGTHS_M.thigh, 6);
      expect(getDistance(hip, shoulder)).toBeCloseTo(LENGTHS_M.trunk, 6);
      expect(getDistance(shoulder, elbow)).toBeCloseTo(LENGTHS_M.upperArm, 6);
      expect(getDistance(elbow, wrist)).toBeCloseTo(LENGTHS_M.forearm, 6);
    }
  });

  it.each(EXERCISES.filter((exercise) => exercise !== 'pull-up'))('%s keeps the feet planted', (exercise) => {
    const poses = sampleValidRep(exercise);
    for (const { ankle } of poses) expect(ankle).toEqual(poses[0].ankle);
  });

  it.each(EXERCISES.filter((exercise) => MOTIONS[exercise].equipment))(
    '%s keeps the hands on the bar',
    (exercise) => {
      for (const { wrist, bar } of sampleValidRep(exercise)) {
        expect(getDistance(wrist, bar)).toBeCloseTo(LENGTHS_M.grip, 6);
      }
    },
  );

  it.each([
    ['air-squat', 0],
    ['back-squat', 0.8],
    ['deadlift', 1],
    ['overhead-press', 0.5],
  ])('%s keeps the centre of mass within 5 cm of mid-foot', (exercise, barbellMassFraction) => {
    for (const pose of sampleValidRep(exercise)) {
      expect(Math.abs(getCenterOfMassX(pose, barbellMassFraction) - MID_FOOT_X_M)).toBeLessThan(0.05);
    }
  });

  it.each([
    ['valid', 105],
    ['no_rep', 64],
    ['attempt', 35],
  ])('a squat with the verdict %s turns with the thigh %i degrees from vertical', (verdict, expectedDeg) => {
    const { turnDeg, getPose } = MOTIONS['air-squat'];
    const { knee, hip } = getPose(turnDeg[verdict]);
    expect(-getDirectionDeg(knee, hip)).toBeCloseTo(expectedDeg, 6);
  });

  it('back-squat keeps the elbows behind the shoulders', () => {
    for (const { shoulder, elbow } of sampleValidRep('back-squat')) expect(elbow.x).toBeLessThan(shoulder.x);
  });

  it('deadlift starts with the plate on the floor', () => {
    expect(sampleValidRep('deadlift')[0].bar.y).toBeCloseTo(FULL_PLATE_RADIUS_M, 6);
  });
});
