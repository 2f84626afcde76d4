import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TOGGLED_SCALE = 2.5;
const MAX_SCALE = 6;

export const getToggledScale = (scale) => (scale > 1 ? 1 : TOGGLED_SCALE);

/** Keeps the edges of content of `length`, enlarged by `scale`, from moving into the frame. */
function clampOffset(offset, length, scale) {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Zooms on a pinch or a double tap, then pans. `scale` is controlled, so a button can zoom too. */
export function ZoomableView({ scale, onScaleChange, children }) {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const displayedScale = useSharedValue(scale);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isZoomed = scale > 1;

  useEffect(() => {
    displayedScale.value = withTiming(scale);
    if (scale === 1) {
      offsetX.value = withTiming(0);
      offsetY.value = withTiming(0);
    }
  }, [displayedScale, offsetX, offsetY, scale]);

  const moveContent = (deltaX, deltaY) => {
    'worklet';
    offsetX.value = clampOffset(offsetX.value + deltaX, width, displayedScale.value);
    offsetY.value = clampOffset(offsetY.value + deltaY, height, displayedScale.value);
  };
  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange }) => {
      displayedScale.value = clamp(displayedScale.value * scaleChange, 1, MAX_SCALE);
      moveContent(0, 0);
    })
    .onEnd(() => scheduleOnRN(onScaleChange, displayedScale.value));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => moveContent(changeX, changeY));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .onStart(() => onScaleChange(getToggledScale(scale)));

  const contentTransform = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.value },
      { translateY: offsetY.value },
      { scale: displayedScale.value },
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View style={styles.frame} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
        <Animated.View style={[styles.content, contentTransform]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  // A browser would otherwise start dragging the image instead of panning it.
  content: { flex: 1, pointerEvents: 'none' },
});
