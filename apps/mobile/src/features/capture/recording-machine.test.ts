import { createActor } from 'xstate';
import { recordingMachine } from './recording-machine';

const recordSet = jest.fn(({ stopSignal, onStarted }) => {
  onStarted();
  return new Promise((resolve) => stopSignal.addEventListener('abort', resolve));
});

function startRecording(countdownSec: number) {
  const actor = createActor(recordingMachine).start();
  actor.send({ type: 'start', recordSet, countdownSec });
  return actor;
}

beforeEach(() => jest.useFakeTimers());

test('the camera starts when the countdown ends', async () => {
  const actor = startRecording(3);
  await jest.advanceTimersByTimeAsync(2999);
  expect(actor.getSnapshot().context.countdownSec).toBe(1);
  expect(recordSet).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(recordSet).toHaveBeenCalledTimes(1);
});

test('a canceled countdown records nothing', async () => {
  startRecording(3).send({ type: 'stop' });
  await jest.advanceTimersByTimeAsync(5000);
  expect(recordSet).not.toHaveBeenCalled();
});

test('the elapsed time excludes the countdown', async () => {
  const actor = startRecording(3);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(actor.getSnapshot().context.elapsedSec).toBe(7);
});

test('a recording stops by itself at 120 s', async () => {
  startRecording(0);
  const [{ stopSignal }] = recordSet.mock.lastCall;
  await jest.advanceTimersByTimeAsync(119_900);
  expect(stopSignal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(100);
  expect(stopSignal.aborted).toBe(true);
});

test('a failed recording returns to idle', async () => {
  recordSet.mockRejectedValueOnce(new Error('Disk full'));
  const actor = startRecording(0);
  await jest.advanceTimersByTimeAsync(0);
  expect(actor.getSnapshot().value).toBe('idle');
});
