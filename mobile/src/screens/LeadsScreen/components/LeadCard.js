import { useState } from 'react';
import { View } from 'react-native';
import { LeadBadges } from '../../../components/lead/LeadBadges';
import { LeadSummary } from '../../../components/lead/LeadSummary';
import { Button, Card, Column, IconButton, Row, Touchable } from '../../../components/ui';
import { RouteName } from '../../../constants/routeNames';
import { useLeadActions } from '../../../hooks/lead/useLeadUpdates';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatLeadTitle } from '../../../utils/lead/formatLead';
import { isReminderDue } from '../../../utils/lead/leadUpdates';
import { useStyles } from '../LeadsScreen.styles';
import { ReminderSwipeable } from './ReminderSwipeable';

function DueActions({ lead, onSnooze }) {
  const styles = useStyles();
  const { clearReminder } = useLeadActions();
  return (
    <Row gap="sm" style={styles.dueActions}>
      {lead.canSetReminder && (
        <Button label="Snooze" variant="secondary" isCompact isFlexible onPress={onSnooze} />
      )}
      <Button label="Done" isCompact isFlexible onPress={() => clearReminder(lead)} />
    </Row>
  );
}

export function LeadCard({ lead, onShowDetails, onEditReminder }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  // A browser reports the end of a drag as a press, which must not open the card.
  const [isSwiped, setIsSwiped] = useState(false);
  const title = formatLeadTitle(lead);
  const isDue = isReminderDue(lead);
  const editReminder = () => onEditReminder(lead);
  const showDetails = () => onShowDetails(lead);
  const openLead = () =>
    lead.card
      ? navigation.navigate(RouteName.PROPERTY_CARD, { propertyId: lead.propertyId })
      : showDetails();

  return (
    <ReminderSwipeable lead={lead} onRemind={editReminder} onSwipedChange={setIsSwiped}>
      <Card isFlush style={isDue && styles.dueCard}>
        <View>
          <Touchable onPress={isSwiped ? undefined : openLead} style={styles.cardContent}>
            <LeadSummary lead={lead} />
            <LeadBadges lead={lead} />
          </Touchable>
          <Column gap="none" justify="space-between" style={styles.cardButtons}>
            <IconButton
              icon="ellipsis-horizontal"
              label={`Score and stage: ${title}`}
              color="textSubtle"
              onPress={showDetails}
            />
            {!isDue && (lead.canSetReminder || lead.remindAt) && (
              <IconButton
                icon="alarm-outline"
                label={`Reminder: ${title}`}
                color="textSubtle"
                onPress={editReminder}
              />
            )}
          </Column>
        </View>
        {isDue && <DueActions lead={lead} onSnooze={editReminder} />}
      </Card>
    </ReminderSwipeable>
  );
}
