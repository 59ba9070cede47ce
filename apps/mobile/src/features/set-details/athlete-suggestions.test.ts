import { suggestAthleteLabels } from './athlete-suggestions';

const KNOWN_LABELS = ['Ana Ruiz', 'Ben', 'Joana', 'Rui'];

test.each([
  ['', KNOWN_LABELS],
  [' AN', ['Ana Ruiz']],
  ['ru', ['Ana Ruiz', 'Rui']],
  ['ben ', []],
])('%j suggests %j', (typedText, expectedLabels) => {
  expect(suggestAthleteLabels(KNOWN_LABELS, typedText)).toEqual(expectedLabels);
});
