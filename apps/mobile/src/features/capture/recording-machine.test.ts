import { createActor } from 'xstate';
import { recordingMachine } from './recording-machine';

const camera = {
  recordVideo: jest.fn(({ stopSignal, onStarted }) => {
    onStarted();
    return new Promise((resolve) => stopSignal.addEventListener('abort', () => resolve('file:///set.mp4')));
  }),
};
const onRecorded = jest.fn();

function startRecording(countdownSec: number) {
  const actor = createActor(recordingMachine).start();
  actor.on('recorded', ({ video }) => onRecorded(video));
  actor.send({ type: 'start', camera, countdownSec });
  return actor;
}

beforeEach(() => jest.useFakeTimers());

test('the camera starts when the countdown ends', async () => {
  const actor = startRecording(3);
  await jest.advanceTimersByTimeAsync(2999);
  expect(actor.getSnapshot().context.countdownSec).toBe(1);
  expect(camera.recordVideo).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(camera.recordVideo).toHaveBeenCalledTimes(1);
});

test('a canceled countdown records nothing', async () => {
  startRecording(3).send({ type: 'stop' });
  await jest.advanceTimersByTimeAsync(5000);
  expect(camera.recordVideo).not.toHaveBeenCalled();
});

test('a stopped recording reports its duration', async () => {
  const actor = startRecording(0);
  await jest.advanceTimersByTimeAsync(7500);
  actor.send({ type: 'stop' });
  await jest.advanceTimersByTimeAsync(0);
  expect(onRecorded).toHaveBeenCalledWith({ uri: 'file:///set.mp4', durationSec: 7.5 });
});

test('a recording stops by itself at 120 s', async () => {
  startRecording(0);
  await jest.advanceTimersByTimeAsync(119_900);
  expect(onRecorded).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(100);
  expect(onRecorded).toHaveBeenCalledWith({ uri: 'file:///set.mp4', durationSec: 120 });
});
