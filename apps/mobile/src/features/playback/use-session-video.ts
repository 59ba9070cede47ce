import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { usePlaybackUrl, type Resource } from '../../data';
import { useMediaLoadState } from '../overlay/use-media-load-state';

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

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') handleLoad();
    if (status === 'error') handleError();
  });
  return { player, loadState };
}
