import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { defineStyles, spacing } from '../../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';

function ToastCard({ text, icon, isError }) {
  const styles = useStyles();
  if (!text) {
    return null;
  }
  return (
    <Row role="alert" style={[styles.toast, isError && styles.errorToast]}>
      <Icon name={icon} color="background" />
      <Text weight="semibold" color="background">
        {text}
      </Text>
    </Row>
  );
}

function NotificationCard({ title, body, onPress }) {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.notification}>
      <Row>
        <IconTile icon="notifications" size={40} />
        <Column gap="none" isFlexible>
          <Text weight="bold">{title}</Text>
          <Caption>{body}</Caption>
        </Column>
      </Row>
    </Card>
  );
}

const TOAST_CONFIG = {
  info: ({ text1 }) => <ToastCard text={text1} icon="information-circle" />,
  success: ({ text1 }) => <ToastCard text={text1} icon="checkmark-circle" />,
  error: ({ text1 }) => <ToastCard text={text1} icon="alert-circle" isError />,
  // A hidden toast stays mounted off screen, where its button must not take focus.
  notification: ({ text1, text2, onPress, isVisible }) =>
    isVisible && <NotificationCard title={text1} body={text2} onPress={onPress} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const useStyles = defineStyles(({ colors, radius, shadows, sizes }) => ({
  toast: {
    // The margins leave the header's back button and action uncovered.
    marginHorizontal: sizes.touchTarget + spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  notification: {
    alignSelf: 'stretch',
    marginHorizontal: sizes.touchTarget + spacing.sm,
    padding: spacing.md,
    boxShadow: shadows.floating,
  },
  errorToast: { backgroundColor: colors.danger },
}));
