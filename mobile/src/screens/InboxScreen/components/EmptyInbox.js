import { EmptyState } from '../../../components/layout';
import { RouteName } from '../../../constants/routeNames';
import { Role } from '../../../generated/api-enums';
import { useCurrentUser } from '../../../hooks/account/useCurrentUser';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

const OWNER_PROMPT = {
  message: 'Pitches and replies from co-hosts will show up here.',
  label: 'Find a co-host',
  tabName: RouteName.EXPLORE,
};
const COHOST_PROMPT = {
  message: 'Send a pitch to start talking with an owner.',
  label: 'See your leads',
  tabName: RouteName.LEADS,
};

export function EmptyInbox() {
  const navigation = useAppNavigation();
  const isOwner = useCurrentUser().roles.includes(Role.OWNER);
  const { message, label, tabName } = isOwner ? OWNER_PROMPT : COHOST_PROMPT;
  return (
    <EmptyState
      subject="mailbox"
      title="No messages yet"
      message={message}
      action={{ label, onPress: () => navigation.openTab(tabName) }}
    />
  );
}
