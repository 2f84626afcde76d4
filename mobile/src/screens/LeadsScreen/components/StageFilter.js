import { View } from 'react-native';
import { ChipGroup } from '../../../components/ui';
import { LEAD_STAGE_OPTIONS } from '../../../constants/leadStages';
import { formatNumber } from '../../../utils/formatText';
import { useStyles } from '../LeadsScreen.styles';

const FILTER_OPTIONS = [{ value: undefined, label: 'All' }, ...LEAD_STAGE_OPTIONS];

/** `stage` is undefined for all leads, and `stageCounts` is undefined until they load. */
export function StageFilter({ stage, stageCounts, onChange }) {
  const styles = useStyles();
  const options = FILTER_OPTIONS.map(({ value, label }) => ({
    value,
    label: stageCounts ? `${label} ${formatNumber(stageCounts[value ?? 'all'])}` : label,
  }));
  return (
    <View style={styles.stageFilter}>
      <ChipGroup
        label="Filter by stage"
        options={options}
        value={stage}
        onChange={onChange}
        isScrolling
      />
    </View>
  );
}
