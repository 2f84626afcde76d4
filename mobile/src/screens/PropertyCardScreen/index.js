import {
  EmptyState,
  hasUsableData,
  QueryContent,
  Screen,
  ScrollBody,
} from '../../components/layout';
import { ApprovalGate } from '../../components/lead/ApprovalGate';
import { MenuButton, PropertySkeleton, Section, Text } from '../../components/ui';
import { RouteName } from '../../constants/routeNames';
import { ReportTargetType } from '../../generated/api-enums';
import { useSafetyActions } from '../../hooks/account/useSafetyActions';
import { useCard } from '../../hooks/lead/useCards';
import { useLead } from '../../hooks/lead/useLeads';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { refreshQueries } from '../../services/queryClient';
import { formatCardTitle } from '../../utils/property/formatProperty';
import { CardFooter } from './components/CardFooter';
import { CardLocation } from './components/CardLocation';
import { CardOverview } from './components/CardOverview';
import { LeadSection } from './components/LeadSection';
import { NeededServices } from './components/NeededServices';
import { OpenPitch } from './components/OpenPitch';

const TITLE = 'Property';

function SafetyMenu({ card }) {
  const actions = useSafetyActions({
    report: { targetType: ReportTargetType.CARD, targetId: card.propertyId },
    block: { propertyId: card.propertyId },
    name: card.isPrivate ? 'this owner' : card.ownerName,
  });
  return <MenuButton title={formatCardTitle(card)} actions={actions} />;
}

function EndedSearchState() {
  const navigation = useAppNavigation();
  return (
    <ScrollBody>
      <EmptyState
        subject="signpost"
        title="This search has ended"
        message="You can no longer see this property or send it a pitch."
        action={{ label: 'See my leads', onPress: () => navigation.openTab(RouteName.LEADS) }}
      />
    </ScrollBody>
  );
}

function PropertyCard({ propertyId }) {
  const cardQuery = useCard(propertyId);
  const leadQuery = useLead(propertyId);

  if (!hasUsableData(cardQuery)) {
    return (
      <Screen title={TITLE}>
        {cardQuery.error?.isRefusal ? (
          <EndedSearchState />
        ) : (
          <QueryContent query={cardQuery} skeleton={<PropertySkeleton />} />
        )}
      </Screen>
    );
  }

  const card = cardQuery.data;
  const lead = hasUsableData(leadQuery) && leadQuery.data.card ? leadQuery.data : undefined;
  const { canPitch, pitchRefusalReason, conversationId } = lead ?? card;
  const footer = canPitch !== undefined && (
    <CardFooter
      propertyId={propertyId}
      canPitch={canPitch}
      pitchRefusalReason={pitchRefusalReason}
      conversationId={conversationId}
    />
  );

  return (
    <Screen
      title={TITLE}
      query={cardQuery}
      headerAction={<SafetyMenu card={card} />}
      footer={footer}
    >
      <ScrollBody query={{ refetch: refreshQueries }} gap="xxl">
        <CardOverview card={card} isQuoteRequested={lead?.isQuoteRequested} />
        {lead?.openPitch && <OpenPitch pitch={lead.openPitch} />}
        <Section title={card.isPrivate ? 'From the owner' : `From ${card.ownerName}`}>
          <Text>{card.brief}</Text>
        </Section>
        <NeededServices services={card.servicesNeeded} />
        {lead && <LeadSection lead={lead} />}
        <CardLocation card={card} />
      </ScrollBody>
    </Screen>
  );
}

export const PropertyCardScreen = ({ route }) => (
  <ApprovalGate title={TITLE}>
    <PropertyCard propertyId={route.params.propertyId} />
  </ApprovalGate>
);
