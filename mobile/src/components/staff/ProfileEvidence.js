import { useState } from 'react';
import { describePublicRating } from '../../utils/cohost/describeCohost';
import { formatCount, joinDetails } from '../../utils/formatText';
import {
  buildPhoto,
  formatCertificateExpiry,
  listPhotoEntries,
  listWorkFacts,
} from '../../utils/staff/describeStaffProfile';
import { Caption, Column, DefinitionList, PhotoViewer, Text } from '../ui';
import { AccountSummary } from './AccountSummary';
import { DisclosureRow, ExternalLinkRow, InsetRow } from './InsetRow';
import { ProfileChanges } from './ProfileChanges';
import { ProfileEntries } from './ProfileEntries';
import { Quote } from './Quote';

function CertificateRow({ profile }) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { photoId, photoUrl } = profile.insurance;
  const expiry = formatCertificateExpiry(profile);
  const caption = joinDetails(profile.businessName, expiry);
  return (
    <>
      <InsetRow
        icon="document-text-outline"
        title="Insurance certificate"
        subtitle={expiry}
        onPress={() => setIsViewerOpen(true)}
      />
      {isViewerOpen && (
        <PhotoViewer
          photos={[{ ...buildPhoto(photoId, photoUrl), caption }]}
          isMemoryOnly
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const ReferencesRow = ({ references }) => (
  <DisclosureRow icon="people-outline" title={formatCount(references.length, 'reference')}>
    {references.map(({ name, relation, contact }, index) => (
      <Column key={index} gap="none">
        <Text>{joinDetails(name, relation)}</Text>
        <Caption selectable>{contact ?? 'No contact shared'}</Caption>
      </Column>
    ))}
  </DisclosureRow>
);

/** Everything that staff read before they decide on a StaffProfileDto or verify it. */
export function ProfileEvidence({ profile }) {
  const { about, account, changes, insurance, publicRating, references } = profile;
  return (
    <>
      <ProfileChanges changes={changes} />
      <Column gap="sm">
        <DisclosureRow icon="reader-outline" title="Full profile">
          <AccountSummary label="Run by" account={account} />
          {Boolean(about) && <Quote text={about} />}
          <DefinitionList entries={listWorkFacts(profile)} />
          <ProfileEntries entries={listPhotoEntries(profile)} />
        </DisclosureRow>
        {insurance && <CertificateRow profile={profile} />}
        {references.length > 0 && <ReferencesRow references={references} />}
        {publicRating && (
          <ExternalLinkRow
            icon="star-outline"
            title={describePublicRating(profile).title}
            subtitle={formatCount(publicRating.count, 'review')}
            url={publicRating.url}
          />
        )}
      </Column>
    </>
  );
}
