import { buildSession } from '../../../test/support/builders';
import { getLocalTimestamp } from '../../../test/support/scored-session-builder';
import { getHistoryEntries } from './history-entries';
import { countAthletes, filterSessions } from './history-filters';

const sessions = [
  buildSession({ id: 'ana-squat', exerciseId: 'back-squat', athleteLabel: 'Ana' }),
  buildSession({ id: 'ana-deadlift', exerciseId: 'deadlift', athleteLabel: 'ANA' }),
  buildSession({ id: 'ben-squat', exerciseId: 'back-squat', athleteLabel: 'Ben' }),
  buildSession({ id: 'unlabeled-deadlift', exerciseId: 'deadlift' }),
];

test.each([
  ['back-squat', null, ['ana-squat', 'ben-squat']],
  [null, ' ana ', ['ana-squat', 'ana-deadlift']],
  ['deadlift', 'Ana', ['ana-deadlift']],
  ['deadlift', 'Ben', []],
  [null, '', ['unlabeled-deadlift']],
])('exercise %j and athlete %j select %j', (exerciseId, athleteLabel, expectedIds) => {
  expect(filterSessions(sessions, { exerciseId, athleteLabel }).map(({ id }) => id)).toEqual(expectedIds);
});

test('spellings of one label count as one athlete', () => {
  expect(countAthletes(sessions)).toBe(3);
});

test('each local calendar day gets a heading', () => {
  const entries = getHistoryEntries([
    buildSession({ id: 'evening', recordedAt: getLocalTimestamp(3, 23) }),
    buildSession({ id: 'midnight', recordedAt: getLocalTimestamp(3, 0) }),
    buildSession({ id: 'previous-day', recordedAt: getLocalTimestamp(2, 23) }),
  ]);

  expect(entries.map((entry) => (entry.kind === 'heading' ? entry.title : entry.key))).toEqual([
    expect.stringContaining('Tue 3 Mar'),
    'evening',
    'midnight',
    expect.stringContaining('Mon 2 Mar'),
    'previous-day',
  ]);
});
