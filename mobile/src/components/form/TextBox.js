import { use, useState } from 'react';
import { TextInput, View } from 'react-native';
import { IsInSheetContext } from '../../context/IsInSheetContext';
import { SheetTextInput } from '../../platform/SheetTextInput';
import { MAX_FONT_SCALE, useTheme } from '../../theme';
import { useFieldStyles } from './fieldStyles';

/** An outlined TextInput, with optional `leading` and `trailing` elements. */
export function TextBox({ label, leading, trailing, isInvalid, onBlur, style, ...inputProps }) {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
      {leading}
      <Input
        aria-label={label}
        placeholderTextColor={colors.textSubtle}
        cursorColor={colors.brand}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
