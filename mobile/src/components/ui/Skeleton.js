import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { defineStyles, spacing } from '../../theme';

/** Pulses its SkeletonBlocks during a first load. Reanimated stops it under Reduce Motion. */
export function Skeleton({ gap = 'md', children }) {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.55, { duration: 800 }), -1, true);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: spacing[gap] }, pulse]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = 14, style }) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }, style]} />;
}

const useStyles = defineStyles(({ colors, radius }) => ({
  block: { borderRadius: radius.md, backgroundColor: colors.border },
}));
