import type { Measurement, Rep } from '@formcoach/contract';

export interface Finding {
  rep: Rep;
  measurement: Measurement;
}

/** True if the user's verdict contradicts the standard's result. */
function isStandardOverruled({ verdict, edit }: Rep, { result }: Measurement): boolean {
  return verdict === 'valid' ? result === 'missed' : edit?.machineVerdict === 'valid';
}

/** The reps on which a check could be measured. An overruled standard is `close`: neither faulted nor praised. */
export function findMeasurements(reps: Rep[], checkId: string): Finding[] {
  return reps.flatMap((rep): Finding[] => {
    const standardCheck = rep.checks.find(({ standard }) => standard === checkId);
    const measurement = standardCheck ?? rep.faultChecks.find(({ fault }) => fault === checkId);
    if (!measurement || measurement.result === 'unseen') return [];
    const isOverruled = standardCheck !== undefined && isStandardOverruled(rep, standardCheck);
    return [{ rep, measurement: isOverruled ? { ...measurement, result: 'close' } : measurement }];
  });
}

export function findMisses(reps: Rep[], checkId: string): Finding[] {
  return findMeasurements(reps, checkId).filter(({ measurement }) => measurement.result === 'missed');
}
