import {
  EmptyState,
  hasUsableData,
  QueryContent,
  Screen,
  ScrollBody,
} from '../../components/layout';
import { INQUIRY_KIND_BY_ROUTE } from '../../constants/inquiryKinds';
import { Role } from '../../generated/api-enums';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useCohost } from '../../hooks/discovery/useCohosts';
import { useProperties } from '../../hooks/property/useProperties';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOutbox } from '../../hooks/useOutbox';
import { InquiryForm } from './components/InquiryForm';

/** Request quote and Message, which differ only in their INQUIRY_KIND_BY_ROUTE entry. */
export function InquiryScreen({ route }) {
  const { cohostId } = route.params;
  const kind = INQUIRY_KIND_BY_ROUTE[route.name];
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const outbox = useOutbox();
  const cohostQuery = useCohost(cohostId);
  const propertiesQuery = useProperties();
  const isOwnProfile = user.cohostId === cohostId;

  if (hasUsableData(cohostQuery) && user.roles.includes(Role.OWNER) && !isOwnProfile) {
    return (
      <InquiryForm
        key={cohostId}
        kind={kind}
        cohost={cohostQuery.data}
        propertiesQuery={propertiesQuery}
      />
    );
  }

  const addOwnerRole = () => outbox.enqueue('updateUser', { roles: [Role.OWNER, ...user.roles] });
  const renderExplanation = (cohost) => (
    <ScrollBody>
      {isOwnProfile ? (
        <EmptyState
          subject="signpost"
          title="This is your own business"
          message="Owners use this page to get in touch with you."
          action={{ label: 'Back', onPress: navigation.goBack }}
        />
      ) : (
        <EmptyState
          subject="cabin"
          title="Have a rental of your own?"
          message={`Add owner tools to your account to contact ${cohost.businessName} about it. It’s free, and your co-host side stays as it is.`}
          action={{ label: 'Continue as an owner', onPress: addOwnerRole }}
          secondaryAction={{ label: 'Not now', onPress: navigation.goBack }}
        />
      )}
    </ScrollBody>
  );

  return (
    <Screen title={kind.title}>
      <QueryContent query={cohostQuery}>{renderExplanation}</QueryContent>
    </Screen>
  );
}
