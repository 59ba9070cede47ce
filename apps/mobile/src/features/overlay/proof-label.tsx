import type { Measurement } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER_RADIUS, DARK_PALETTE, Icon, SPACING, Text } from '../../ui';
import { CHECK_RESULT_STYLES } from './check-result-styles';
import { formatMargin } from './format-measurement';
import { convertToViewportPoint, type Rect, type Size } from './framing';
import { getLabelPosition } from './label-position';
import { getProofPoints } from './proof-geometry';
import { useLayoutSize } from './use-layout-size';

interface ProofLabelProps {
  check: Measurement;
  frame: Rect;
  viewport: Size;
}

/** Names a check's margin next to its drawing. */
export function ProofLabel({ check, frame, viewport }: ProofLabelProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const { icon, color } = CHECK_RESULT_STYLES[check.result];
  const points = getProofPoints(check.proof).map((point) => convertToViewportPoint(point, frame));
  const position = size && getLabelPosition(points, size, viewport);
  const positionStyle = position
    ? { transform: [{ translateX: position.x }, { translateY: position.y }] }
    : styles.unmeasured;

  return (
    <View testID="proof-label" style={[styles.label, positionStyle]} onLayout={handleLayout}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" color={color} style={styles.text}>
        {check.label}: {formatMargin(check).toLowerCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: BORDER_RADIUS,
    backgroundColor: DARK_PALETTE.paper,
  },
  unmeasured: { opacity: 0 },
  text: { flexShrink: 1 },
});
