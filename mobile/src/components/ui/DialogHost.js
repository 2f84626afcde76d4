import { Modal, ScrollView, View } from 'react-native';
import { closeDialog, useDialogStore } from '../../stores/dialogStore';
import { defineStyles } from '../../theme';
import { BulletList } from './BulletList';
import { Button } from './Button';
import { Column } from './Stack';
import { Text } from './Text';

/** Draws the dialog that requestConfirmation opened. */
export function DialogHost() {
  const styles = useStyles();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) {
    return null;
  }
  const {
    title,
    message,
    bulletPoints,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
  } = dialog;

  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => closeDialog(false)}
    >
      <View style={styles.backdrop}>
        <View testID="dialog" style={styles.dialog}>
          <ScrollView
            bounces={false}
            style={styles.scroller}
            contentContainerStyle={styles.content}
          >
            <Text variant="title" role="heading" aria-level={2}>
              {title}
            </Text>
            {Boolean(message) && <Text color="textSubtle">{message}</Text>}
            {bulletPoints && <BulletList items={bulletPoints} />}
          </ScrollView>
          <Column gap="sm" style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => closeDialog(true)}
            />
            <Button label={cancelLabel} variant="secondary" onPress={() => closeDialog(false)} />
          </Column>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = defineStyles(({ colors, radius, spacing }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    borderRadius: radius.lg + spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  scroller: { flexGrow: 0 },
  content: { gap: spacing.md, padding: spacing.xxl, paddingBottom: spacing.sm },
  actions: { padding: spacing.xxl, paddingTop: spacing.md },
}));
