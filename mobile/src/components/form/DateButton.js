import { formatDate, formatTime } from '../../utils/formatDate';
import { Icon, Text, Touchable } from '../ui';
import { useFieldStyles } from './fieldStyles';

const formatValue = (date, hasTime) =>
  hasTime ? `${formatDate(date)}, ${formatTime(date)}` : formatDate(date);

/** The field-shaped button that opens the system's date picker. */
export function DateButton({ label, value, hasTime, onPress }) {
  const styles = useFieldStyles();
  const valueText = value ? formatValue(value, hasTime) : 'Choose a date';
  return (
    <Touchable label={label} aria-valuetext={valueText} onPress={onPress} style={styles.box}>
      <Text color={value ? 'text' : 'textSubtle'} style={styles.value}>
        {valueText}
      </Text>
      <Icon name="calendar-outline" color="textSubtle" />
    </Touchable>
  );
}
