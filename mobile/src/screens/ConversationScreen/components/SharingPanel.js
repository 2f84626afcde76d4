import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ListCard } from '../../../components/ui';
import { RouteName } from '../../../constants/routeNames';
import { Role } from '../../../generated/api-enums';
import { useReviewAction } from '../../../hooks/conversation/useConversationActions';
import { useReveal } from '../../../hooks/conversation/useReveal';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStyles } from '../ConversationScreen.styles';
import { ContactLinks } from './ContactLinks';
import { ContactSharingToggle } from './ContactSharingToggle';
import { PanelRow } from './PanelRow';

function OwnerRevealRow({ conversation }) {
  const { isRevealed, isPrivate } = conversation;
  const { toggleReveal, isPending } = useReveal(conversation);
  const maskedText = isPrivate ? 'They see your card only' : 'Your address is hidden';
  return (
    <PanelRow
      icon={isRevealed ? 'lock-open' : 'lock-closed'}
      iconColor="private"
      text={isRevealed ? 'They see the full property' : maskedText}
      action={{
        label: isRevealed ? 'End reveal' : 'Reveal property',
        isDisabled: isPending,
        onPress: toggleReveal,
      }}
    />
  );
}

function CohostRevealRow({ propertyId }) {
  const navigation = useAppNavigation();
  return (
    <PanelRow
      icon="lock-open"
      iconColor="private"
      text="Revealed to you"
      action={{
        label: 'See property',
        onPress: () => navigation.navigate(RouteName.REVEALED_PROPERTY, { propertyId }),
      }}
    />
  );
}

/** What each party has shared. It gives its space to the messages while the keyboard is open. */
export function SharingPanel({ conversation, contact }) {
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const reviewAction = useReviewAction(conversation);
  const { role, propertyId, isRevealed, ownerSharesContact, cohostSharesContact } = conversation;
  if (conversation.isReadOnly) {
    return null;
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.panel, isKeyboardVisible && styles.hidden]}
      contentContainerStyle={styles.panelContent}
    >
      <ListCard>
        {role === Role.OWNER && <OwnerRevealRow conversation={conversation} />}
        {role === Role.COHOST && isRevealed && <CohostRevealRow propertyId={propertyId} />}
        <ContactSharingToggle conversation={conversation} />
        {ownerSharesContact && cohostSharesContact && contact && <ContactLinks contact={contact} />}
        {reviewAction && !reviewAction.isDisabled && (
          <PanelRow icon="star" iconColor="star" text="How did it go?" action={reviewAction} />
        )}
      </ListCard>
    </ScrollView>
  );
}
