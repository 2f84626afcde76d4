import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playSelectionHaptic } from '../../platform/haptics';
import { defineStyles } from '../../theme';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

function ToggleTrack({ isOn }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

/** A ListRow that is one switch, so the whole row is its touch target. */
export function ToggleRow({ title, value, onChange, ...rowProps }) {
  function toggleValue() {
    playSelectionHaptic();
    onChange(!value);
  }
  return (
    <ListRow
      role="switch"
      label={title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      title={title}
      trailing={<ToggleTrack isOn={value} />}
      onPress={toggleValue}
      {...rowProps}
    />
  );
}

const useStyles = defineStyles(({ colors, radius, shadows }) => ({
  track: { width: 50, padding: 2, borderRadius: radius.pill, backgroundColor: colors.inputBorder },
  activeTrack: { backgroundColor: colors.brand },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    backgroundColor: colors.onPhoto,
    boxShadow: shadows.raised,
  },
}));
