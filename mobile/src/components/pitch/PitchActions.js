import { PitchAction } from '../../generated/api-enums';
import { usePitchActions } from '../../hooks/pitch/usePitchActions';
import { useIsOnline } from '../../stores/connectionStore';
import { Button, Notice, Row } from '../ui';

const NOTICE_TITLES = {
  [PitchAction.DECLINED]: { queued: 'Declining this pitch', refused: 'Couldn’t decline' },
  [PitchAction.WITHDRAWN]: { queued: 'Withdrawing your pitch', refused: 'Couldn’t withdraw' },
};

function UnsentActionNotice({ outboxItem, onDiscard }) {
  const isOnline = useIsOnline();
  const titles = NOTICE_TITLES[outboxItem.variables.status];

  return outboxItem.error ? (
    <Notice
      tone="danger"
      icon="alert-circle"
      title={titles.refused}
      message={outboxItem.error.reason}
      action={{ label: 'Dismiss', onPress: onDiscard }}
    />
  ) : (
    <Notice
      tone="warning"
      icon="time-outline"
      title={titles.queued}
      message={isOnline ? 'Sending…' : 'We’ll send this when you’re back online.'}
      action={isOnline ? undefined : { label: 'Undo', onPress: onDiscard }}
    />
  );
}

/** Decline and Accept for the owner, or Withdraw for the co-host, while `pitch` is open. */
export function PitchActions({ pitch, cohostName, isAcceptDisabled = false }) {
  const { runAction, isAccepting, outboxItem, discardOutboxItem } = usePitchActions(
    pitch.id,
    cohostName,
  );

  if (outboxItem) {
    return <UnsentActionNotice outboxItem={outboxItem} onDiscard={discardOutboxItem} />;
  }
  if (pitch.availableActions.includes(PitchAction.WITHDRAWN)) {
    return (
      <Button
        label="Withdraw"
        variant="secondaryDanger"
        isCompact
        onPress={() => runAction(PitchAction.WITHDRAWN)}
      />
    );
  }
  if (!pitch.availableActions.includes(PitchAction.ACCEPTED)) {
    return null;
  }
  return (
    <Row gap="sm" align="stretch">
      <Button
        label="Decline"
        variant="secondary"
        isCompact
        isFlexible
        isDisabled={isAccepting}
        onPress={() => runAction(PitchAction.DECLINED)}
      />
      <Button
        label="Accept"
        isCompact
        isFlexible
        isDisabled={isAcceptDisabled}
        isLoading={isAccepting}
        onPress={() => runAction(PitchAction.ACCEPTED)}
      />
    </Row>
  );
}
