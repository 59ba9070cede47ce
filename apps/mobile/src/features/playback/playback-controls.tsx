import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DARK_PALETTE, IconButton, PAGE_MARGIN, SegmentedControl, SPACING } from '../../ui';
import { Scrubber } from './scrubber';

const RATE_OPTIONS = [1, 0.5, 0.25].map((value) => ({ value, label: `${value}×` }));

export function PlaybackControls(props: ComponentProps<typeof Scrubber>): ReactElement {
  const { playback } = props;
  const isPlaying = playback.pausedAtMs === null;
  const disabled = !playback.isReady;

  return (
    <View style={styles.controls}>
      <Scrubber {...props} />
      <View style={styles.buttons}>
        <SegmentedControl
          label="Speed"
          options={RATE_OPTIONS}
          value={playback.rate}
          onChange={playback.setRate}
        />
        <View style={styles.transport}>
          <IconButton
            icon="step-backward"
            label="Previous frame"
            disabled={disabled}
            onPress={() => playback.stepFrames(-1)}
          />
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause' : 'Play'}
            color="onAccent"
            disabled={disabled}
            onPress={isPlaying ? playback.pause : playback.play}
            style={!disabled && styles.playButton}
          />
          <IconButton
            icon="step-forward"
            label="Next frame"
            disabled={disabled}
            onPress={() => playback.stepFrames(1)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  transport: { flexDirection: 'row' },
  playButton: { backgroundColor: DARK_PALETTE.accent },
});
