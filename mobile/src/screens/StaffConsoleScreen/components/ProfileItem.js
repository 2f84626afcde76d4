import { useState } from 'react';
import { ConflictNotice } from '../../../components/staff/ConflictNotice';
import { ProfileEvidence } from '../../../components/staff/ProfileEvidence';
import { VerificationToggles } from '../../../components/staff/VerificationToggles';
import { Avatar, Notice } from '../../../components/ui';
import {
  CHANGES_REJECTION_PROMPT,
  PROFILE_REJECTION_PROMPT,
} from '../../../constants/reasonPrompts';
import { QueueName } from '../../../constants/staffLabels';
import { ProfileStatus } from '../../../generated/api-enums';
import { formatProfileSummary } from '../../../utils/staff/describeStaffProfile';
import { DecisionButtons } from './DecisionButtons';
import { QueueCard } from './QueueCard';

function ProfileDecision({ profile, isLive }) {
  const [flags, setFlags] = useState({});
  return (
    <>
      <VerificationToggles
        profile={profile}
        unsavedFlags={flags}
        onChange={(changedFlags) => setFlags({ ...flags, ...changedFlags })}
      />
      <DecisionButtons
        queueName={QueueName.PROFILES}
        item={profile}
        subjectName={profile.businessName}
        flags={flags}
        rejectionPrompt={isLive ? CHANGES_REJECTION_PROMPT : PROFILE_REJECTION_PROMPT}
        approvedText={isLive ? 'The changes are live.' : `${profile.businessName} is live.`}
      />
    </>
  );
}

export function ProfileItem({ item: profile, ...cardProps }) {
  const isLive = profile.status === ProfileStatus.APPROVED;
  return (
    <QueueCard
      leading={<Avatar name={profile.businessName} />}
      title={profile.businessName}
      subtitle={isLive ? 'Changes to a live profile' : formatProfileSummary(profile)}
      {...cardProps}
    >
      {isLive && profile.hasUnreviewedCredentials && (
        <Notice
          tone="warning"
          message="The certificate or outside rating is new. Please check it."
        />
      )}
      <ProfileEvidence profile={profile} />
      {profile.canDecide ? (
        <ProfileDecision profile={profile} isLive={isLive} />
      ) : (
        <ConflictNotice title="This is your own profile" />
      )}
    </QueueCard>
  );
}
