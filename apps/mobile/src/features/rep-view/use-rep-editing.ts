import type { Rep, RepEdit, Session } from '@formcoach/contract';
import { useMutation } from '@tanstack/react-query';
import { getErrorMessage, useSessionActions } from '../../data';
import { getEffectiveVerdict, replaceRepEdit } from './rep-edits';

interface RepEditing {
  /** Includes an edit that is still being saved. */
  verdict: RepEdit['verdict'];
  saveVerdict: (verdict: RepEdit['verdict']) => void;
  /** Describes the last save if it failed, also after the user has moved to another rep. */
  errorMessage: string | null;
}

export function useRepEditing(session: Session, rep: Rep): RepEditing {
  const { saveRepEdits } = useSessionActions();
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (repEdits: RepEdit[]) => saveRepEdits(session.id, repEdits),
    // Each save replaces the whole list. A scope runs them in order, and each builds on the pending one.
    scope: { id: `rep-edits/${session.id}` },
  });
  const repEdits = isPending ? variables : session.repEdits;

  return {
    verdict: getEffectiveVerdict(repEdits, rep),
    saveVerdict: (verdict) => mutate(replaceRepEdit(repEdits, rep, verdict)),
    errorMessage: error && `Your call wasn’t saved. ${getErrorMessage(error)}`,
  };
}
