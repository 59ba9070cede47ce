import { findRepEdit, type Analysis, type Exercise, type Rep, type RepEdit } from '@formcoach/contract';
import { summarizeReps } from './feedback/summarize-reps';
import { calculateScore } from './judging/score';
import { resolveMovement } from './resolve-movement';

function applyEdit(rep: Rep, edit: RepEdit | undefined): Rep {
  if (!edit) return rep;
  const verdict = edit.verdict === 'struck' ? rep.verdict : edit.verdict;
  return {
    ...rep,
    verdict,
    score: calculateScore(rep.parts, verdict),
    edit: { struck: edit.verdict === 'struck', machineVerdict: rep.verdict, machineScore: rep.score },
  };
}

/** Makes `relativeSpeed` relative to the fastest rep that is not struck. */
function rescaleSpeeds(reps: Rep[]): Rep[] {
  const countedSpeeds = reps.map(({ edit, relativeSpeed }) => (edit?.struck ? 0 : (relativeSpeed ?? 0)));
  const fastestSpeed = Math.max(...countedSpeeds);
  return reps.map((rep) =>
    rep.edit?.struck || !rep.relativeSpeed
      ? rep
      : { ...rep, relativeSpeed: Number((rep.relativeSpeed / fastestSpeed).toFixed(2)) },
  );
}

/** `analysis` must be unedited. */
export function applyRepEdits(analysis: Analysis, repEdits: RepEdit[], exercise: Exercise): Analysis {
  if (repEdits.length === 0) return analysis;
  const editedReps = analysis.reps.map((rep) => applyEdit(rep, findRepEdit(repEdits, rep)));
  const reps = rescaleSpeeds(editedReps);
  return {
    ...analysis,
    ...summarizeReps({ exercise: exercise.name, movement: resolveMovement(exercise), reps }),
  };
}
