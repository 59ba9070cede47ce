import { type Exercise, MAX_VIDEO_DURATION_SEC } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { Image, type ImageSourcePropType, StyleSheet, View } from 'react-native';
import { BORDER_RADIUS, SPACING, Text, usePalette } from '../../ui';
import { CAMERA_VIEW_TEXT } from '../catalog/camera-view-text';
import { formatDuration } from './format-duration';
import { type FramingPosture, getFramingPosture } from './framing-posture';
import type { RecordingSnapshot } from './recording-machine';

const CORNER_SIZE = 32;
const CORNER_LINE_WIDTH = 3;
const CORNERS = [
  { top: 0, left: 0, borderTopWidth: CORNER_LINE_WIDTH, borderLeftWidth: CORNER_LINE_WIDTH },
  { top: 0, right: 0, borderTopWidth: CORNER_LINE_WIDTH, borderRightWidth: CORNER_LINE_WIDTH },
  { bottom: 0, left: 0, borderBottomWidth: CORNER_LINE_WIDTH, borderLeftWidth: CORNER_LINE_WIDTH },
  { bottom: 0, right: 0, borderBottomWidth: CORNER_LINE_WIDTH, borderRightWidth: CORNER_LINE_WIDTH },
];

const GUIDES: Record<
  FramingPosture,
  { tip: string; side: ImageSourcePropType; front?: ImageSourcePropType }
> = {
  upright: {
    tip: 'Phone at hip height, four steps away',
    side: require('../../../assets/guide-upright-side.png'),
    front: require('../../../assets/guide-upright-front.png'),
  },
  overhead: {
    tip: 'Leave room for your hands overhead',
    side: require('../../../assets/guide-overhead-side.png'),
    front: require('../../../assets/guide-overhead-front.png'),
  },
  prone: {
    tip: 'Turn the phone sideways and set it low',
    side: require('../../../assets/guide-prone-side.png'),
  },
  supine: {
    tip: 'Turn the phone sideways, level with you',
    side: require('../../../assets/guide-supine-side.png'),
  },
};

interface FramingGuideProps {
  exercise: Exercise;
  recording: RecordingSnapshot;
}

/** Drawn over the camera: how to stand, then the countdown, then the elapsed time. */
export function FramingGuide({ exercise, recording }: FramingGuideProps): ReactElement {
  const palette = usePalette();
  const posture = getFramingPosture(exercise.movement);
  const guide = GUIDES[posture];
  const isLying = posture === 'prone' || posture === 'supine';
  const figure = (exercise.bestView !== 'side' && guide.front) || guide.side;
  const cornerColor = recording.matches('recording') ? palette.accent : palette.ink;
  const captionStyle = [styles.caption, { backgroundColor: palette.scrim }];

  return (
    <View style={styles.guide}>
      {CORNERS.map((corner, index) => (
        <View key={index} style={[styles.corner, corner, { borderColor: cornerColor }]} />
      ))}
      {recording.matches('idle') && (
        <>
          <Image
            aria-hidden
            source={figure}
            resizeMode="contain"
            style={[styles.figure, isLying && styles.lyingFigure]}
          />
          <View style={captionStyle}>
            <Text variant="strong" style={styles.centeredText}>
              Whole body in frame, {CAMERA_VIEW_TEXT[exercise.bestView].name.toLowerCase()}
            </Text>
            <Text variant="secondary" color="ink" style={styles.centeredText}>
              {guide.tip}
            </Text>
          </View>
        </>
      )}
      {recording.matches('countdown') && (
        <View aria-live="assertive" style={[captionStyle, styles.countdown]}>
          <Text variant="overline">Get set</Text>
          <Text variant="title" allowFontScaling={false} style={styles.countdownNumeral}>
            {recording.context.countdownSec}
          </Text>
        </View>
      )}
      {recording.matches('recording') && (
        <View role="timer" style={[captionStyle, styles.timer]}>
          <View style={[styles.recordingDot, { backgroundColor: palette.accent }]} />
          <Text variant="title" style={styles.elapsedTime}>
            {formatDuration(recording.context.elapsedSec)}
          </Text>
          <Text>/ {formatDuration(MAX_VIDEO_DURATION_SEC)}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches pass through to the camera's zoom and focus gestures.
  guide: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    margin: SPACING.md,
    padding: SPACING.md,
    pointerEvents: 'none',
  },
  corner: { position: 'absolute', width: CORNER_SIZE, height: CORNER_SIZE },
  // The images are square, so a standing figure's transparent sides overflow in order for it to fill the height.
  figure: { flex: 1, width: '200%', height: 'auto', opacity: 0.8 },
  lyingFigure: { width: '100%' },
  caption: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md, borderRadius: BORDER_RADIUS },
  centeredText: { textAlign: 'center' },
  countdown: { minWidth: 200, alignItems: 'center', marginVertical: 'auto', paddingTop: SPACING.lg },
  countdownNumeral: { fontSize: 140, lineHeight: 160 },
  timer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  elapsedTime: { fontVariant: ['tabular-nums'] },
  recordingDot: { width: 14, height: 14, borderRadius: 7 },
});
