import { Button, Caption, Notice, Row } from '../../../components/ui';
import { RouteName } from '../../../constants/routeNames';
import { useUnsentPitch } from '../../../hooks/pitch/useUnsentPitch';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

function getPitchLabel({ draft, refusedItem }) {
  if (refusedItem) {
    return 'Fix your pitch';
  }
  return draft ? 'Continue pitch' : 'Send a pitch';
}

/** The main action: pitching, the chat, or why the property cannot be pitched. */
export function CardFooter({ propertyId, canPitch, pitchRefusalReason, conversationId }) {
  const navigation = useAppNavigation();
  const unsentPitch = useUnsentPitch(propertyId);
  const reason = unsentPitch.isQueued
    ? 'Your pitch is queued. We’ll send it when we can.'
    : pitchRefusalReason;

  if (!canPitch && !conversationId) {
    return <Notice message={reason} tone={unsentPitch.isQueued ? 'warning' : 'neutral'} />;
  }
  return (
    <>
      {!canPitch && <Caption align="center">{reason}</Caption>}
      <Row>
        {conversationId && (
          <Button
            label="Open chat"
            variant={canPitch ? 'secondary' : 'primary'}
            isFlexible
            onPress={() => navigation.navigate(RouteName.CONVERSATION, { conversationId })}
          />
        )}
        {canPitch && (
          <Button
            label={getPitchLabel(unsentPitch)}
            isFlexible
            onPress={() => navigation.navigate(RouteName.PITCH_BUILDER, { propertyId })}
          />
        )}
      </Row>
    </>
  );
}
