import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { playSelectionHaptic } from '../../platform/haptics';
import { defineStyles } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @param {{ label: string, options: { value: any, label: string }[], value: any }} props */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isLargeText && styles.horizontalTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={[styles.segment, !isLargeText && styles.horizontalSegment]}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <Text
                weight="bold"
                color={isSelected ? 'text' : 'textSubtle'}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors, radius, shadows, sizes, spacing }) => ({
  track: { borderRadius: radius.md, backgroundColor: colors.surfaceSunken },
  horizontalTrack: { flexDirection: 'row' },
  segment: { minHeight: sizes.touchTarget, padding: 3 },
  horizontalSegment: { flex: 1 },
  face: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radius.md - 3 },
  selectedFace: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
  label: { fontSize: 14, lineHeight: 18 },
}));
