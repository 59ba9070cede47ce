import type { Measurement } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DARK_PALETTE, Icon, PAGE_MARGIN, Row, SPACING, Text } from '../../ui';
import { CHECK_RESULT_STYLES } from '../overlay/check-result-styles';
import { formatMargin, formatReading } from '../overlay/format-measurement';

interface CheckRowProps {
  check: Measurement;
  isSelected: boolean;
  /** Hides the sentence and the reading until the row is selected. */
  isCompact: boolean;
  onPress: () => void;
}

export function CheckRow({ check, isSelected, isCompact, onPress }: CheckRowProps): ReactElement {
  const { icon, color } = CHECK_RESULT_STYLES[check.result];
  const hasDetails = isSelected || !isCompact;
  const reading = formatReading(check);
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
      {hasDetails && (
        <Text variant="secondary" color="ink">
          {check.summary}
        </Text>
      )}
      {hasDetails && reading !== null && <Text variant="caption">{reading}</Text>}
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
