import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFrameUrl, type Resource } from '../../data';
import { useMediaLoadState } from './use-media-load-state';

interface FrameImage {
  /** Fills its parent, and loads once it is rendered. */
  image: ReactNode;
  /** 1 until the first frame has loaded. */
  aspectRatio: number;
  loadState: Resource<null>;
}

export function useFrameImage(sessionId: string, timeMs: number): FrameImage {
  const url = useFrameUrl(sessionId, timeMs);
  const { loadState, handleLoad, handleError } = useMediaLoadState(url);
  const [aspectRatio, setAspectRatio] = useState(1);

  const image = url.status === 'ready' && (
    <Image
      source={url.data}
      accessibilityLabel=""
      contentFit="fill"
      draggable={false}
      // A disk cache would keep frames of a deleted set.
      cachePolicy="memory"
      onLoad={({ source }) => {
        setAspectRatio(source.width / source.height);
        handleLoad();
      }}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
  return { image, aspectRatio, loadState };
}
