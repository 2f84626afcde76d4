import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { defineStyles } from '../../theme';
import { Card } from './Card';
import { Column, Row } from './Stack';

/** Pulses its SkeletonBlocks during a first load. Reanimated stops it under Reduce Motion. */
export function Skeleton({ children }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.55, { duration: 800 }), -1, true);
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.group, pulse]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = 14, style }) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }, style]} />;
}

export function CardListSkeleton({ cardCount = 4 }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (value, index) => (
        <Card key={index}>
          <Row>
            <SkeletonBlock width={52} height={52} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="70%" height={16} />
              <SkeletonBlock width="45%" />
            </Column>
          </Row>
          <SkeletonBlock width="60%" height={22} />
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = defineStyles(({ colors, radius, spacing }) => ({
  group: { gap: spacing.md },
  block: { borderRadius: radius.md, backgroundColor: colors.surfaceSunken },
}));
