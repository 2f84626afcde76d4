import { Text as NativeText } from 'react-native';
import { fonts, typography, useTheme } from '../../theme';

/**
 * @param {object} props
 * @param {keyof typography} [props.variant]
 * @param {string} [props.color] A theme color name.
 * @param {keyof fonts} [props.weight] Overrides the variant's weight.
 */
export function Text({ variant = 'body', color = 'text', weight, align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? 1.4 : 2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}

/** Small secondary text. */
export const Caption = (props) => <Text variant="caption" color="textSubtle" {...props} />;
