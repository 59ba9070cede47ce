import type { Rep, RepEdit, Session } from '@formcoach/contract';
import { useMutation } from '@tanstack/react-query';
import { getErrorMessage, useSessionActions } from '../../data';
import { useSnackbar } from '../../ui';
import { getEffectiveVerdict, replaceRepEdit } from './rep-edits';

interface RepEditing {
  /** Includes an edit that is still being saved. */
  verdict: RepEdit['verdict'];
  saveVerdict: (verdict: RepEdit['verdict']) => void;
}

export function useRepEditing(session: Session, rep: Rep): RepEditing {
  const { saveRepEdits } = useSessionActions();
  const showSnackbar = useSnackbar();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (repEdits: RepEdit[]) => saveRepEdits(session.id, repEdits),
    // Each save replaces the whole list. A scope runs them in order, and each builds on the pending one.
    scope: { id: `rep-edits/${session.id}` },
    // A snackbar is still seen if the save fails after the user has closed the rep.
    onError: (error) => showSnackbar(`Your call wasn’t saved. ${getErrorMessage(error)}`),
  });
  const repEdits = isPending ? variables : session.repEdits;

  return {
    verdict: getEffectiveVerdict(repEdits, rep),
    saveVerdict: (verdict) => mutate(replaceRepEdit(repEdits, rep, verdict)),
  };
}
