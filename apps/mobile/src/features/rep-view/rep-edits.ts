import { findRepEdit, isEditOfRep, type Rep, type RepEdit, type Verdict } from '@formcoach/contract';

export function getMachineVerdict(rep: Rep): Verdict {
  return rep.edit?.machineVerdict ?? rep.verdict;
}

/** Returns the user's verdict on `rep`, or the machine's if there is none. */
export function getEffectiveVerdict(repEdits: RepEdit[], rep: Rep): RepEdit['verdict'] {
  return findRepEdit(repEdits, rep)?.verdict ?? getMachineVerdict(rep);
}

/** Returns the session's edits after `rep` is given `verdict`. The machine's own verdict removes the edit. */
export function replaceRepEdit(repEdits: RepEdit[], rep: Rep, verdict: RepEdit['verdict']): RepEdit[] {
  const otherEdits = repEdits.filter((edit) => !isEditOfRep(edit, rep));
  return verdict === getMachineVerdict(rep) ? otherEdits : [...otherEdits, { turnMs: rep.turnMs, verdict }];
}
