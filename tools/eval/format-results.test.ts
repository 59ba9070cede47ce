import { expect, it } from 'vitest';
import { formatResultsAsText } from './format-results';
import {
  createDetection,
  createLabel,
  createLabelledRep,
  createOutcome,
  createResult,
} from './test/builders';

it('prints a wrong verdict on one line with its measurements', () => {
  const checks = [{ standard: 'depth', result: 'missed', measured: 71.24, required: 83, unit: 'deg' }];
  const detection = createDetection(0, 2, { verdict: 'no_rep', rangeMetric: 0.86, checks });
  const result = createResult(createLabel({ reps: [createLabelledRep(1)] }), createOutcome([detection]));

  const [, missLine] = formatResultsAsText([result]).split('\n');

  expect(missLine.replace(/ +/g, ' ')).toBe(
    'clip 1.00s verdict valid no_rep 0.00s-2.00s; range 0.86; depth missed 71.2/83.0 deg',
  );
});
