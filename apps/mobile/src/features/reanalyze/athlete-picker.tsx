import type { Session, TimedPoint } from '@formcoach/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { BORDER_RADIUS, Icon, ResourceStatus, SegmentedControl, SPACING, Text, usePalette } from '../../ui';
import { useFrameImage } from '../playback/use-frame-image';
import { useLayoutSize } from '../overlay/use-layout-size';

/** Values are fractions of the video's duration. */
const MOMENT_OPTIONS = [
  { value: 0.2, label: 'Early' },
  { value: 0.5, label: 'Middle' },
  { value: 0.8, label: 'Late' },
];
const MAX_WINDOW_HEIGHT_FRACTION = 0.42;
const MIN_PICTURE_HEIGHT = 240;
const MARKER_SIZE = 36;

interface AthletePickerProps {
  session: Session;
  athletePoint: TimedPoint | undefined;
  onChange: (athletePoint: TimedPoint | undefined) => void;
}

/** Lets the user point at a person in one frame of the video. */
export function AthletePicker({ session, athletePoint, onChange }: AthletePickerProps): ReactElement {
  const palette = usePalette();
  const windowHeight = useWindowDimensions().height;
  const [moment, setMoment] = useState(0.5);
  const timeMs = Math.round(moment * session.durationSec * 1000);
  const { image, aspectRatio, loadState } = useFrameImage(session.id, timeMs);
  const [size, handleLayout] = useLayoutSize();
  const isLoaded = loadState.status === 'ready';
  const hasFailed = !isLoaded && loadState.status !== 'loading';
  const maxWidth = aspectRatio * Math.max(MIN_PICTURE_HEIGHT, windowHeight * MAX_WINDOW_HEIGHT_FRACTION);

  const tap = Gesture.Tap()
    .enabled(isLoaded)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      if (size) onChange({ x: clamp(x / size.width, 0, 1), y: clamp(y / size.height, 0, 1), ms: timeMs });
    });

  function changeMoment(nextMoment: number): void {
    setMoment(nextMoment);
    onChange(undefined);
  }

  if (hasFailed) return <ResourceStatus subject="picture" resources={[loadState]} />;
  return (
    <View style={styles.picker}>
      <Text variant="secondary" aria-live="polite">
        {athletePoint ? 'This person will be analyzed.' : 'To analyze someone else, tap their body.'}
      </Text>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label="A frame of the video"
          aria-busy={!isLoaded}
          onLayout={handleLayout}
          style={[styles.picture, { aspectRatio, maxWidth, backgroundColor: palette.tint }]}
        >
          {image}
          {athletePoint && (
            <View
              style={[
                styles.marker,
                { left: `${athletePoint.x * 100}%`, top: `${athletePoint.y * 100}%` },
                { backgroundColor: palette.accent, borderColor: palette.onAccent },
              ]}
            >
              <Icon name="check-bold" size={20} color="onAccent" />
            </View>
          )}
        </View>
      </GestureDetector>
      <SegmentedControl label="Moment" options={MOMENT_OPTIONS} value={moment} onChange={changeMoment} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md, paddingTop: SPACING.md },
  picture: { width: '100%', alignSelf: 'center', borderRadius: BORDER_RADIUS, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: MARKER_SIZE / 2,
  },
});
