import { defineStyles } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** @param {{ icon: string, label: string, variant?: 'plain'|'outlined'|'primary'|'square' }} props */
export function IconButton({ icon, variant = 'plain', color = 'text', style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...touchableProps}>
      <Icon name={icon} size={22} color={variant === 'primary' ? 'onBrand' : color} />
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, radius, sizes }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  primary: { backgroundColor: colors.brand },
  square: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
}));
