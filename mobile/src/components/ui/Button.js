import { ActivityIndicator } from 'react-native';
import { defineStyles, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COLORS_BY_VARIANT = {
  primary: { background: 'brand', border: 'brand', content: 'onBrand' },
  secondary: { background: 'surface', border: 'inputBorder', content: 'text' },
  danger: { background: 'danger', border: 'danger', content: 'surface' },
  secondaryDanger: { background: 'surface', border: 'inputBorder', content: 'danger' },
};

/** `isFlexible` shares a Row's width; `isCompact` is for buttons inside cards. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  isCompact,
  isFlexible,
  onPress,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, border, content } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        isCompact && styles.compact,
        isFlexible && styles.flexible,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={18} color={content} />}
      <Text variant={isCompact ? 'body' : 'heading'} weight="bold" color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** A text-only action, such as "See all". */
export function TextButton({ label, color = 'brand', ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={styles.textButton} {...touchableProps}>
      <Text weight="bold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = defineStyles(({ radius, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  flexible: { flex: 1, paddingHorizontal: spacing.sm },
  textButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
}));
