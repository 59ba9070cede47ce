import type { VideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import { clamp } from 'react-native-reanimated';
import type { TimeRange } from '../overlay/joint-tracks';
import type { ClockSample } from './playback-clock';

/** A video on a shared timeline: its own time is the timeline's plus `offsetMs`. */
export interface TimelineClip {
  player: VideoPlayer;
  offsetMs: number;
}
export type TimelineClips = [leader: TimelineClip, ...followers: TimelineClip[]];

const TIME_UPDATE_INTERVAL_SEC = 1 / 60;
/**
 * Report times are rounded, so they can fall on either side of their frame's timestamp. ExoPlayer shows the
 * first frame at or after a seek target; AVPlayer and browsers show the last frame at or before it.
 */
const SEEK_BIAS_MS = Platform.OS === 'android' ? -8 : 8;
/** A player can report its old position for this long after a seek. */
const SEEK_TIMEOUT_MS = 400;
/** A follower's rate is set to cancel its drift in about this much wall time. */
const DRIFT_CORRECTION_MS = 400;

/** Loops loaded videos over a range of one timeline. The first clip is the clock; the others follow it. */
export class LoopController {
  private readonly subscriptions: { remove(): void }[];
  private readonly leader: TimelineClip;
  private readonly followers: TimelineClip[];
  /** Null while paused. */
  private loop: { range: TimeRange; rate: number } | null = null;
  private pendingSeek: { targetMs: number; wallTimeMs: number } | null = null;
  private lastReportedMs: number | null = null;

  constructor(
    private readonly clips: TimelineClips,
    private readonly onClockSample: (sample: ClockSample) => void,
  ) {
    [this.leader, ...this.followers] = clips;
    this.subscriptions = [
      this.leader.player.addListener('timeUpdate', ({ currentTime }) =>
        this.handleTimeUpdate(currentTime * 1000 - this.leader.offsetMs),
      ),
      ...clips.map(({ player }) => player.addListener('playToEnd', () => this.handlePlayToEnd(player))),
    ];
    this.leader.player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  }

  play(range: TimeRange, rate: number): void {
    this.loop = { range, rate };
    for (const { player } of this.clips) {
      // On iOS, setting the rate starts playback, so it is never set while paused.
      player.playbackRate = rate;
      if (!player.playing) player.play();
    }
  }

  pause(): void {
    this.loop = null;
    for (const { player } of this.clips) player.pause();
  }

  seek(timeMs: number): void {
    const wallTimeMs = Date.now();
    for (const { player, offsetMs } of this.clips) {
      player.currentTime = Math.max(0, timeMs + offsetMs + SEEK_BIAS_MS) / 1000;
    }
    this.pendingSeek = { targetMs: timeMs, wallTimeMs };
    this.lastReportedMs = null;
    this.onClockSample({ timeMs, wallTimeMs, rate: 0 });
  }

  setScrubbing(isScrubbing: boolean): void {
    for (const { player } of this.clips) player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
  }

  /** Must be called before the players are released. */
  dispose(): void {
    for (const subscription of this.subscriptions) subscription.remove();
    this.leader.player.timeUpdateEventInterval = 0;
  }

  private handleTimeUpdate(timeMs: number): void {
    if (!this.loop || this.isStale(timeMs)) return;
    this.pendingSeek = null;

    const { range, rate } = this.loop;
    if (timeMs >= range.endMs) {
      this.seek(range.startMs);
      return;
    }
    const isAdvancing = this.lastReportedMs !== null && timeMs > this.lastReportedMs;
    this.lastReportedMs = timeMs;
    this.onClockSample({ timeMs, wallTimeMs: Date.now(), rate: isAdvancing ? rate : 0 });
    for (const follower of this.followers) correctDrift(follower, timeMs, rate);
  }

  /** A range that ends with the video never reports `endMs`, and its player stops. */
  private handlePlayToEnd(player: VideoPlayer): void {
    if (!this.loop) return;
    this.seek(this.loop.range.startMs);
    player.play();
  }

  /** True if playback from the pending seek's target cannot have reached `timeMs`. */
  private isStale(timeMs: number): boolean {
    if (!this.pendingSeek) return false;
    const elapsedMs = Date.now() - this.pendingSeek.wallTimeMs;
    const distanceMs = Math.abs(timeMs - this.pendingSeek.targetMs - SEEK_BIAS_MS);
    return elapsedMs < SEEK_TIMEOUT_MS && distanceMs > elapsedMs + 1;
  }
}

/** Adjusts the rate rather than seeking, because a seek's own latency would add new drift. */
function correctDrift({ player, offsetMs }: TimelineClip, leaderTimeMs: number, rate: number): void {
  const lagMs = leaderTimeMs - (player.currentTime * 1000 - offsetMs);
  const correction = clamp(lagMs / (DRIFT_CORRECTION_MS * rate), -0.5, 1);
  // Steps of 10% leave the rate alone while the drift is under half a frame.
  const correctedRate = rate * (1 + Math.round(correction * 10) / 10);
  if (Math.abs(player.playbackRate - correctedRate) > 0.001) player.playbackRate = correctedRate;
}
