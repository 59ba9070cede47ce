import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VideoSource } from '../../services/services';
import { useServices } from '../../services/services-context';
import { Button, SPACING } from '../../ui';

interface VideoSourceButtonsProps {
  /** Without a camera, the first source is the screen's primary action. */
  isPrimary: boolean;
  pendingSource: VideoSource | undefined;
  disabled: boolean;
  onSelect: (source: VideoSource) => void;
}

export function VideoSourceButtons({
  isPrimary,
  pendingSource,
  disabled,
  onSelect,
}: VideoSourceButtonsProps): ReactElement {
  const { videoSources } = useServices();
  return (
    <View style={isPrimary ? styles.stacked : styles.inline}>
      {videoSources.map((source, index) => (
        <Button
          key={source.label}
          variant={isPrimary && index === 0 ? 'primary' : 'neutral'}
          icon={source.icon}
          label={source.label}
          loading={source === pendingSource}
          disabled={disabled || pendingSource !== undefined}
          onPress={() => onSelect(source)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  stacked: { flexDirection: 'column-reverse', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
