import { FakeVideoPlayer } from '../../../test/support/fake-video-player';
import { LoopController } from './loop-controller';
import { extrapolateTimeMs } from './playback-clock';

const FOLLOWER_OFFSET_MS = 5000;

let leader: FakeVideoPlayer;
let follower: FakeVideoPlayer;
let controller: LoopController;
let clockSample;

function readClockAfter(elapsedMs: number) {
  return extrapolateTimeMs(clockSample, Date.now() + elapsedMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  leader = new FakeVideoPlayer();
  follower = new FakeVideoPlayer();
  const clips = [
    { player: leader, offsetMs: 0 },
    { player: follower, offsetMs: FOLLOWER_OFFSET_MS },
  ];
  controller = new LoopController(clips, (sample) => (clockSample = sample));
  controller.play({ startMs: 1000, endMs: 3000 }, 0.5);
});

test('every clip returns to the start of the range at its end', () => {
  leader.emitTimeUpdate(3000);
  expect([leader.currentTime, follower.currentTime]).toEqual([expect.closeTo(1, 1), expect.closeTo(6, 1)]);
});

test('a range that ends with the video keeps looping', () => {
  leader.emitPlayToEnd();
  expect(leader).toMatchObject({ playing: true, currentTime: expect.closeTo(1, 1) });
});

test('a position reported from before a seek is ignored', () => {
  controller.seek(1000);
  leader.emitTimeUpdate(2500);
  expect(readClockAfter(0)).toBe(1000);
});

test('the clock advances at the playback rate between updates', () => {
  leader.emitTimeUpdate(1490);
  leader.emitTimeUpdate(1500);
  expect(readClockAfter(40)).toBe(1520);
});

test('the clock stops while the video buffers', () => {
  leader.emitTimeUpdate(1500);
  leader.emitTimeUpdate(1500);
  expect(readClockAfter(40)).toBe(1500);
});

test('the clock stops soon after the last update', () => {
  leader.emitTimeUpdate(1490);
  leader.emitTimeUpdate(1500);
  expect(readClockAfter(5000)).toBe(1550);
});

test.each([
  [40, 0.6],
  [5, 0.5],
  [-40, 0.4],
])('a follower that lags by %d ms plays at the rate %d', (lagMs, expectedRate) => {
  follower.emitTimeUpdate(FOLLOWER_OFFSET_MS + 1500 - lagMs);
  leader.emitTimeUpdate(1500);
  expect(follower.playbackRate).toBeCloseTo(expectedRate);
});

test('dispose stops the time updates', () => {
  controller.dispose();
  expect(leader.timeUpdateEventInterval).toBe(0);
});
