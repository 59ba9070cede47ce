import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { buildRep, buildReport } from '../../../test/support/report-builders';
import { RepStrip } from './rep-strip';

function renderStrip(repCount: number, overrides = {}) {
  const reps = Array.from({ length: repCount }, (_, offset) => buildRep({ index: offset + 1, ...overrides }));
  return renderAsync(<RepStrip report={buildReport({ reps })} />);
}

test('a long set shows its first 10 reps until it is expanded', async () => {
  await renderStrip(30);
  expect(screen.getAllByText('Valid')).toHaveLength(10);
  fireEvent.press(screen.getByText('Show all 30 reps'));
  expect(await screen.findAllByText('Valid')).toHaveLength(30);
});

test('an overruled rep also shows the machine’s verdict', async () => {
  await renderStrip(3, { edit: { struck: false, machineVerdict: 'no_rep', machineScore: 59 } });
  expect(screen.getByLabelText('Rep 2, score 90, Valid, your call')).toHaveTextContent(/ValidNo-rep$/);
});
