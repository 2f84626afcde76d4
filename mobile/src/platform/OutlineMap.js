import { View } from 'react-native';
import { RegionOutline } from '../components/illustrations/RegionOutline';
import { LocationPrecision } from '../generated/api-enums';
import { defineStyles } from '../theme';

/** Draws a location on the bundled county outlines. It takes no input. */
export function OutlineMap({ lat, lng, county, precision, label }) {
  const styles = useStyles();
  return (
    <View style={styles.frame} role="img" aria-label={label}>
      <RegionOutline
        height={208}
        county={county}
        point={precision === LocationPrecision.COUNTY ? null : { lat, lng }}
        hasLabels
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors, radius, spacing }) => ({
  frame: {
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
