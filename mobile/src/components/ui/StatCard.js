import { View } from 'react-native';
import { defineStyles } from '../../theme';
import { Card } from './Card';
import { Caption, Text } from './Text';

/** @param {{ stats: { value: string, label: string }[] }} props */
export function StatCard({ stats }) {
  const styles = useStyles();
  return (
    <Card isFlush style={styles.card}>
      {stats.map(({ value, label }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.separated]}>
          <Text variant="title" align="center" maxFontSizeMultiplier={1.4}>
            {value}
          </Text>
          <Caption align="center" maxFontSizeMultiplier={1.4}>
            {label}
          </Caption>
        </View>
      ))}
    </Card>
  );
}

const useStyles = defineStyles(({ colors, spacing }) => ({
  card: { flexDirection: 'row', paddingVertical: spacing.lg },
  stat: { flex: 1, paddingHorizontal: spacing.xs },
  separated: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
