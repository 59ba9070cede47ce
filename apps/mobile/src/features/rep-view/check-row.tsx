import type { Measurement } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DARK_PALETTE, Icon, PAGE_MARGIN, Row, SPACING, Text } from '../../ui';
import { CHECK_RESULT_STYLES } from '../overlay/check-result-styles';
import { formatMargin } from '../overlay/format-measurement';

interface CheckRowProps {
  check: Measurement;
  isSelected: boolean;
  onPress: () => void;
}

export function CheckRow({ check, isSelected, onPress }: CheckRowProps): ReactElement {
  const { icon, color } = CHECK_RESULT_STYLES[check.result];
  // A check that was plainly met keeps its sentence for when it is asked for.
  const isSummaryVisible = isSelected || check.result !== 'met';
  return (
    <Row onPress={onPress} style={isSelected && styles.selected}>
      <View style={styles.titleRow}>
        <Icon name={icon} size={20} color={color} />
        <Text variant="strong" style={styles.label}>
          {check.label}
        </Text>
        <Text variant="label" color={color}>
          {formatMargin(check)}
        </Text>
      </View>
      {isSummaryVisible && <Text variant="secondary">{check.summary}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  selected: {
    marginHorizontal: -PAGE_MARGIN,
    paddingHorizontal: PAGE_MARGIN,
    backgroundColor: DARK_PALETTE.tint,
  },
});
