import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useScreenInsets } from '../../context/ScreenInsetsContext';
import { SCROLL_VIEW_KEY_PROPS } from '../../platform/keyboardProps';
import { spacing } from '../../theme';
import { Column } from '../ui';
import { useRefreshControl } from './useRefreshControl';

/**
 * A screen's scrolling content. It keeps the focused field above the keyboard and the footer,
 * and refreshes `query`, if given, on a pull. `isFlush` removes the side and top margins.
 */
export function ScrollBody({ query, gap = 'xl', isFlush, children, ...scrollProps }) {
  const { bottomInset, footerHeight } = useScreenInsets();
  const margins = { paddingTop: spacing.sm, paddingHorizontal: spacing.xl };
  return (
    <KeyboardAwareScrollView
      {...SCROLL_VIEW_KEY_PROPS}
      bottomOffset={footerHeight + spacing.xxxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(query)}
      {...scrollProps}
    >
      <Column gap={gap} style={[{ paddingBottom: bottomInset }, !isFlush && margins]}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}
