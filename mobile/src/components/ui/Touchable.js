import { Pressable, StyleSheet } from 'react-native';
import { PRESSABLE_KEY_PROPS } from '../../platform/keyboardProps';

/** The base of every control: a button that shows when it is pressed or disabled. */
export function Touchable({ label, onPress, isDisabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...PRESSABLE_KEY_PROPS}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
