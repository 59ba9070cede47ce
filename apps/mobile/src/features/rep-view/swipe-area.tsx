import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 60;
/** A flick counts as the distance that it would cover in this time. */
const VELOCITY_PROJECTION_SEC = 0.1;
/** The content follows the finger by this fraction where there is no further rep. */
const OVERSCROLL_FRACTION = 0.2;

/** A handler is undefined at its end of the set. */
export interface RepNavigation {
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
}

export function SwipeArea({ onPrevious, onNext, children }: PropsWithChildren<RepNavigation>): ReactElement {
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const pan = Gesture.Pan()
    .withTestId('rep-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const hasAdjacentRep = (translationX < 0 ? onNext : onPrevious) !== undefined;
      offsetX.set(hasAdjacentRep ? translationX : translationX * OVERSCROLL_FRACTION);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SEC;
      const openRep = distance < 0 ? onNext : onPrevious;
      if (isCompleted && openRep && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(openRep);
        // The adjacent rep enters from the side that the finger left.
        offsetX.set(-translationX);
      }
      offsetX.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={pan}>
      <View style={styles.fill}>
        <Animated.View style={[styles.fill, offsetStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
