import type { Measurement, Rep, ReportItem } from '@formcoach/contract';
import { VERDICT_STYLES, type ColorToken, type IconName } from '../../ui';

const STRUCK_STYLE = { label: 'Struck', icon: 'minus-thick', color: 'fadedInk' } as const;

export function isStruck(rep: Rep): boolean {
  return rep.edit?.struck === true;
}

export function findRep(reps: Rep[], repIndex: number | null | undefined): Rep | undefined {
  return reps.find(({ index }) => index === repIndex);
}

/** `checkId` names a standard or a fault. */
export function findCheck(rep: Rep, checkId: string | undefined): Measurement | undefined {
  return (
    rep.checks.find(({ standard }) => standard === checkId) ??
    rep.faultChecks.find(({ fault }) => fault === checkId)
  );
}

export function findEvidenceCheck(reps: Rep[], { evidence, checkId }: ReportItem): Measurement | undefined {
  const rep = findRep(reps, evidence?.repIndex);
  return rep && findCheck(rep, checkId);
}

export function getRepStyle(rep: Rep): { label: string; icon: IconName; color: ColorToken } {
  return isStruck(rep) ? STRUCK_STYLE : VERDICT_STYLES[rep.verdict];
}

/** Returns the verdict with what qualifies it, such as "Valid, depth not checked". */
export function describeVerdict(rep: Rep): string {
  const { label } = getRepStyle(rep);
  if (isStruck(rep)) return `${label}, not counted`;
  if (rep.edit) return `${label}, your call`;
  if (rep.verdict === 'attempt') return `${label}, not completed`;

  const missed = listStandards(rep, 'missed');
  const close = listStandards(rep, 'close');
  const unseen = listStandards(rep, 'unseen');
  const qualifiers = [
    missed && `missed ${missed}`,
    close && rep.verdict === 'valid' && `close call on ${close}`,
    unseen && `${unseen} not checked`,
  ];
  return [label, ...qualifiers.filter(Boolean)].join(', ');
}

/** The accessible name of a control that stands for `rep`. */
export function describeRep(rep: Rep): string {
  return `Rep ${rep.index}, score ${rep.score}, ${describeVerdict(rep)}`;
}

function listStandards(rep: Rep, result: Measurement['result']): string {
  return rep.checks
    .filter((check) => check.result === result)
    .map(({ label }) => label.toLowerCase())
    .join(' and ');
}
