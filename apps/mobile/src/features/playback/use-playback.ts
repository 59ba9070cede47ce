import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { clamp, useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { TimeRange } from '../overlay/joint-tracks';
import { LoopController, type TimelineClip } from './loop-controller';
import { extrapolateTimeMs, type ClockSample } from './playback-clock';

/** The app records at this rate, and browsers do not report a video's own. */
const DEFAULT_FRAME_RATE = 30;

export interface Playback {
  /** The position on the timeline, updated on the UI thread for every display frame. */
  timeMs: SharedValue<number>;
  range: TimeRange;
  isReady: boolean;
  /** Null while playing. */
  pausedAtMs: number | null;
  rate: number;
  setRate(rate: number): void;
  play(): void;
  pause(): void;
  /** `timeMs` may lie outside `range`, as a lockout in the rest after a rep does. */
  pauseAt(timeMs: number): void;
  stepFrames(frameCount: number): void;
  beginScrub(timeMs: number): void;
  /** Seeks without a React render. */
  scrubTo(timeMs: number): void;
  endScrub(): void;
}

/** Loops `clips` over a range. `clips` must be referentially stable, and null until they are loaded. */
export function usePlayback(
  clips: TimelineClip[] | null,
  { startMs, endMs }: TimeRange,
  initialPausedAtMs: number | null = null,
): Playback {
  const range = useMemo(() => ({ startMs, endMs }), [startMs, endMs]);
  const [pausedAtMs, setPausedAtMs] = useState(initialPausedAtMs);
  const [rate, setRate] = useState(1);
  const isPlaying = pausedAtMs === null;

  const initialTimeMs = initialPausedAtMs ?? range.startMs;
  const controllerRef = useRef<LoopController | null>(null);
  const positionMsRef = useRef(initialTimeMs);
  const clockSample = useSharedValue<ClockSample>({ timeMs: initialTimeMs, wallTimeMs: 0, rate: 0 });
  const timeMs = useSharedValue(initialTimeMs);

  useFrameCallback(
    useCallback(() => {
      'worklet';
      timeMs.set(extrapolateTimeMs(clockSample.get(), Date.now()));
    }, [clockSample, timeMs]),
  );

  // A layout effect is cleaned up before the passive effect in which `useVideoPlayer` releases its player.
  useLayoutEffect(() => {
    if (!clips) return;
    const controller = new LoopController(clips, (sample) => {
      positionMsRef.current = sample.timeMs;
      clockSample.set(sample);
    });
    controllerRef.current = controller;
    return () => {
      controller.dispose();
      controllerRef.current = null;
    };
  }, [clips, clockSample]);

  useEffect(() => {
    const controller = controllerRef.current;
    const positionMs = positionMsRef.current;
    if (!isPlaying) {
      controller?.pause();
    } else if (positionMs >= range.startMs && positionMs < range.endMs) {
      controller?.play({ range, rate }, positionMs);
    } else {
      controller?.play({ range, rate }, range.startMs);
      controller?.seek(range.startMs);
    }
  }, [clips, isPlaying, range, rate]);

  useEffect(() => {
    controllerRef.current?.seek(positionMsRef.current);
  }, [clips]);

  // The system pauses the players of a backgrounded app.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') setPausedAtMs(positionMsRef.current);
    });
    return () => subscription.remove();
  }, []);

  function seekTo(targetMs: number): void {
    positionMsRef.current = targetMs;
    controllerRef.current?.seek(targetMs);
  }

  function pauseAt(targetMs: number): void {
    controllerRef.current?.pause();
    seekTo(targetMs);
    setPausedAtMs(targetMs);
  }

  function stepFrames(frameCount: number): void {
    const frameDurationMs = 1000 / (clips?.[0]?.player.videoTrack?.frameRate || DEFAULT_FRAME_RATE);
    const positionMs = positionMsRef.current;
    const frameIndex = Math.round(positionMs / frameDurationMs) + frameCount;
    pauseAt(clamp(frameIndex * frameDurationMs, Math.min(startMs, positionMs), Math.max(endMs, positionMs)));
  }

  /** Between two frames' timestamps, the overlay would be drawn ahead of the picture. */
  function pauseOnNearestFrame(): void {
    stepFrames(0);
  }

  return {
    timeMs,
    range,
    isReady: clips !== null,
    pausedAtMs,
    rate,
    setRate,
    play: () => setPausedAtMs(null),
    pause: pauseOnNearestFrame,
    pauseAt,
    stepFrames,
    beginScrub(targetMs) {
      controllerRef.current?.setScrubbing(true);
      pauseAt(targetMs);
    },
    scrubTo: seekTo,
    endScrub() {
      controllerRef.current?.setScrubbing(false);
      pauseOnNearestFrame();
    },
  };
}
