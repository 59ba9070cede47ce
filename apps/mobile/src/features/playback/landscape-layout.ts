import { useWindowDimensions } from 'react-native';

/** In landscape, the controls move to a panel beside the video. */
export const SIDE_PANEL_WIDTH = 360;

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}
