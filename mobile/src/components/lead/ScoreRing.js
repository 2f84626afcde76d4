import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { sizes, useTheme } from '../../theme';
import { Text } from '../ui';

const MAX_SCORE = 100;
const STROKE_WIDTH = 4.5;
const CENTER = sizes.control / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

export function ScoreRing({ score }) {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={`Fit ${score} of ${MAX_SCORE}`} style={styles.frame}>
      <Svg width={sizes.control} height={sizes.control} style={styles.ring}>
        <Circle {...CIRCLE_PROPS} stroke={colors.surfaceSunken} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={colors.brand}
          strokeLinecap="round"
          strokeDasharray={`${(CIRCUMFERENCE * score) / MAX_SCORE} ${CIRCUMFERENCE}`}
        />
      </Svg>
      <Text variant="heading" maxFontSizeMultiplier={1.2}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.control,
    height: sizes.control,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
