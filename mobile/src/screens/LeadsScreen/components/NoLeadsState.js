import { EmptyState } from '../../../components/layout';
import { RouteName } from '../../../constants/routeNames';
import { LeadStage } from '../../../generated/api-enums';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

const CONTENT_BY_STAGE = {
  [LeadStage.NEW]: {
    title: 'No new leads',
    message: 'An owner who matches your towns or services starts here.',
  },
  [LeadStage.PITCHED]: {
    title: 'No pitches waiting',
    message: 'A lead moves here when you send a pitch.',
  },
  [LeadStage.IN_TALKS]: {
    title: 'No leads in talks',
    message: 'A lead moves here when the owner replies.',
  },
  [LeadStage.WON]: {
    title: 'No leads won yet',
    message: 'A lead moves here when the owner accepts your pitch.',
  },
  [LeadStage.LOST]: {
    title: 'No leads lost',
    message: 'A lead moves here when the owner declines or ends the search.',
  },
};

export function NoLeadsState({ stage, onShowAll }) {
  const navigation = useAppNavigation();
  if (stage) {
    return (
      <EmptyState
        subject="signpost"
        {...CONTENT_BY_STAGE[stage]}
        action={{ label: 'Show all leads', variant: 'secondary', onPress: onShowAll }}
      />
    );
  }
  return (
    <EmptyState
      subject="mailbox"
      title="No leads yet"
      message="Owners who need your services or are in your towns will appear here, best fit first."
      action={{
        label: 'Review my profile',
        onPress: () => navigation.navigate(RouteName.OWN_PROFILE),
      }}
    />
  );
}
