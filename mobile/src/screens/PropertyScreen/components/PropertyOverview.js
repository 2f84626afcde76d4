import { View } from 'react-native';
import { PitchesStrip } from '../../../components/owner/PitchesStrip';
import { PropertyBadges } from '../../../components/owner/PropertyBadges';
import { PropertyCover } from '../../../components/owner/PropertyCover';
import { PropertyStats } from '../../../components/property/PropertySections';
import {
  Caption,
  Card,
  Chip,
  Column,
  Notice,
  PhotoCarousel,
  Text,
  Touchable,
} from '../../../components/ui';
import { PROPERTY_STATUS_DESCRIPTIONS } from '../../../constants/propertyLabels';
import { RouteName } from '../../../constants/routeNames';
import { PropertyStatus } from '../../../generated/api-enums';
import { useDisplayablePhotos } from '../../../hooks/property/usePropertyPhotos';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatTownAndCounty } from '../../../utils/property/formatOwnProperty';
import { useStyles } from '../PropertyScreen.styles';

function PropertyGallery({ property }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const photos = useDisplayablePhotos(property.photos);
  const hasPhotos = photos.length > 0;
  return (
    <View>
      {hasPhotos ? (
        <PhotoCarousel photos={photos} />
      ) : (
        <Card isFlush>
          <PropertyCover property={property} />
        </Card>
      )}
      <Touchable
        onPress={() => navigation.navigate(RouteName.PROPERTY_PHOTOS, { propertyId: property.id })}
        style={styles.photosButton}
      >
        <Chip label={hasPhotos ? 'Edit photos' : 'Add photos'} icon="images-outline" />
      </Touchable>
    </View>
  );
}

export function PropertyOverview({ property, children }) {
  return (
    <Column gap="lg">
      <PropertyGallery property={property} />
      <Column gap="xxs">
        <Text variant="display" role="heading" aria-level={2}>
          {property.title}
        </Text>
        {property.townName !== null && (
          <Text color="textSubtle">{formatTownAndCounty(property)}</Text>
        )}
      </Column>
      <Column gap="sm">
        <PropertyBadges property={property} />
        <Caption>{PROPERTY_STATUS_DESCRIPTIONS[property.status]}</Caption>
      </Column>
      {children}
      <PropertyStats property={property} />
    </Column>
  );
}

export function PitchesSummary({ property }) {
  if (property.pitchCount > 0) {
    return (
      <Card isFlush>
        <PitchesStrip property={property} />
      </Card>
    );
  }
  return (
    property.status === PropertyStatus.SEEKING && (
      <Notice
        icon="mail-outline"
        title="No pitches yet"
        message="We’ll tell you when one arrives. You can also ask any co-host for a quote."
      />
    )
  );
}
