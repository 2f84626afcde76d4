import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { defineStyles } from '../../theme';
import { IconButton, Row, Text } from '../ui';

export function BackButton({ isModal, ...buttonProps }) {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={isModal ? 'close' : 'chevron-back'}
      label={isModal ? 'Close' : 'Go back'}
      onPress={navigation.goBack}
      {...buttonProps}
    />
  );
}

export function StackHeader({ title, action, isModal }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.stackHeader}>
      <View style={styles.side}>
        <BackButton isModal={isModal} />
      </View>
      <Text
        variant="heading"
        role="heading"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.endSide]}>{action}</View>
    </Row>
  );
}

export function TabHeader({ title, action }) {
  const styles = useStyles();
  return (
    <Row justify="space-between" style={styles.tabHeader}>
      <Text variant="display" role="heading">
        {title}
      </Text>
      {action}
    </Row>
  );
}

const useStyles = defineStyles(({ sizes, spacing }) => ({
  stackHeader: { paddingHorizontal: spacing.sm },
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget },
  endSide: { alignItems: 'flex-end' },
  tabHeader: { minHeight: sizes.control, paddingHorizontal: spacing.xl },
}));
