import { hasUsableData, QueryContent, Screen } from '../../components/layout';
import { ApprovalGate } from '../../components/lead/ApprovalGate';
import { useLead } from '../../hooks/lead/useLeads';
import { usePublishedProfile } from '../../hooks/profile/usePublishedProfile';
import { LeadStep } from './components/LeadStep';
import { PitchUnavailable } from './components/PitchUnavailable';
import { PitchWizard } from './components/PitchWizard';
import { SCREEN_PROPS } from './screenProps';

function PitchLoader({ propertyId, onChangeLead }) {
  const leadQuery = useLead(propertyId);
  const profileQuery = usePublishedProfile();
  const pendingQuery = [leadQuery, profileQuery].find((query) => !hasUsableData(query));

  if (pendingQuery) {
    return (
      <Screen {...SCREEN_PROPS}>
        <QueryContent query={pendingQuery} />
      </Screen>
    );
  }
  const props = { lead: leadQuery.data, onChangeLead };
  return leadQuery.data.card ? (
    <PitchWizard {...props} profile={profileQuery.data} />
  ) : (
    <PitchUnavailable {...props} />
  );
}

export function PitchBuilderScreen({ navigation, route }) {
  const propertyId = route.params?.propertyId;
  const selectLead = (id) => navigation.setParams({ propertyId: id });
  return (
    <ApprovalGate {...SCREEN_PROPS}>
      {propertyId ? (
        <PitchLoader
          key={propertyId}
          propertyId={propertyId}
          onChangeLead={() => selectLead(undefined)}
        />
      ) : (
        <LeadStep onSelect={selectLead} />
      )}
    </ApprovalGate>
  );
}
