import { View } from 'react-native';
import { defineStyles, tones, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** @param {{ label: string, icon?: string, tone?: keyof tones }} props */
export function Badge({ label, icon, tone = 'neutral' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

export function BadgeRow({ children }) {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

/** An unread count. */
export function CountBadge({ count, color = 'danger', style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.count, { backgroundColor: colors[color] }, style]}>
      <Text variant="label" color="surface" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(({ radius, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  count: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
  },
}));
