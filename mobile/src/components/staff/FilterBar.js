import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column } from '../ui';

/** Controls that stay above a list while it scrolls or reloads. */
export const FilterBar = ({ children }) => (
  <Column gap="sm" style={styles.bar}>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
