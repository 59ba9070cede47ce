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
    { player: leader, offsetMs: 0, activeRange: { startMs: 1000, endMs: 2600 } },
    { player: follower, offsetMs: FOLLOWER_OFFSET_MS, activeRange: { startMs: 1400, endMs: 3000 } },
  ];
  controller = new LoopController(clips, (sample) => (clockSample = sample));
  controller.play({ range: { startMs: 1000, endMs: 3000 }, rate: 0.5 }, 1000);
});

test.each([
  [1399, [true, false]],
  [1400, [true, true]],
  [2600, [false, true]],
])('at %d ms, only the clips in their active range play', (timeMs, expectedPlaying) => {
  leader.emitTimeUpdate(timeMs);
  expect([leader.playing, follower.playing]).toEqual(expectedPlaying);
});

test.each([
  ['the end of the range', () => follower.emitTimeUpdate(FOLLOWER_OFFSET_MS + 3000)],
  ['the end of its video', () => follower.emitPlayToEnd()],
])('the loop restarts when the last clip reaches %s', (_end, emitEnd) => {
  leader.emitTimeUpdate(2600);
  emitEnd();
  expect([leader, follower]).toMatchObject([
    { playing: true, currentTime: expect.closeTo(1, 1) },
    { playing: false, currentTime: expect.closeTo(6.4, 1) },
  ]);
});

test('the follower takes the lead when the leader’s video ends', () => {
  leader.emitPlayToEnd();
  follower.emitTimeUpdate(FOLLOWER_OFFSET_MS + 2750);
  expect(readClockAfter(0)).toBe(2750);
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
