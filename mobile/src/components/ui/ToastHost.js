import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { defineStyles, spacing } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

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

const TOAST_CONFIG = {
  info: ({ text1 }) => <ToastCard text={text1} icon="information-circle" />,
  success: ({ text1 }) => <ToastCard text={text1} icon="checkmark-circle" />,
  error: ({ text1 }) => <ToastCard text={text1} icon="alert-circle" isError />,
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
  errorToast: { backgroundColor: colors.danger },
}));
