import { RouteName } from '../../constants/routeNames';
import { ModerationStatus } from '../../generated/api-enums';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { describeClaim } from '../../utils/property/describeClaim';
import { Badge, BadgeRow, Button, Card, Row, Text } from '../ui';
import { ListingHeadline } from './ListingHeadline';

const ACTION_PROPS = { variant: 'secondary', isCompact: true };

function ClaimActions({ claim, onDismiss, onResubmit }) {
  const navigation = useAppNavigation();
  const { propertyId, title, status, outboxItem } = claim;

  if (outboxItem?.error) {
    return (
      <Button
        {...ACTION_PROPS}
        label="Retry or discard"
        onPress={() => navigation.navigate(RouteName.OUTBOX)}
      />
    );
  }
  if (status === ModerationStatus.APPROVED) {
    return (
      <Button
        {...ACTION_PROPS}
        label="Open property"
        onPress={() => navigation.navigate(RouteName.PROPERTY, { propertyId })}
      />
    );
  }
  return (
    status === ModerationStatus.REJECTED && (
      <Row gap="sm" align="stretch">
        <Button {...ACTION_PROPS} label="Dismiss" isFlexible onPress={onDismiss} />
        {title !== null && (
          <Button {...ACTION_PROPS} label="Claim again" isFlexible onPress={onResubmit} />
        )}
      </Row>
    )
  );
}

export function ClaimCard({ claim, ...actionProps }) {
  const { badge, message } = describeClaim(claim);

  return (
    <Card>
      <ListingHeadline listing={claim} />
      <BadgeRow>
        <Badge {...badge} />
      </BadgeRow>
      <Text color="textSubtle">{message}</Text>
      <ClaimActions claim={claim} {...actionProps} />
    </Card>
  );
}
