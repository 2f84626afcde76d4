import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { Column } from './Stack';
import { Caption, Text } from './Text';

/** @param {{ entries: { label: string, value: string }[] }} props */
export function DefinitionList({ entries }) {
  const isLargeText = useIsLargeText();
  return (
    <Column gap="sm">
      {entries.map(({ label, value }) => (
        <View key={label} accessible style={!isLargeText && styles.row}>
          <Caption style={!isLargeText && styles.label}>{label}</Caption>
          <Text weight="semibold" style={!isLargeText && styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 3 },
  value: { flex: 5 },
});
