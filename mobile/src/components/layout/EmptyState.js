import { View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { defineStyles, useTheme } from '../../theme';
import { LakeScene } from '../illustrations/LakeScene';
import { Button, Column, Text } from '../ui';

/**
 * An illustration, one sentence and what to do next. `action` and `secondaryAction` are Button
 * props. `isCompact` is for a state below other content.
 */
export function EmptyState({ subject, title, message, action, secondaryAction, isCompact }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const compactArch = useIsNarrowWindow() ? styles.smallArch : styles.mediumArch;
  return (
    <Column gap="xl" style={isCompact ? styles.compactContainer : styles.container}>
      <View style={[styles.arch, isCompact && compactArch]}>
        <LakeScene palette={isDark ? 'dusk' : 'day'} subject={subject} isCloseUp />
      </View>
      <Column gap="sm">
        <Text variant="title" role="heading" aria-level={2} align="center">
          {title}
        </Text>
        <Text color="textSubtle" align="center" style={styles.message}>
          {message}
        </Text>
      </Column>
      {action && (
        <Column>
          <Button {...action} />
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </Column>
      )}
    </Column>
  );
}

const buildArchShape = (width) => ({
  width,
  height: width * 0.84,
  borderTopLeftRadius: width / 2,
  borderTopRightRadius: width / 2,
});

const useStyles = defineStyles(({ radius, spacing }) => ({
  container: { paddingTop: spacing.xxxl, paddingBottom: spacing.md },
  compactContainer: { paddingTop: spacing.md },
  arch: {
    ...buildArchShape(220),
    alignSelf: 'center',
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  mediumArch: buildArchShape(160),
  smallArch: buildArchShape(88),
  message: { alignSelf: 'center', maxWidth: 310 },
}));
