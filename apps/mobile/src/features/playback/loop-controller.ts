import type { VideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import { clamp } from 'react-native-reanimated';
import type { TimeRange } from '../overlay/joint-tracks';
import type { ClockSample } from './playback-clock';

/** A video on a shared timeline: its own time is the timeline's plus `offsetMs`. */
export interface TimelineClip {
  player: VideoPlayer;
  offsetMs: number;
  /** The part of the timeline in which the video plays; outside it, the nearest frame is held. */
  activeRange: TimeRange;
}

interface Loop {
  range: TimeRange;
  rate: number;
}

const TIME_UPDATE_INTERVAL_SEC = 1 / 60;
/**
 * Report times are rounded, so they can fall on either side of their frame's timestamp. ExoPlayer shows the
 * first frame at or after a seek target; AVPlayer and browsers show the last frame at or before it.
 */
const SEEK_BIAS_MS = Platform.OS === 'android' ? -8 : 8;
/** A player can report its old position for this long after a seek. */
const SEEK_TIMEOUT_MS = 2000;
/** A follower's rate is set to cancel its drift in about this much wall time. */
const DRIFT_CORRECTION_MS = 400;
/** Native players store the rate in single precision. */
const RATE_TOLERANCE = 0.001;

/** Loops loaded videos over a range of one timeline. One playing clip is the clock; the others follow it. */
export class LoopController {
  private readonly subscriptions: { remove(): void }[];
  /** Null while paused. */
  private loop: Loop | null = null;
  /** In the order in which they started. The first one leads. */
  private playingClips: TimelineClip[] = [];
  private pendingSeek: { targetMs: number; wallTimeMs: number } | null = null;
  private timeMs = -Infinity;

  constructor(
    private readonly clips: TimelineClip[],
    private readonly onClockSample: (sample: ClockSample) => void,
  ) {
    this.subscriptions = clips.flatMap((clip) => [
      clip.player.addListener('timeUpdate', ({ currentTime }) => {
        if (clip === this.playingClips[0]) this.handleTimeUpdate(currentTime * 1000 - clip.offsetMs);
      }),
      clip.player.addListener('playToEnd', () => this.handlePlayToEnd(clip)),
    ]);
  }

  /** `timeMs` is the current position, which selects the clips that start now. */
  play(loop: Loop, timeMs: number): void {
    for (const { player } of this.clips) player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    this.loop = loop;
    this.updatePlayers(timeMs, loop.rate);
  }

  pause(): void {
    this.loop = null;
    this.playingClips = [];
    for (const { player } of this.clips) {
      player.pause();
      // Android would keep emitting time updates, also in the background.
      player.timeUpdateEventInterval = 0;
    }
  }

  seek(timeMs: number): void {
    const wallTimeMs = Date.now();
    for (const { player, offsetMs, activeRange } of this.clips) {
      const videoTimeMs = clamp(timeMs, activeRange.startMs, activeRange.endMs) + offsetMs;
      player.currentTime = Math.max(0, videoTimeMs + SEEK_BIAS_MS) / 1000;
    }
    this.pendingSeek = { targetMs: timeMs, wallTimeMs };
    this.timeMs = timeMs;
    this.onClockSample({ timeMs, wallTimeMs, rate: 0 });
  }

  setScrubbing(isScrubbing: boolean): void {
    for (const { player } of this.clips) player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
  }

  /** Must be called before the players are released. */
  dispose(): void {
    this.pause();
    for (const subscription of this.subscriptions) subscription.remove();
  }

  private handleTimeUpdate(reportedMs: number): void {
    if (!this.loop || this.isStale(reportedMs)) return;
    this.pendingSeek = null;

    const { range, rate } = this.loop;
    if (reportedMs >= range.endMs) {
      this.updatePlayers(range.startMs, rate);
      this.seek(range.startMs);
      return;
    }
    // Time never runs backwards, which a lagging follower would cause when it takes the lead.
    const isAdvancing = reportedMs > this.timeMs;
    if (isAdvancing) this.timeMs = reportedMs;
    this.onClockSample({ timeMs: this.timeMs, wallTimeMs: Date.now(), rate: isAdvancing ? rate : 0 });
    this.updatePlayers(this.timeMs, rate);
  }

  /** A player stops at the end of its video, possibly just before it would report the end of its range. */
  private handlePlayToEnd({ activeRange }: TimelineClip): void {
    const { loop } = this;
    if (!loop) return;
    if (activeRange.endMs < loop.range.endMs) {
      this.handleTimeUpdate(activeRange.endMs);
      return;
    }
    this.pause();
    this.seek(loop.range.startMs);
    this.play(loop, loop.range.startMs);
  }

  /** Plays the clips that are active at `timeMs`, and pauses the others. */
  private updatePlayers(timeMs: number, rate: number): void {
    for (const clip of this.clips) {
      const isActive = timeMs >= clip.activeRange.startMs && timeMs < clip.activeRange.endMs;
      if (isActive === this.playingClips.includes(clip)) continue;
      if (isActive) {
        clip.player.play();
        this.playingClips.push(clip);
      } else {
        clip.player.pause();
        this.playingClips = this.playingClips.filter((playingClip) => playingClip !== clip);
      }
    }
    // On iOS, setting the rate starts playback, so it is set on playing clips only.
    this.playingClips.forEach((clip, index) => {
      const clipRate = index === 0 ? rate : getFollowerRate(clip, timeMs, rate);
      if (Math.abs(clip.player.playbackRate - clipRate) > RATE_TOLERANCE) clip.player.playbackRate = clipRate;
    });
  }

  /** True if playback from the pending seek's target cannot have reached `timeMs`. */
  private isStale(timeMs: number): boolean {
    if (!this.pendingSeek) return false;
    const elapsedMs = Date.now() - this.pendingSeek.wallTimeMs;
    const distanceMs = Math.abs(timeMs - this.pendingSeek.targetMs - SEEK_BIAS_MS);
    return elapsedMs < SEEK_TIMEOUT_MS && distanceMs > elapsedMs + 1;
  }
}

/** Drift is canceled through the rate, because a seek's own latency would add new drift. */
function getFollowerRate({ player, offsetMs }: TimelineClip, leaderTimeMs: number, rate: number): number {
  const lagMs = leaderTimeMs - (player.currentTime * 1000 - offsetMs);
  const correction = clamp(lagMs / (DRIFT_CORRECTION_MS * rate), -0.5, 1);
  // Steps of 10% leave the rate alone while the drift is under half a frame.
  return rate * (1 + Math.round(correction * 10) / 10);
}
