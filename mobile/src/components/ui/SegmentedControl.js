import { View } from 'react-native';
import { playSelectionHaptic } from '../../platform/haptics';
import { defineStyles } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @param {{ label: string, options: { value: any, label: string }[], value: any }} props */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();

  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={styles.segment}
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
  track: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: colors.surfaceSunken },
  segment: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  face: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radius.md - 3 },
  selectedFace: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
  label: { fontSize: 14, lineHeight: 18 },
}));
