import { Text as NativeText } from 'react-native';
import { fonts, MAX_FONT_SCALE, typography, useTheme } from '../../theme';

// Large headings grow less, so that they stay in order of size and long words still fit.
const MAX_SCALE_BY_VARIANT = { display: 1.4, title: 1.7 };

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
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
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
