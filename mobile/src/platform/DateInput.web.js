import dayjs from 'dayjs';
import { useTheme } from '../theme';

/** The browser's own picker. `onChange` receives null while the entry is incomplete. */
export function DateInput({ label, value, onChange, hasTime, minimumDate, maximumDate }) {
  const { colors, radius, sizes, spacing, typography } = useTheme();
  const formatValue = (date) =>
    date ? dayjs(date).format(hasTime ? 'YYYY-MM-DDTHH:mm' : 'YYYY-MM-DD') : '';
  // A time suffix makes Date parse in the local zone, and keeps a half-typed year such as 0020.
  const parseValue = (text) => (text ? new Date(hasTime ? text : `${text}T00:00`) : null);

  return (
    <input
      type={hasTime ? 'datetime-local' : 'date'}
      aria-label={label}
      value={formatValue(value)}
      min={formatValue(minimumDate)}
      max={formatValue(maximumDate)}
      onChange={(event) => onChange(parseValue(event.target.value))}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: sizes.control,
        paddingInline: spacing.lg,
        border: `1px solid ${colors.inputBorder}`,
        borderRadius: radius.md,
        background: colors.surface,
        color: colors.text,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.heading.fontSize,
      }}
    />
  );
}
