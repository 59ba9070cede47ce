import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useVideoPlayer } from 'expo-video';
import { Profiler } from 'react';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { usePlaybackUrl, usePoseTrack } from '../src/data';
import { RepViewer } from '../src/features/rep-view/rep-viewer';
import { buildSession } from './support/builders';
import { FakeVideoPlayer } from './support/fake-video-player';
import { buildReport } from './support/report-builders';

jest.mock('expo-router', () => ({ router: { setParams: jest.fn() } }));
jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: jest.fn() }));
jest.mock('../src/data', () => ({
  usePlaybackUrl: jest.fn(),
  usePoseTrack: jest.fn(),
  useIsOnline: () => true,
  useSessionActions: () => ({ saveRepEdits: mockSaveRepEdits }),
  getErrorMessage: (error) => error.message,
}));
jest.mock('../src/ui/snackbar', () => ({ useSnackbar: () => mockShowSnackbar }));

const REPORT = buildReport();
const mockSaveRepEdits = jest.fn();
const mockShowSnackbar = jest.fn();
const renewUrl = jest.fn();
let player: FakeVideoPlayer;

/** Renders rep 1, which lasts from 3 s to 5 s and whose depth is decided at 4 s. */
function renderFirstRep({ checkId = undefined, onRender = jest.fn() } = {}) {
  render(
    <Profiler id="viewer" onRender={onRender}>
      <QueryClientProvider client={new QueryClient()}>
        <RepViewer session={buildSession()} report={REPORT} rep={REPORT.reps[0]} initialCheckId={checkId} />
      </QueryClientProvider>
    </Profiler>,
  );
  // Icons render again once their font has loaded.
  return act(async () => undefined);
}

beforeEach(() => {
  jest.useFakeTimers();
  player = new FakeVideoPlayer();
  useVideoPlayer.mockReturnValue(player);
  usePlaybackUrl.mockReturnValue({ status: 'ready', data: 'https://api.test/video', renew: renewUrl });
  usePoseTrack.mockReturnValue({ status: 'ready', data: { aspectRatio: 1, durationMs: 9000, frames: [] } });
});

test('a proof seeks to the side of its frame’s timestamp that shows that frame', async () => {
  await renderFirstRep({ checkId: 'depth' });
  expect(player).toMatchObject({ playing: false, currentTime: Platform.OS === 'ios' ? 4.008 : 3.992 });
});

test('changing the speed does not start a paused video', async () => {
  await renderFirstRep({ checkId: 'depth' });
  fireEvent.press(screen.getByRole('radio', { name: '0.25×' }));
  expect(player.playing).toBe(false);
});

test('a playing video takes the selected speed', async () => {
  await renderFirstRep();
  fireEvent.press(screen.getByRole('radio', { name: '0.25×' }));
  expect(player).toMatchObject({ playing: true, playbackRate: 0.25 });
});

test('a frame step follows the video’s own frame rate', async () => {
  await renderFirstRep({ checkId: 'depth' });
  const initialTimeSec = player.currentTime;
  fireEvent.press(screen.getByRole('button', { name: 'Next frame' }));
  expect(player.currentTime - initialTimeSec).toBeCloseTo(1 / player.videoTrack.frameRate, 4);
});

test('playback causes no React render', async () => {
  const onRender = jest.fn();
  await renderFirstRep({ onRender });
  onRender.mockClear();
  act(() => {
    for (let timeMs = 3000; timeMs <= 5000; timeMs += 100) {
      player.emitTimeUpdate(timeMs);
      jest.advanceTimersByTime(100);
    }
  });
  expect(onRender).not.toHaveBeenCalled();
});

test('a swipe to the left opens the next rep', async () => {
  await renderFirstRep();
  await act(async () => {
    fireGestureHandler(getByGestureTestId('rep-swipe'), [{ translationX: -120 }]);
    await jest.advanceTimersByTimeAsync(100);
  });
  expect(router.setParams).toHaveBeenCalledWith({ index: 2 });
});

test('a failed video is retried once with a new URL, then shows an error', async () => {
  await renderFirstRep();
  act(() => player.emitError());
  act(() => player.emitError());
  expect(renewUrl).toHaveBeenCalledTimes(1);
  expect(screen.getByText('The video didn’t load')).toBeVisible();
});

describe('a failed edit', () => {
  async function overruleVerdict() {
    mockSaveRepEdits.mockRejectedValueOnce(new Error('No connection.'));
    await renderFirstRep();
    fireEvent.press(screen.getByRole('button', { name: /^Details/ }));
    fireEvent.press(screen.getByRole('radio', { name: 'No-rep' }));
  }

  test('returns the verdict to the saved one', async () => {
    await overruleVerdict();
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(screen.getByRole('radio', { name: 'Valid' })).toBeChecked();
  });

  test('is reported even after the rep was closed', async () => {
    await overruleVerdict();
    screen.unmount();
    await jest.advanceTimersByTimeAsync(100);
    expect(mockShowSnackbar).toHaveBeenCalledWith('Your call wasn’t saved. No connection.');
  });
});

test('a paused video emits no time updates', async () => {
  await renderFirstRep();
  expect(player.timeUpdateEventInterval).toBeGreaterThan(0);
  fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
  expect(player.timeUpdateEventInterval).toBe(0);
});

test('the verdict stays readable offline', async () => {
  player.status = 'idle';
  usePlaybackUrl.mockReturnValue({ status: 'offline' });
  await renderFirstRep();
  expect(screen.getByText('You’re offline')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Details: Rep 1, score 90, Valid' })).toBeVisible();
});
