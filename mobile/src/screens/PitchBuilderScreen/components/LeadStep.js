import { EmptyState, PagedList, Screen } from '../../../components/layout';
import { LeadBadges } from '../../../components/lead/LeadBadges';
import { LeadSummary } from '../../../components/lead/LeadSummary';
import { Card, StepHeader } from '../../../components/ui';
import { RouteName } from '../../../constants/routeNames';
import { useLeads } from '../../../hooks/lead/useLeads';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { PitchStep } from '../../../utils/pitch/pitchValues';
import { SCREEN_PROPS } from '../screenProps';

export function LeadStep({ onSelect }) {
  const navigation = useAppNavigation();
  const leadsQuery = useLeads({ canPitch: true });
  return (
    <Screen {...SCREEN_PROPS} query={leadsQuery}>
      <PagedList
        query={leadsQuery}
        header={
          <StepHeader
            stepNumber={PitchStep.LEAD}
            stepCount={PitchStep.TEXT}
            title="Who is it for?"
          />
        }
        getItemKey={(lead) => lead.propertyId}
        renderItem={(lead) => (
          <Card onPress={() => onSelect(lead.propertyId)}>
            <LeadSummary lead={lead} />
            <LeadBadges lead={lead} />
          </Card>
        )}
        emptyState={
          <EmptyState
            subject="mailbox"
            title="No leads to pitch"
            message="None of your leads can take a new pitch right now."
            action={{ label: 'Back to leads', onPress: () => navigation.openTab(RouteName.LEADS) }}
            isCompact
          />
        }
      />
    </Screen>
  );
}
