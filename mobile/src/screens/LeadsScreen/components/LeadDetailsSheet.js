import { FitBreakdown } from '../../../components/lead/FitBreakdown';
import { StagePicker } from '../../../components/lead/StagePicker';
import { Button, Sheet, Text } from '../../../components/ui';
import { RouteName } from '../../../constants/routeNames';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatLeadTitle } from '../../../utils/lead/formatLead';

export function LeadDetailsSheet({ lead, isOpen, onClose }) {
  const navigation = useAppNavigation();
  const { propertyId, conversationId } = lead;

  function openScreen(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={formatLeadTitle(lead)}>
      {lead.card ? (
        <FitBreakdown lead={lead} />
      ) : (
        <Text color="textSubtle">You can no longer see this property or send it a pitch.</Text>
      )}
      <StagePicker lead={lead} onChanged={onClose} />
      {lead.canPitch && (
        <Button
          label="Send a pitch"
          onPress={() => openScreen(RouteName.PITCH_BUILDER, { propertyId })}
        />
      )}
      {conversationId && (
        <Button
          label="Open chat"
          variant="secondary"
          onPress={() => openScreen(RouteName.CONVERSATION, { conversationId })}
        />
      )}
    </Sheet>
  );
}
