// Flex containers. `gap` is a spacing token's name; `isFlexible` takes the remaining space.
import { View } from 'react-native';
import { spacing } from '../../theme';

export function Column({ gap = 'md', align, justify, isFlexible, style, ...viewProps }) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && { flex: 1 }, style]} {...viewProps} />;
}

export function Row({ align = 'center', isWrapping, style, ...columnProps }) {
  const layout = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[layout, style]} {...columnProps} />;
}
