import { RouteName } from '../../constants/routeNames';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import {
  describeHiddenCohosts,
  describeMasking,
  describePrecision,
} from '../../utils/property/formatOwnProperty';
import {
  Caption,
  Card,
  Column,
  Divider,
  Icon,
  IconTile,
  Row,
  Section,
  Text,
  TextButton,
} from '../ui';

function PrivacyFact({ icon, text }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color="textSubtle" />
      <Caption color="text">{text}</Caption>
    </Row>
  );
}

export function PrivacySummary({ property, children }) {
  const navigation = useAppNavigation();
  const { id: propertyId, isPrivate, isLocalOnly } = property;
  const changeButton = (
    <TextButton
      label="Change"
      aria-label="Change privacy"
      onPress={() => navigation.navigate(RouteName.PROPERTY_PRIVACY, { propertyId })}
    />
  );
  return (
    <Section title="Privacy" accessory={!isLocalOnly && changeButton}>
      <Card>
        <Row>
          <IconTile
            icon={isPrivate ? 'lock-closed' : 'people'}
            tone={isPrivate ? 'private' : 'brand'}
          />
          <Column gap="xxs" isFlexible>
            <Text variant="heading">Private search is {isPrivate ? 'on' : 'off'}</Text>
            <Caption>{describeMasking(property)}</Caption>
          </Column>
        </Row>
        <Divider />
        <PrivacyFact icon="location-outline" text={describePrecision(property)} />
        <PrivacyFact icon="eye-off-outline" text={describeHiddenCohosts(property)} />
        {children}
      </Card>
    </Section>
  );
}
