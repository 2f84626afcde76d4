import { useState } from 'react';
import { ModerationStatus } from '../../generated/api-enums';
import { useOwnClaims } from '../../hooks/property/useClaims';
import { Notice, Section, TextButton } from '../ui';
import { ClaimCard } from './ClaimCard';
import { ClaimSheet } from './ClaimSheet';

/** The user's claims. Approved ones are already among their properties, so they are optional. */
export function OwnClaims({ includesApproved = false }) {
  const query = useOwnClaims();
  const [sheet, setSheet] = useState({ isOpen: false });
  const claims = query.items.filter(
    (claim) => includesApproved || claim.status !== ModerationStatus.APPROVED,
  );

  if (claims.length === 0) {
    // The screen's banner already explains a connection error.
    const hasLoadFailed = !query.data && query.error && !query.error.isConnectionError;
    return hasLoadFailed ? (
      <Notice
        message="We couldn’t load your claims."
        action={{ label: 'Reload claims', onPress: query.refetch }}
      />
    ) : null;
  }
  return (
    <Section title="Your claims">
      {claims.map((claim) => (
        <ClaimCard
          key={claim.propertyId}
          claim={claim}
          onDismiss={() => query.dismissClaim(claim)}
          onResubmit={() => setSheet({ claim, isOpen: true })}
        />
      ))}
      {query.hasNextPage && <TextButton label="Show older claims" onPress={query.fetchNextPage} />}
      <ClaimSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />
    </Section>
  );
}
