// The whole app with its phone implementations. One file, because loading the routes dominates the run time.
import { onlineManager } from '@tanstack/react-query';
import * as Audio from 'expo-audio';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake, useKeepAwake } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { AppState, Linking, Platform } from 'react-native';
import { Video } from 'react-native-compressor';
import { observeDeviceState } from '../src/data/device-state';
import { createTemporaryVideo, listStoredVideos, resetDevice } from './support/device';
import { FakeApi, SIGN_IN_CODE } from './support/fake-api';
import { fakeCamera, visionCameraMock } from './support/fake-camera';
import { pressButton, typeText } from './support/interactions';
import { renderApp } from './support/render-app';

const CAPTURE_URL = '/capture/air-squat';
const HOUR_MS = 60 * 60 * 1000;

let api: FakeApi;

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function startRecording() {
  await renderApp(api, { initialUrl: CAPTURE_URL });
  await pressButton('Record');
  await advanceTime(3000);
}

async function recordSet(durationMs = 5000) {
  await startRecording();
  await advanceTime(durationMs);
  await pressButton('Stop recording');
}

async function importVideo(durationMs: number) {
  const asset = { type: 'video', uri: createTemporaryVideo().uri, duration: durationMs };
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });
  await renderApp(api, { initialUrl: CAPTURE_URL });
  await pressButton('Import from gallery');
}

beforeEach(async () => {
  jest.useRealTimers();
  await resetDevice();
  api = new FakeApi();
  fakeCamera.hasPermission = true;
  Notifications.useLastNotificationResponse.mockReturnValue(null);
});

