import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

/** Follows the native behavior of expo-video's player that the app depends on. */
export class FakeVideoPlayer {
  status = 'readyToPlay';
  playing = false;
  currentTime = 0;
  timeUpdateEventInterval = 0;
  videoTrack = { frameRate: 25 };
  private rate = 1;
  private readonly events = new EventEmitter();

  get playbackRate() {
    return this.rate;
  }

  /** AVPlayer plays whenever its rate is set above 0. */
  set playbackRate(rate) {
    this.rate = rate;
    if (Platform.OS === 'ios') this.playing = true;
  }

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  addListener(eventName, listener) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }

  emitTimeUpdate(timeMs: number) {
    this.currentTime = timeMs / 1000;
    this.events.emit('timeUpdate', { currentTime: this.currentTime });
  }

  emitPlayToEnd() {
    this.playing = false;
    this.events.emit('playToEnd');
  }

  emitError() {
    this.events.emit('statusChange', { status: 'error' });
  }
}
