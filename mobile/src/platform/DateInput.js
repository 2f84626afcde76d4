import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { DateButton } from '../components/form/DateButton';
import { Column } from '../components/ui';
import { useTheme } from '../theme';

/**
 * On iOS, the system calendar opens below the field.
 *
 * @param {{ label: string, value: Date|null, onChange: (date: Date) => void, hasTime?: boolean,
 *   minimumDate?: Date, maximumDate?: Date }} props
 */
export function DateInput({ label, value, onChange, hasTime, minimumDate, maximumDate }) {
  const { colors, isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function toggleCalendar() {
    // The calendar reports no change for a tap on the day that it already highlights.
    if (!value) {
      onChange(minimumDate ?? new Date());
    }
    setIsOpen(!isOpen);
  }

  return (
    <Column gap="sm">
      <DateButton label={label} value={value} hasTime={hasTime} onPress={toggleCalendar} />
      {isOpen && value && (
        <DateTimePicker
          testID="date-time-picker"
          value={value}
          mode={hasTime ? 'datetime' : 'date'}
          display="inline"
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          accentColor={colors.brand}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(event, date) => onChange(date)}
        />
      )}
    </Column>
  );
}
