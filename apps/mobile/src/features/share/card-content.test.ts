import { buildSession } from '../../../test/support/builders';
import { buildRep, buildReport, STRUCK_EDIT } from '../../../test/support/report-builders';
import { getLocalTimestamp } from '../../../test/support/scored-session-builder';
import { describeCard, getCardContent } from './card-content';

const session = buildSession({ recordedAt: getLocalTimestamp(10), loadKg: 100, athleteLabel: 'Ana' });

test('the card has the exercise, date, score, counts, best rep and top cue', () => {
  const report = buildReport({
    avgScore: 74.5,
    validCount: 1,
    noRepCount: 1,
    attemptCount: 0,
    bestRepIndex: 2,
    reps: [buildRep({ index: 1, score: 59, verdict: 'no_rep' }), buildRep({ index: 2, score: 90 })],
    improvements: [{ cue: 'Sit lower.' }, { cue: 'Chest up.' }],
  });

  expect(describeCard(getCardContent(session, report, 'Back Squat', 'kg'))).toBe(
    'Stats card: Back Squat · 10 Mar 2026 · 100 kg · Ana. Average score 75. 1 valid, 1 no-rep, 0 attempts. ' +
      'Best rep: rep 2, score 90. Top cue: Sit lower.',
  );
});

test('a struck rep is not on the card', () => {
  const report = buildReport({ reps: [buildRep({ index: 1, edit: STRUCK_EDIT }), buildRep({ index: 2 })] });
  expect(getCardContent(session, report, 'Back Squat', 'kg').reps).toMatchObject([{ index: 2 }]);
});
