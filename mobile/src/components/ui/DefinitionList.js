import { StyleSheet } from 'react-native';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';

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
