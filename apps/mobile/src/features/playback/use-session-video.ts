import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent } from 'react';
import { usePlaybackUrl, type Resource } from '../../data';
import { useMediaLoadState } from './use-media-load-state';

export interface SessionVideo {
  player: VideoPlayer;
  /** `ready` once `player` can seek and play. */
  loadState: Resource<null>;
}

function configurePlayer(player: VideoPlayer): void {
  player.muted = true;
  // Keeps the athlete's music playing.
  player.audioMixingMode = 'mixWithOthers';
}

export function useSessionVideo(sessionId: string): SessionVideo {
  const url = usePlaybackUrl(sessionId);
  const player = useVideoPlayer(url.data ?? null, configurePlayer);
  const { loadState, handleLoad, handleError } = useMediaLoadState(url);

  const handleStatus = useEffectEvent((status: VideoPlayerStatus) => {
    if (status === 'readyToPlay') handleLoad();
    if (status === 'error') handleError();
  });
  useEffect(() => {
    // A native player starts loading when it is created, and can fail before this effect runs.
    handleStatus(player.status);
    const subscription = player.addListener('statusChange', ({ status }) => handleStatus(status));
    return () => subscription.remove();
  }, [player]);

  return { player, loadState };
}
