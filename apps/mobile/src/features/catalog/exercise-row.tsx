import type { Exercise } from '@formcoach/contract';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { capitalizeText, Icon, joinDetails, MIN_TARGET_SIZE, Row, SPACING, usePalette } from '../../ui';
import { CAMERA_VIEW_TEXT } from './camera-view-text';

interface ExerciseRowProps {
  exercise: Exercise;
  onSelect: (exercise: Exercise) => void;
  onShowDetails: (exercise: Exercise) => void;
}

export const ExerciseRow = memo(function ExerciseRow({
  exercise,
  onSelect,
  onShowDetails,
}: ExerciseRowProps) {
  const palette = usePalette();
  const { name, equipment, bestView } = exercise;
  const subtitle = joinDetails(
    equipment !== 'other' && capitalizeText(equipment),
    CAMERA_VIEW_TEXT[bestView].name,
  );
  return (
    <View style={styles.container}>
      <Row
        title={name}
        subtitle={subtitle}
        aria-label={name}
        accessibilityHint={subtitle}
        onPress={() => onSelect(exercise)}
        style={styles.row}
        testID="exercise-row"
      />
      <Pressable
        role="button"
        aria-label={`About ${name}`}
        onPress={() => onShowDetails(exercise)}
        style={({ pressed }) => [
          styles.detailsButton,
          { borderBottomColor: palette.rule },
          pressed && { backgroundColor: palette.tint },
        ]}
      >
        <Icon name="information-outline" size={22} color="fadedInk" />
      </Pressable>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  row: { flex: 1, paddingVertical: SPACING.sm },
  detailsButton: {
    width: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 1,
  },
});
