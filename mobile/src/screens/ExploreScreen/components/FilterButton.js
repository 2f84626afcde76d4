import { useState } from 'react';
import { View } from 'react-native';
import { CountBadge, IconButton } from '../../../components/ui';
import { useStyles } from '../ExploreScreen.styles';
import { FilterSheet } from './FilterSheet';

export function FilterButton({ results }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const isActive = results.filterCount > 0;

  return (
    <View>
      <IconButton
        icon="options-outline"
        variant="outlined"
        label={isActive ? `Filters, ${results.filterCount} active` : 'Filters'}
        onPress={() => setIsOpen(true)}
        style={isActive && styles.activeFilterButton}
      />
      {isActive && (
        <View aria-hidden style={styles.filterCount}>
          <CountBadge count={results.filterCount} color="brand" />
        </View>
      )}
      <FilterSheet results={results} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </View>
  );
}
