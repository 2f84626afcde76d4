import { useState } from 'react';
import { PagedList, Screen } from '../../components/layout';
import { ApprovalGate } from '../../components/lead/ApprovalGate';
import { ReminderSheet } from '../../components/lead/ReminderSheet';
import { Text, TextButton } from '../../components/ui';
import { RouteName } from '../../constants/routeNames';
import { useDueLeads } from '../../hooks/lead/useDueLeads';
import { useLeads } from '../../hooks/lead/useLeads';
import { usePublishedProfile } from '../../hooks/profile/usePublishedProfile';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { refreshQueries } from '../../services/queryClient';
import { findLead } from '../../utils/lead/leadUpdates';
import { LeadCard } from './components/LeadCard';
import { LeadDetailsSheet } from './components/LeadDetailsSheet';
import { NoLeadsState } from './components/NoLeadsState';
import { StageFilter } from './components/StageFilter';
import { useStyles } from './LeadsScreen.styles';

const TITLE = 'Leads';

/** Returns a sheet's props, which keep their lead while it slides away, and its open function. */
function useLeadSheet() {
  const [state, setState] = useState(null);
  const sheetProps = state && { ...state, onClose: () => setState({ ...state, isOpen: false }) };
  return [sheetProps, (lead) => setState({ lead, isOpen: true })];
}

function GroupHeading(props) {
  const styles = useStyles();
  return (
    <Text variant="heading" role="heading" aria-level={2} style={styles.groupHeading} {...props} />
  );
}

function LeadsDesk() {
  const navigation = useAppNavigation();
  const [stage, setStage] = useState();
  const leadsQuery = useLeads({ stage });
  const dueLeads = useDueLeads();
  const [detailsSheetProps, showDetails] = useLeadSheet();
  const [reminderSheetProps, editReminder] = useLeadSheet();
  // Cached here so that a pitch can be drafted offline.
  usePublishedProfile();

  const otherLeads = leadsQuery.items.filter((lead) => !findLead(dueLeads, lead.propertyId));
  const renderLead = (lead, key) => (
    <LeadCard key={key} lead={lead} onShowDetails={showDetails} onEditReminder={editReminder} />
  );
  // Due leads ignore the stage filter, so a tapped notification always leads to its reminder.
  const dueGroup = dueLeads.length > 0 && (
    <>
      <GroupHeading color="warning">Time to follow up</GroupHeading>
      {dueLeads.map((lead) => renderLead(lead, lead.propertyId))}
      {otherLeads.length > 0 && <GroupHeading>Best fit first</GroupHeading>}
    </>
  );

  return (
    <Screen
      title={TITLE}
      query={leadsQuery}
      headerAction={
        <TextButton
          label="Browse owners"
          onPress={() => navigation.navigate(RouteName.BROWSE_OWNERS)}
        />
      }
    >
      <StageFilter stage={stage} stageCounts={leadsQuery.stageCounts} onChange={setStage} />
      <PagedList
        key={stage}
        query={{ ...leadsQuery, refetch: refreshQueries }}
        items={otherLeads}
        header={dueGroup}
        getItemKey={(lead) => lead.propertyId}
        renderItem={(lead) => renderLead(lead)}
        emptyState={
          leadsQuery.items.length === 0 ? (
            <NoLeadsState stage={stage} onShowAll={() => setStage(undefined)} />
          ) : null
        }
      />
      {detailsSheetProps && <LeadDetailsSheet {...detailsSheetProps} />}
      {reminderSheetProps && <ReminderSheet {...reminderSheetProps} />}
    </Screen>
  );
}

export const LeadsScreen = () => (
  <ApprovalGate title={TITLE}>
    <LeadsDesk />
  </ApprovalGate>
);
