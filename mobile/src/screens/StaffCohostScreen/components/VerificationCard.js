import { ConflictNotice } from '../../../components/staff/ConflictNotice';
import { ProfileEvidence } from '../../../components/staff/ProfileEvidence';
import { VerificationToggles } from '../../../components/staff/VerificationToggles';
import { Card } from '../../../components/ui';
import { useCohostVerification } from '../../../hooks/staff/useStaffMutations';

export function VerificationCard({ profile }) {
  const verification = useCohostVerification(profile);
  return (
    <Card>
      <ProfileEvidence profile={profile} />
      {profile.canVerifyRatings ? (
        <VerificationToggles
          profile={profile}
          isDisabled={verification.isPending}
          onChange={verification.mutate}
        />
      ) : (
        <ConflictNotice title="This is your own profile" />
      )}
    </Card>
  );
}
