import type { Phase } from '@formcoach/contract';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { capitalizeText, DARK_PALETTE, createLazySkiaComponent, SPACING, Text } from '../../ui';
import { useLayoutSize } from '../overlay/use-layout-size';
import type { SignalSeries } from './signal-chart';
import type { Playback } from './use-playback';

const SignalChart = createLazySkiaComponent(() => import('./signal-chart'));

const LABEL_HEIGHT = 18;
const CHART_HEIGHT = 40;
const PLAYHEAD_WIDTH = 3;
/** An upper estimate, to tell whether a phase has room for its name. */
const LABEL_CHARACTER_WIDTH = 7.5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_FRAME_COUNT = 3;

interface ScrubberProps {
  playback: Playback;
  series: SignalSeries[];
  isDescending: boolean;
  phases: Phase[];
}

export function Scrubber({ playback, series, isDescending, phases }: ScrubberProps): ReactElement {
  const { timeMs, range, pausedAtMs, isReady } = playback;
  const { startMs, endMs } = range;
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? 0;
  const pausedPhase = phases.find(
    (phase) => pausedAtMs !== null && phase.startMs <= pausedAtMs && pausedAtMs < phase.endMs,
  );
  const getX = (ms: number): number => interpolate(ms, [startMs, endMs], [0, width], 'clamp');
  const getTimeMs = (x: number): number => interpolate(x, [0, width], [startMs, endMs], 'clamp');

  const pan = Gesture.Pan()
    .enabled(isReady)
    .minDistance(0)
    .runOnJS(true)
    .onBegin(({ x }) => playback.beginScrub(getTimeMs(x)))
    .onUpdate(({ x }) => playback.scrubTo(getTimeMs(x)))
    .onFinalize(() => playback.endScrub());

  const playheadStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(timeMs.get(), [startMs, endMs], [0, width - PLAYHEAD_WIDTH], 'clamp') },
    ],
  }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    playback.stepFrames(direction * ACCESSIBILITY_STEP_FRAME_COUNT);
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label="Position in the rep"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(interpolate(pausedAtMs ?? startMs, [startMs, endMs], [0, 100], 'clamp'))}
        aria-disabled={!isReady}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
      >
        {phases.map((phase) => {
          const left = getX(phase.startMs);
          const phaseWidth = getX(phase.endMs) - left;
          const labelWidth = phase.name.length * LABEL_CHARACTER_WIDTH + SPACING.xs;
          const hasRoom = phases.length === 1 || labelWidth <= phaseWidth;
          // A pause names only its own phase, so that the name may be wider than the phase.
          const isLabeled = pausedPhase ? phase === pausedPhase : hasRoom;
          return (
            <Fragment key={`${phase.name}-${phase.startMs}`}>
              <View
                style={[
                  styles.phase,
                  phase === pausedPhase && styles.pausedPhase,
                  { left, width: phaseWidth },
                ]}
              />
              {isLabeled && (
                <Text
                  variant="caption"
                  allowFontScaling={false}
                  style={[styles.label, { left: Math.min(left, width - labelWidth) }]}
                >
                  {capitalizeText(phase.name)}
                </Text>
              )}
            </Fragment>
          );
        })}
        <View style={styles.chart}>
          {size && (
            <SignalChart
              series={series}
              isDescending={isDescending}
              range={range}
              size={{ width, height: CHART_HEIGHT }}
            />
          )}
        </View>
        {isReady && <Animated.View style={[styles.playhead, playheadStyle]} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  phase: {
    position: 'absolute',
    height: '100%',
    borderLeftWidth: 1,
    borderLeftColor: DARK_PALETTE.rule,
  },
  pausedPhase: { backgroundColor: DARK_PALETTE.sheet },
  label: { position: 'absolute', paddingLeft: SPACING.xs },
  chart: { height: CHART_HEIGHT, marginTop: LABEL_HEIGHT },
  playhead: {
    position: 'absolute',
    bottom: 0,
    width: PLAYHEAD_WIDTH,
    height: CHART_HEIGHT,
    backgroundColor: DARK_PALETTE.accent,
  },
});
