import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { fitFrame, type Framing, type Rect, type Size } from './framing';
import { useLayoutSize } from './use-layout-size';

interface FramedViewProps {
  framing: Framing;
  /** The video or still image. It must fill its parent. */
  children: ReactNode;
  /** Draws over the whole viewport; `frame` is the picture's rectangle in it. */
  renderOverlay: (frame: Rect, viewport: Size) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Zooms a picture to its framing, and gives the overlay the same transform. */
export function FramedView({ framing, children, renderOverlay, style }: FramedViewProps): ReactElement {
  const [viewport, handleLayout] = useLayoutSize();
  const frame = useMemo(() => viewport && fitFrame(framing, viewport), [framing, viewport]);

  return (
    <View style={[styles.viewport, style]} onLayout={handleLayout}>
      {frame && (
        <View
          style={[styles.frame, { left: frame.x, top: frame.y, width: frame.width, height: frame.height }]}
        >
          {children}
        </View>
      )}
      {frame && viewport && renderOverlay(frame, viewport)}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  frame: { position: 'absolute' },
});
