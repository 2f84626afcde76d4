import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useMemo, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenInsetsContext } from '../../context/ScreenInsetsContext';
import { defineStyles, sizes, spacing } from '../../theme';
import { ConnectionBanner } from './ConnectionBanner';
import { StackHeader, TabHeader } from './ScreenHeaders';

const TAB_BAR_CLEARANCE = sizes.tabBar + spacing.lg;

/**
 * The frame of every screen: safe areas, connection banner, header and a footer that stays above
 * the keyboard. Its child is usually a ScrollBody, PagedList or QueryContent.
 *
 * @param {object} props
 * @param {string} [props.title] Large in a tab; beside a back button elsewhere.
 * @param {import('react').ReactNode} [props.headerAction]
 * @param {boolean} [props.isModal] Shows a close button instead of the back button.
 * @param {import('react').ReactNode} [props.header] Replaces the standard header.
 * @param {import('react').ReactNode} [props.footer] The main action.
 * @param {object} [props.query] The main query, whose age the banner shows when it is stale.
 * @param {boolean} [props.isFullBleed] Content starts under the status bar, and places its own
 *   ConnectionBanner.
 */
export function Screen({
  title,
  headerAction,
  isModal,
  header,
  footer,
  query,
  isFullBleed,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  const hasFooter = Boolean(footer);
  const bottomClearance = insets.bottom + (isInTab ? TAB_BAR_CLEARANCE : 0);
  const screenInsets = useMemo(
    () => ({
      bottomInset: spacing.xxl + (hasFooter ? 0 : bottomClearance),
      footerHeight: hasFooter ? measuredFooterHeight : 0,
    }),
    [bottomClearance, hasFooter, measuredFooterHeight],
  );
  const Header = isInTab ? TabHeader : StackHeader;

  return (
    <View
      role="main"
      style={[styles.screen, !isFullBleed && { paddingTop: insets.top + spacing.sm }]}
    >
      {!isFullBleed && <ConnectionBanner query={query} style={styles.banner} />}
      {header ??
        (title !== undefined && <Header title={title} action={headerAction} isModal={isModal} />)}
      <ScreenInsetsContext value={screenInsets}>
        <View style={styles.body}>{children}</View>
      </ScreenInsetsContext>
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: bottomClearance }}>
          <View
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomClearance + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { marginHorizontal: spacing.xl, marginBottom: spacing.xs },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
