import { View } from 'react-native';
import { Section } from '../../../components/ui';
import { LocationPrecision } from '../../../generated/api-enums';
import { LocationMap } from '../../../platform/LocationMap';
import { useStyles } from '../TownScreen.styles';

export function MapSection({ town }) {
  const styles = useStyles();
  const { name, lat, lng, county } = town;
  return (
    <View style={styles.mapSection}>
      <Section title="Where it is">
        <LocationMap
          lat={lat}
          lng={lng}
          county={county}
          precision={LocationPrecision.TOWN}
          label={`Map of ${name}`}
        />
      </Section>
    </View>
  );
}
