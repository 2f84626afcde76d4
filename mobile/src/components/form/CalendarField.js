import { useController } from 'react-hook-form';
import { DateInput } from '../../platform/DateInput';
import { formatIsoDate } from '../../utils/formatDate';
import { FieldFrame } from './FieldFrame';

/** A field whose value is a `YYYY-MM-DD` date, or null. */
export function CalendarField({ form, name, label, hint, isOptional, minimumDate, maximumDate }) {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { required: !isOptional && 'Choose a date.' },
  });
  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <DateInput
        label={label}
        value={field.value ? new Date(`${field.value}T00:00`) : null}
        onChange={(date) => field.onChange(date && formatIsoDate(date))}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
      />
    </FieldFrame>
  );
}
