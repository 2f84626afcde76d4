import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateButton } from '../components/form/DateButton';

/** Android has no combined picker, so the time dialog follows the date dialog. */
export function DateInput({ label, value, onChange, hasTime, minimumDate, maximumDate }) {
  const openTimeDialog = (date) =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      onValueChange: (event, dateTime) => onChange(dateTime),
    });

  const openDateDialog = () =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: value ?? minimumDate ?? new Date(),
      minimumDate,
      maximumDate,
      onValueChange: (event, date) => (hasTime ? openTimeDialog(date) : onChange(date)),
    });

  return <DateButton label={label} value={value} hasTime={hasTime} onPress={openDateDialog} />;
}
