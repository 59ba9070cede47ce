import { expect, test, vi } from 'vitest';
import { analyzeSquats } from './support/tracks';

const REPS = ['valid', 'no_rep'];

function throwWriterError() {
  throw new Error('writer failed');
}

test('a writer that succeeds on its second retry is used', () => {
  const writeFeedback = vi
    .fn()
    .mockImplementationOnce(throwWriterError)
    .mockReturnValueOnce({ strengths: 'invalid' })
    .mockReturnValue({ strengths: [], improvements: [] });
  expect(analyzeSquats(REPS, { cueWriter: { writeFeedback } }).improvements).toEqual([]);
});

test('a failing writer is called three times', () => {
  const writeFeedback = vi.fn(throwWriterError);
  analyzeSquats(REPS, { cueWriter: { writeFeedback } });
  expect(writeFeedback).toHaveBeenCalledTimes(3);
});

test.each([
  ['throws', throwWriterError],
  ['returns invalid output', () => ({ strengths: [{ priority: 0 }], improvements: [] })],
])('a writer that always %s falls back to the cues of the standards', (_, writeFeedback) => {
  expect(analyzeSquats(REPS, { cueWriter: { writeFeedback } }).improvements).toMatchObject([
    { title: 'Depth', cue: 'Sit until your hip crease is under your knee.', repIndexes: [2] },
  ]);
});
