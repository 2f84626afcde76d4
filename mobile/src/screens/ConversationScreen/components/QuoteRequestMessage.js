import { Badge, BadgeRow, Button, Card, Text } from '../../../components/ui';
import { RouteName } from '../../../constants/routeNames';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStyles } from '../ConversationScreen.styles';

export function QuoteRequestMessage({ quoteRequest, conversation }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { canPitch, propertyId } = conversation;
  return (
    <Card style={styles.card}>
      <BadgeRow>
        <Badge label="Quote request" tone="warning" />
      </BadgeRow>
      {quoteRequest.note !== '' && <Text selectable>{quoteRequest.note}</Text>}
      {canPitch && (
        <Button
          label="Answer with a pitch"
          isCompact
          onPress={() => navigation.navigate(RouteName.PITCH_BUILDER, { propertyId })}
        />
      )}
    </Card>
  );
}
