import { RouteName } from '../../constants/routeNames';
import { ReportTargetType, Role } from '../../generated/api-enums';
import { useSafetyActions } from '../account/useSafetyActions';
import { useAppNavigation } from '../useAppNavigation';

/** The owner's "Leave review" action. A co-host has none. */
export function useReviewAction({ reviewEligibility }) {
  const navigation = useAppNavigation();
  if (!reviewEligibility) {
    return null;
  }
  const { canReview, reason, conversationId } = reviewEligibility;
  return {
    label: 'Leave review',
    icon: 'star-outline',
    description: reason,
    isDisabled: !canReview,
    onPress: () => navigation.navigate(RouteName.REVIEW_FORM, { conversationId }),
  };
}

function listLinks({ role, cohostId, propertyId, otherParty, card }) {
  const propertyLink = { label: 'View property', icon: 'home-outline', params: { propertyId } };
  if (role === Role.COHOST) {
    return card ? [{ ...propertyLink, routeName: RouteName.PROPERTY_CARD }] : [];
  }
  const ownPropertyLink = { ...propertyLink, routeName: RouteName.PROPERTY };
  const profileLink = {
    label: 'View profile',
    icon: 'person-outline',
    routeName: RouteName.COHOST,
    params: { cohostId },
  };
  return otherParty.isDeleted ? [ownPropertyLink] : [profileLink, ownPropertyLink];
}

/** A conversation's `menuActions`, and the `primaryLink` that a tap on its header opens. */
export function useConversationActions(conversation) {
  const navigation = useAppNavigation();
  const { id, role, cohostId, propertyId, otherParty, blockId, isReadOnly } = conversation;
  const isOwner = role === Role.OWNER;
  // An owner's block also covers their other properties, so it outlasts this conversation.
  const canBlock = isOwner ? !blockId && !otherParty.isDeleted : !isReadOnly;

  const reviewAction = useReviewAction(conversation);
  const safetyActions = useSafetyActions({
    report: { targetType: ReportTargetType.CONVERSATION, targetId: id },
    block: canBlock && (isOwner ? { cohostId } : { propertyId }),
    name: isOwner ? otherParty.name : 'this owner',
  });
  const links = listLinks(conversation).map(({ routeName, params, ...link }) => ({
    ...link,
    onPress: () => navigation.navigate(routeName, params),
  }));

  return { primaryLink: links[0], menuActions: [...links, reviewAction, ...safetyActions] };
}
