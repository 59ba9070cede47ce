import { type AudioPlayer, setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect } from 'react';
import type { RecordingSnapshot } from './recording-machine';

const FIRST_BEEP_SEC = 3;

async function playBeep(player: AudioPlayer): Promise<void> {
  if (!player.isLoaded) return;
  // Mixing keeps the user's music playing.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
  await player.seekTo(0);
  player.play();
}

/** Beeps like a gym timer, for an athlete who cannot see the screen: three short, then one long at the start. */
export function useCountdownBeeps(recording: RecordingSnapshot, hasCountdown: boolean): void {
  const countdownBeep = useAudioPlayer(require('../../../assets/countdown-beep.wav'));
  const startBeep = useAudioPlayer(require('../../../assets/start-beep.wav'));
  const remainingSec = hasCountdown && !recording.matches('idle') ? recording.context.countdownSec : Infinity;

  useEffect(() => {
    if (remainingSec > FIRST_BEEP_SEC) return;
    playBeep(remainingSec === 0 ? startBeep : countdownBeep).catch((error) => {
      console.warn('Playing a countdown beep failed.', error);
    });
  }, [remainingSec, countdownBeep, startBeep]);
}