describe('sign-in', () => {
  beforeEach(async () => {
    await renderApp(api, { isSignedIn: false });
    await pressButton('Sign in');
    await typeText('E-mail address', ' Ana@Example.com ');
  });

  test('the e-mailed code opens Home', async () => {
    await pressButton('Send code');
    await typeText('8-digit code', SIGN_IN_CODE);
    expect(await screen.findByRole('button', { name: 'New analysis' })).toBeVisible();
    expect(api.getRequestBodies('POST /api/auth/codes')).toEqual([{ email: 'ana@example.com' }]);
  });

  test('a wrong code shows the server’s reason', async () => {
    await pressButton('Send code');
    await typeText('8-digit code', '00000000');
    expect(await screen.findByText('That code is wrong.')).toBeVisible();
  });

  test('an unreachable server shows an error with a retry button', async () => {
    api.interceptRequest = () => 'network_error';
    await pressButton('Send code');
    expect(await screen.findByText("Can't sign in, try again")).toBeVisible();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  test('canceling stays on Sign-in', async () => {
    await pressButton('Back');
    expect(await screen.findByText('How it works')).toBeVisible();
  });
});

describe('capture', () => {
  test('records 720p without audio and keeps the screen awake', async () => {
    await startRecording();
    expect(visionCameraMock.useVideoOutput).toHaveBeenCalledWith(
      expect.objectContaining({ enableAudio: false, targetResolution: { width: 720, height: 1280 } }),
    );
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('selects H.264 only on iOS, where that call exists', async () => {
    await startRecording();
    const expectedCalls = Platform.OS === 'ios' ? [[{ codec: 'h264' }]] : [];
    expect(fakeCamera.videoOutput.setOutputSettings.mock.calls).toEqual(expectedCalls);
  });

  test('switches to the front camera', async () => {
    await renderApp(api, { initialUrl: CAPTURE_URL });
    await pressButton('Camera: Rear');
    await screen.findByRole('button', { name: 'Camera: Front' });
    expect(visionCameraMock.Camera.mock.lastCall[0].device).toBe('front');
  });

  test('the elapsed time does not render the camera again', async () => {
    await startRecording();
    visionCameraMock.Camera.mockClear();
    await advanceTime(1000);
    expect(visionCameraMock.Camera).not.toHaveBeenCalled();
  });

  test('a recorded set is queued with its load', async () => {
    await recordSet();
    await typeText('Load (optional)', '102,5');
    await pressButton('Analyze');
    expect(await screen.findByText('Queued')).toBeVisible();
    expect([...api.sessions.values()]).toMatchObject([{ exerciseId: 'air-squat', loadKg: 102.5 }]);
  });

  test('leaving the app stops the recording and keeps it', async () => {
    observeDeviceState();
    const [, reportAppState] = AppState.addEventListener.mock.lastCall;
    await startRecording();
    await advanceTime(5000);
    await act(async () => reportAppState('background'));
    await act(async () => reportAppState('active'));
    expect(await screen.findByRole('button', { name: 'Analyze' })).toBeVisible();
    expect(listStoredVideos()).toHaveLength(1);
  });

  test('a recording that a phone call interrupts is kept', async () => {
    await startRecording();
    await advanceTime(5000);
    await act(async () => fakeCamera.interruptRecording());
    expect(await screen.findByRole('button', { name: 'Analyze' })).toBeVisible();
  });

  test('a recording is kept if the sign-in expires while it runs', async () => {
    await startRecording();
    await advanceTime(5000);
    api.interceptRequest = () => ({ status: 401 });
    // A reconnect makes the app send requests.
    await act(async () => onlineManager.setOnline(false));
    await act(async () => onlineManager.setOnline(true));
    await screen.findByText(/You were signed out/);
    await waitFor(() => expect(listStoredVideos()).toHaveLength(1));
  });

  test('the countdown beeps without stopping the user’s music', async () => {
    await renderApp(api, { initialUrl: CAPTURE_URL });
    await pressButton('Record');
    await screen.findByRole('button', { name: 'Stop recording' });
    expect(Audio.player.play).toHaveBeenCalledTimes(4);
    expect(Audio.setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ interruptionMode: 'mixWithOthers' }),
    );
  });

  test('Retake deletes the recording', async () => {
    await recordSet();
    await pressButton('Retake');
    expect(listStoredVideos()).toEqual([]);
  });

  test('Back on the preview asks before it discards the recording', async () => {
    await recordSet();
    await screen.findByRole('button', { name: 'Analyze' });
    await pressButton('Back');
    expect(listStoredVideos()).toHaveLength(1);
    await pressButton('Discard');
    expect(screen).toHavePathname('/');
    expect(listStoredVideos()).toEqual([]);
  });

  test('a preview that is dismissed under another screen leaves its recording on Home', async () => {
    await recordSet();
    await screen.findByRole('button', { name: 'Analyze' });
    await act(async () => router.push('/catalog'));
    await act(async () => router.dismissAll());
    expect(await screen.findByText('Recorded, not analyzed')).toBeVisible();
  });

  test('a denied camera permission links to the system settings', async () => {
    fakeCamera.hasPermission = false;
    await renderApp(api, { initialUrl: CAPTURE_URL });
    await pressButton('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('an import of 2000 ms is rejected', async () => {
    await importVideo(2000);
    expect(await screen.findByText('Video must be 3–120 seconds.')).toBeVisible();
  });

  test.each([
    ['requests background time', Video.activateBackgroundTask, Video.deactivateBackgroundTask],
    ['keeps the screen awake', activateKeepAwakeAsync, deactivateKeepAwake],
  ])('an upload %s until it ends', async (_description, activate, deactivate) => {
    api.interceptRequest = (route) => (route.startsWith('PATCH') ? 'network_error' : undefined);
    await importVideo(10_000);
    await pressButton('Analyze');
    await screen.findByRole('button', { name: 'Retry' });
    expect(activate).toHaveBeenCalledTimes(1);
    expect(deactivate).toHaveBeenCalledTimes(1);
  });
});

describe('notifications', () => {
  test('permission is not requested before there is a report to wait for', async () => {
    await renderApp(api);
    await waitFor(() => expect(Notifications.getPermissionsAsync).toHaveBeenCalled());
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('permission is not requested while the camera is open', async () => {
    api.saveSession({ status: 'queued' });
    await startRecording();
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('permission is requested before the first upload ends', async () => {
    api.interceptRequest = (route) => (route.startsWith('PATCH') ? 'network_error' : undefined);
    await importVideo(10_000);
    await pressButton('Analyze');
    await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalled());
  });

  test('the push token is registered while a set is queued', async () => {
    api.saveSession({ status: 'queued' });
    await renderApp(api);
    await waitFor(() =>
      expect(api.getRequestBodies('PUT /api/account/push-token')).toEqual([
        { pushToken: 'ExponentPushToken[test]' },
      ]),
    );
  });

  test('a tapped notification opens its set', async () => {
    const { id } = api.saveSession({
      status: 'failed',
      errorCode: 'no_reps',
      errorMessage: 'No reps detected.',
    });
    const notification = { request: { content: { data: { sessionId: id } } } };
    Notifications.useLastNotificationResponse.mockReturnValue({ notification });
    await renderApp(api);
    await screen.findByRole('button', { name: 'Retry' });
    expect(screen).toHavePathname(`/sets/${id}`);
  });

  test('a set that finishes while Home is open is announced', async () => {
    const { id } = api.saveSession({ status: 'analyzing' });
    await renderApp(api);
    await screen.findByText('Analyzing');
    api.saveSession({ id, status: 'done' });
    expect(await screen.findByText('Air Squat: your report is ready.')).toBeOnTheScreen();
  });

  test('sign-out dismisses the account’s notifications', async () => {
    const authStore = await renderApp(api);
    await screen.findByRole('button', { name: 'New analysis' });
    await act(authStore.signOut);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

test('a stale offline event is corrected without a further event', async () => {
  await renderApp(api);
  await screen.findByText(/No sessions yet/);
  await act(async () => onlineManager.setOnline(false));
  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
});

test('the system’s back action in the re-analysis exercise picker returns to the form', async () => {
  const { id } = api.saveSession({ status: 'failed' });
  await renderApp(api, { initialUrl: `/sets/${id}/reanalyze` });
  await pressButton(/Change/);
  await act(async () => router.back());
  expect(await screen.findByText('Analyze again')).toBeVisible();
});

test.each([
  [23, true],
  [25, false],
])('after %d hours without the server, the cached quota is shown: %s', async (hourCount, isExpected) => {
  await renderApp(api);
  await screen.findByText(/No sessions yet/);
  api.interceptRequest = () => 'network_error';
  jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
  await advanceTime(60_000);
  expect(screen.queryByText('3 free analyses left') !== null).toBe(isExpected);
});
