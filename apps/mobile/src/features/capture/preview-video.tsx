import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER_RADIUS, EmptyState, usePalette } from '../../ui';

export function PreviewVideo({ uri }: { uri: string }): ReactElement {
  const palette = usePalette();
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
    newPlayer.audioMixingMode = 'mixWithOthers';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => {
    if (status === 'readyToPlay') player.play();
  }, [player, status]);

  return (
    <View style={[styles.frame, { backgroundColor: palette.sheet }]}>
      {status === 'error' ? (
        <EmptyState
          icon="movie-open-off-outline"
          title="No preview"
          message="This device can’t play the video, but you can still send it for analysis."
        />
      ) : (
        <VideoView player={player} playsInline contentFit="contain" style={styles.video} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 220, overflow: 'hidden', borderRadius: BORDER_RADIUS },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
