import { StyleSheet } from 'react-native';
import { Caption, Column, Row, Text } from '../ui';

/** @param {{ entries: { label: string, value: string }[] }} props */
export function DefinitionList({ entries }) {
  return (
    <Column gap="sm">
      {entries.map(({ label, value }) => (
        <Row key={label} accessible gap="sm" align="baseline">
          <Caption style={styles.label}>{label}</Caption>
          <Text weight="semibold" style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, value: { flex: 2 } });
