import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, spacing } from '../../theme';
import { LakeScene } from '../illustrations/LakeScene';
import { Row, Text } from '../ui';
import { ConnectionBanner } from './ConnectionBanner';
import { Screen } from './Screen';
import { BackButton } from './ScreenHeaders';

const HERO_HEIGHT = 164;
// Scroll offsets: just before content reaches the bar, and once the page's own title is under it.
const OPAQUE_BAR_OFFSET = 56;
const BAR_TITLE_OFFSET = 170;

/** The first child of a HeroScreen's ScrollBody or list header. It cancels their margins. */
export function Hero({ palette, style }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { height: HERO_HEIGHT + insets.top }, style]}>
      <LakeScene palette={palette} />
    </View>
  );
}

/**
 * A screen that starts with a Hero of the same `palette`. Its top bar floats over the picture and
 * turns opaque as content scrolls under it. `children` is a function of the `onScroll` handler.
 */
export function HeroScreen({ title, palette, actions, query, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isBarOpaque, setIsBarOpaque] = useState(false);
  const [isTitleVisible, setIsTitleVisible] = useState(false);
  const backgroundOpacity = useAnimatedStyle(() => ({
    opacity: withTiming(isBarOpaque ? 1 : 0, { duration: 150 }),
  }));

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  function handleScroll({ nativeEvent: { contentOffset } }) {
    setIsBarOpaque(contentOffset.y > OPAQUE_BAR_OFFSET);
    setIsTitleVisible(contentOffset.y > BAR_TITLE_OFFSET);
  }

  return (
    <Screen isFullBleed footer={footer}>
      {isFocused && !isBarOpaque && <StatusBar style={palette === 'dusk' ? 'light' : 'dark'} />}
      <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
        <Animated.View style={[styles.barBackground, backgroundOpacity]} />
        <Row gap="sm">
          <BackButton variant="outlined" />
          <Text
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {isTitleVisible && title}
          </Text>
          {actions}
        </Row>
        <ConnectionBanner query={query} />
      </View>
      {children(handleScroll)}
    </Screen>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  hero: { marginTop: -spacing.sm, marginHorizontal: -spacing.xl },
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    right: 0,
    left: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  barBackground: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  title: { flex: 1, paddingHorizontal: spacing.xs },
}));
