import { Icon, IconButton } from '../ui';
import { useFieldStyles } from './fieldStyles';
import { TextBox } from './TextBox';

export function SearchBox({ label, value, onChangeText, ...inputProps }) {
  const styles = useFieldStyles();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      color="textSubtle"
      onPress={() => onChangeText('')}
      style={styles.clearButton}
    />
  );
  return (
    <TextBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={18} color="textSubtle" />}
      trailing={value !== '' && clearButton}
      {...inputProps}
    />
  );
}
