import { View } from 'react-native';
import { Section } from '../../../components/ui';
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
          precision="town"
          label={`Map of ${name}`}
        />
      </Section>
    </View>
  );
}
