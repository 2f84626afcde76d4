import { useState } from 'react';
import { View } from 'react-native';
import { Card, ChipGroup, Column, Icon, ListRow, Row, TextButton } from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { playSelectionHaptic } from '../../../platform/haptics';
import { summarizeCountySelection } from '../../../utils/profile/townOptions';
import { useStyles } from '../ProfileBuilderScreen.styles';

/** One county's towns. `value` holds the selected town ids of every county. */
export function CountyCard({ label, options, value, onChange }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const townIds = options.map((option) => option.value);
  const selectedIds = value.filter((townId) => townIds.includes(townId));
  const isFullySelected = selectedIds.length === townIds.length;
  const toggleLabel = isFullySelected ? 'Clear all' : 'Select all';

  function toggleCounty() {
    playSelectionHaptic();
    onChange(
      isFullySelected
        ? value.filter((townId) => !townIds.includes(townId))
        : [...new Set([...value, ...townIds])],
    );
  }

  return (
    <Card style={[styles.rowCard, selectedIds.length > 0 && styles.selectedCard]}>
      <Row gap={isLargeText ? 'none' : 'md'} isWrapping={isLargeText} justify="flex-end">
        <Column isFlexible={!isLargeText} style={isLargeText && styles.fullWidth}>
          <ListRow
            title={label}
            subtitle={summarizeCountySelection(selectedIds, townIds.length)}
            leading={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSubtle" />}
            trailing={null}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Column>
        <TextButton
          label={toggleLabel}
          aria-label={`${toggleLabel} in ${label}`}
          onPress={toggleCounty}
        />
      </Row>
      {isExpanded && (
        <View style={styles.townChips}>
          <ChipGroup label={label} options={options} value={value} onChange={onChange} />
        </View>
      )}
    </Card>
  );
}
