import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BORDER_RADIUS, Icon, type IconName, SPACING, Text, usePalette } from '../../ui';
import type { RecordingSnapshot } from './recording-machine';
import type { CameraPreferences } from './use-camera-preferences';

const COUNTDOWN_OPTIONS_SEC = [0, 3, 10, 20];
const RECORD_BUTTON_SIZE = 76;

interface CameraControlsProps {
  recording: RecordingSnapshot;
  canStart: boolean;
  preferences: CameraPreferences;
  onPreferencesChange: (preferences: CameraPreferences) => void;
  onStart: () => void;
  onStop: () => void;
}

export function CameraControls(props: CameraControlsProps): ReactElement {
  const { recording, canStart, preferences, onPreferencesChange, onStart, onStop } = props;
  const { facing, countdownSec } = preferences;
  const palette = usePalette();
  const isIdle = recording.matches('idle');
  const isRecordDisabled = isIdle && !canStart;
  const nextCountdownSec = COUNTDOWN_OPTIONS_SEC.find((optionSec) => optionSec > countdownSec) ?? 0;
  const countdownText = countdownSec === 0 ? 'Off' : `${countdownSec} s`;
  const facingText = facing === 'back' ? 'Rear' : 'Front';
  const stopLabel = recording.matches('countdown') ? 'Cancel countdown' : 'Stop recording';

  return (
    <View style={styles.controls}>
      <SettingButton
        icon={countdownSec === 0 ? 'timer-off-outline' : 'timer-outline'}
        name="Countdown"
        value={countdownText}
        disabled={!isIdle}
        onPress={() => onPreferencesChange({ facing, countdownSec: nextCountdownSec })}
      />
      <Pressable
        role="button"
        aria-label={isIdle ? 'Record' : stopLabel}
        disabled={isRecordDisabled}
        onPress={isIdle ? onStart : onStop}
        style={({ pressed }) => [
          styles.recordButton,
          { borderColor: palette.ink },
          (pressed || isRecordDisabled) && styles.dimmed,
        ]}
      >
        <View
          style={[isIdle ? styles.recordSymbol : styles.stopSymbol, { backgroundColor: palette.accent }]}
        />
      </Pressable>
      <SettingButton
        icon="camera-flip-outline"
        name="Camera"
        value={facingText}
        disabled={!isIdle}
        onPress={() => onPreferencesChange({ countdownSec, facing: facing === 'back' ? 'front' : 'back' })}
      />
    </View>
  );
}

interface SettingButtonProps {
  icon: IconName;
  name: string;
  value: string;
  disabled: boolean;
  onPress: () => void;
}

function SettingButton({ icon, name, value, disabled, onPress }: SettingButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={`${name}: ${value}`}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.setting,
        pressed && { backgroundColor: palette.tint },
        disabled && styles.dimmed,
      ]}
    >
      <Icon name={icon} size={28} />
      <Text variant="label">{value}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  setting: { minWidth: 64, alignItems: 'center', padding: SPACING.sm, borderRadius: BORDER_RADIUS },
  recordButton: {
    width: RECORD_BUTTON_SIZE,
    height: RECORD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RECORD_BUTTON_SIZE / 2,
  },
  recordSymbol: { width: 60, height: 60, borderRadius: 30 },
  stopSymbol: { width: 30, height: 30, borderRadius: BORDER_RADIUS },
  dimmed: { opacity: 0.4 },
});
