import { buildRep } from '../../../test/support/report-builders';
import { getEffectiveVerdict, replaceRepEdit } from './rep-edits';

const REP = buildRep({ startMs: 3000, turnMs: 4000, endMs: 5000, verdict: 'no_rep' });

test('the last edit applies when a re-analysis merges two edited reps', () => {
  const repEdits = [
    { turnMs: 3500, verdict: 'struck' },
    { turnMs: 4500, verdict: 'valid' },
  ];
  expect(getEffectiveVerdict(repEdits, REP)).toBe('valid');
});

test('keeps the edits of other reps', () => {
  const otherEdit = { turnMs: 7000, verdict: 'struck' };
  expect(replaceRepEdit([otherEdit], REP, 'valid')).toEqual([otherEdit, { turnMs: 4000, verdict: 'valid' }]);
});

test('replaces an edit from a version in which the rep turned at a slightly different time', () => {
  expect(replaceRepEdit([{ turnMs: 4100, verdict: 'valid' }], REP, 'struck')).toEqual([
    { turnMs: 4000, verdict: 'struck' },
  ]);
});

test('removes the edit when the verdict returns to the machine’s', () => {
  const editedRep = { ...REP, verdict: 'valid', edit: { struck: false, machineVerdict: 'no_rep' } };
  expect(replaceRepEdit([{ turnMs: 4000, verdict: 'valid' }], editedRep, 'no_rep')).toEqual([]);
});
