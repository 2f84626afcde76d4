import { ScrollView, View } from 'react-native';
import { playSelectionHaptic } from '../../platform/haptics';
import { defineStyles } from '../../theme';
import { Chip } from './Chip';
import { Touchable } from './Touchable';

const toggleValue = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

/**
 * Selectable chips: multiple choice when `value` is an array, single choice otherwise.
 * `isScrolling` keeps them on one line that runs to the screen's edges.
 *
 * @param {{ label: string, options: { value: any, label: string, icon?: string }[], value: any,
 *   onChange: Function, isScrolling?: boolean }} props
 */
export function ChipGroup({ label, options, value, onChange, isScrolling }) {
  const styles = useStyles();
  const isMultiple = Array.isArray(value);

  function renderOption(option) {
    const isSelected = isMultiple ? value.includes(option.value) : value === option.value;
    function selectOption() {
      playSelectionHaptic();
      onChange(isMultiple ? toggleValue(value, option.value) : option.value);
    }
    return (
      <Touchable
        key={String(option.value)}
        role={isMultiple ? 'checkbox' : 'radio'}
        label={option.label}
        aria-checked={isSelected}
        onPress={selectOption}
        style={styles.option}
      >
        <Chip label={option.label} icon={option.icon} isSelected={isSelected} />
      </Touchable>
    );
  }

  const chips = (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, isScrolling ? styles.singleLine : styles.wrapping]}
    >
      {options.map(renderOption)}
    </View>
  );
  if (!isScrolling) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = defineStyles(({ sizes, spacing }) => ({
  group: { flexDirection: 'row', columnGap: spacing.sm, rowGap: spacing.xxs },
  wrapping: { flexWrap: 'wrap' },
  singleLine: { paddingHorizontal: spacing.xl },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.xl },
  option: { justifyContent: 'center', maxWidth: '100%', minHeight: sizes.touchTarget },
}));
