import { QueryContent, Screen, ScrollBody } from '../../components/layout';
import { VersionGate } from '../../components/staff/VersionGate';
import { ProfileSkeleton } from '../../components/ui';
import { useOpenedItem } from '../../hooks/staff/useOpenedItem';
import { useStaffCohost } from '../../hooks/staff/useStaffQueries';
import { CohostActions } from './components/CohostActions';
import { CohostStatusHeader } from './components/CohostStatusHeader';
import { VerificationCard } from './components/VerificationCard';

function CohostDetails({ cohostId }) {
  const query = useStaffCohost(cohostId);
  const { openItem, hasUnseenVersion } = useOpenedItem(query.data);
  return (
    <Screen title="Co-host" query={query}>
      <QueryContent query={query} skeleton={<ProfileSkeleton />}>
        {(profile) => (
          <ScrollBody query={query} gap="lg">
            <CohostStatusHeader profile={profile} />
            <VersionGate
              hasUnseenVersion={hasUnseenVersion(profile)}
              onAcknowledge={() => openItem(profile)}
            >
              <VerificationCard profile={profile} />
            </VersionGate>
            <CohostActions profile={profile} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}

export const StaffCohostScreen = ({ route: { params } }) => (
  <CohostDetails key={params.cohostId} cohostId={params.cohostId} />
);
