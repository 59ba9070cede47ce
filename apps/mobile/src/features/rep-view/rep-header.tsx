import type { Rep } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BORDER_RADIUS, DARK_PALETTE, Icon, IconButton, ScoreNumeral, SPACING, Text } from '../../ui';
import { RepVerdict } from '../report/rep-verdict';
import { describeRep, isStruck } from '../report/reps';
import type { RepNavigation } from './swipe-area';

interface RepHeaderProps extends RepNavigation {
  rep: Rep;
  repCount: number;
  isExpanded: boolean;
  onToggle: () => void;
}

/** The collapsed overlay: score and verdict, between the buttons for the adjacent reps. */
export function RepHeader({
  rep,
  repCount,
  isExpanded,
  onToggle,
  onPrevious,
  onNext,
}: RepHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        label="Previous rep"
        disabled={!onPrevious}
        style={!onPrevious && styles.disabled}
        onPress={() => onPrevious?.()}
      />
      <Pressable
        role="button"
        aria-label={`Details: ${describeRep(rep)}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={({ pressed }) => [styles.toggle, pressed && styles.pressedToggle]}
      >
        <ScoreNumeral score={rep.score} size="large" color={isStruck(rep) ? 'fadedInk' : 'ink'} />
        <View style={styles.fill}>
          <View style={styles.titleRow}>
            <Text variant="strong" style={styles.fill}>
              Rep {rep.index} of {repCount}
            </Text>
            <Text variant="label" color="accent">
              {isExpanded ? 'Less' : 'Details'}
            </Text>
            <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={20} color="accent" />
          </View>
          <RepVerdict rep={rep} />
        </View>
      </Pressable>
      <IconButton
        icon="chevron-right"
        label="Next rep"
        disabled={!onNext}
        style={!onNext && styles.disabled}
        onPress={() => onNext?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: BORDER_RADIUS,
  },
  pressedToggle: { backgroundColor: DARK_PALETTE.tint },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  disabled: { opacity: 0.35 },
  fill: { flex: 1 },
});
