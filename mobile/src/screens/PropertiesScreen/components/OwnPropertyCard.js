import { PitchesStrip } from '../../../components/owner/PitchesStrip';
import { PropertyBadges } from '../../../components/owner/PropertyBadges';
import { PropertyCover } from '../../../components/owner/PropertyCover';
import { Caption, Card, Column, Row, Text, Touchable } from '../../../components/ui';
import { RouteName } from '../../../constants/routeNames';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatPropertySummary } from '../../../utils/property/formatOwnProperty';
import { useStyles } from '../PropertiesScreen.styles';

export function OwnPropertyCard({ property }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openProperty = () => navigation.navigate(RouteName.PROPERTY, { propertyId: property.id });
  return (
    <Card isFlush>
      <Touchable onPress={openProperty}>
        <PropertyCover property={property} />
        <Row gap="sm" justify="space-between" isWrapping style={styles.summary}>
          <Column gap="xxs" style={styles.summaryPart}>
            <Text variant="heading" numberOfLines={2}>
              {property.title}
            </Text>
            <Caption>{formatPropertySummary(property)}</Caption>
          </Column>
          <Column style={styles.summaryPart}>
            <PropertyBadges property={property} />
          </Column>
        </Row>
      </Touchable>
      {property.pitchCount > 0 && <PitchesStrip property={property} isInset />}
    </Card>
  );
}
