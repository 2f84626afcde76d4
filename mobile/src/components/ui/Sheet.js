import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsInSheetContext } from '../../context/IsInSheetContext';
import { addDismissListener } from '../../platform/dismissListener';
import { useFocusTrap } from '../../platform/useFocusTrap';
import { defineStyles, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

const renderBackdrop = (props) => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);

/**
 * A bottom sheet as tall as its content, or full height for content that changes as the user
 * types. The content renders at the root, outside its screen's React context. `footer` stays in
 * view while the content scrolls.
 */
export function Sheet({ isOpen, onClose, title, isFullHeight = false, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const dialogRef = useFocusTrap(isOpen);
  const isPresentedRef = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomClearance = footer ? footerHeight : insets.bottom;

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current.present();
    } else if (isPresentedRef.current) {
      modalRef.current.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  useEffect(() => (isOpen ? addDismissListener(onClose) : undefined), [isOpen, onClose]);

  // The sheet renders at the root, so it would stay above a screen that a notification opens.
  const navigation = useNavigation();
  useEffect(
    () => (isOpen ? navigation.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );

  // The library ignores a dismissal that comes before it has measured the content.
  function dismissIfClosed(snapIndex) {
    if (snapIndex >= 0 && !isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
  }

  function handleDismiss() {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + spacing.lg}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={dismissIfClosed}
      onDismiss={handleDismiss}
    >
      <View ref={dialogRef} role="dialog" aria-label={title} aria-modal style={styles.dialog}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: bottomClearance + spacing.xl }]}>
            <Row justify="space-between">
              <Text variant="title" role="heading" aria-level={2}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} style={styles.closeButton} />
            </Row>
            <IsInSheetContext value={true}>{children}</IsInSheetContext>
          </View>
        </BottomSheetScrollView>
        {footer && (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {footer}
          </View>
        )}
      </View>
    </BottomSheetModal>
  );
}

// The library's own background and handle announce themselves as sliders.
function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = defineStyles(({ colors, radius }) => ({
  background: {
    borderTopLeftRadius: radius.lg + spacing.sm,
    borderTopRightRadius: radius.lg + spacing.sm,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  dialog: { flex: 1 },
  // It overlaps the content's padding, because the sheet takes its height from the content alone.
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl },
  closeButton: { marginRight: -spacing.md },
}));
