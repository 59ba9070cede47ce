import type { Measurement, Rep, ReportItem } from '@formcoach/contract';

export interface Finding {
  rep: Rep;
  measurement: Measurement;
}

/** A report item before ranking; a higher `weight` ranks first. */
export type WeightedItem = Omit<ReportItem, 'priority'> & { weight: number };

/** The reps on which a check could be measured. A standard counts as met on a rep that the user ruled valid. */
export function findMeasurements(reps: Rep[], checkId: string): Finding[] {
  return reps.flatMap((rep): Finding[] => {
    const standardCheck = rep.checks.find(({ standard }) => standard === checkId);
    const measurement = standardCheck ?? rep.faultChecks.find(({ fault }) => fault === checkId);
    if (!measurement || measurement.result === 'unseen') return [];
    const isOverruled = standardCheck?.result === 'missed' && rep.verdict === 'valid';
    return [{ rep, measurement: isOverruled ? { ...measurement, result: 'close' } : measurement }];
  });
}

export function findMisses(reps: Rep[], checkId: string): Finding[] {
  return findMeasurements(reps, checkId).filter(({ measurement }) => measurement.result === 'missed');
}
