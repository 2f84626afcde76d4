import { Fragment } from 'react';
import { AccountSummary } from '../../../components/staff/AccountSummary';
import { ConflictNotice } from '../../../components/staff/ConflictNotice';
import { ExternalLinkRow } from '../../../components/staff/InsetRow';
import { Quote } from '../../../components/staff/Quote';
import { Divider, IconTile, Notice } from '../../../components/ui';
import { CLAIM_REJECTION_PROMPT } from '../../../constants/reasonPrompts';
import { QueueName } from '../../../constants/staffLabels';
import { joinDetails } from '../../../utils/formatText';
import { describeClaimApproval, describeItemAge } from '../../../utils/staff/staffQueue';
import { DecisionButtons } from './DecisionButtons';
import { QueueCard } from './QueueCard';

/** A property with all of its pending claims. */
export function ClaimItem({ item, ...cardProps }) {
  const { title, addressLine, listingUrl, claims } = item;
  const hasRivals = claims.length > 1;
  const canDecide = claims.every((claim) => claim.canDecide);
  return (
    <QueueCard
      leading={<IconTile icon="home-outline" />}
      title={title}
      subtitle={joinDetails(addressLine, hasRivals && `${claims.length} claims`)}
      {...cardProps}
    >
      {!canDecide && <ConflictNotice title="You have a claim on this property" />}
      {hasRivals && (
        <Notice
          tone="warning"
          icon="people"
          title={`${claims.length} people claim this property`}
          message="Approving one rejects the rest."
        />
      )}
      {listingUrl && <ExternalLinkRow icon="link-outline" title="Listing" url={listingUrl} />}
      {claims.map((claim, index) => (
        <Fragment key={claim.id}>
          {index > 0 && <Divider />}
          <AccountSummary label="Claimed by" account={claim.claimant} />
          <Quote label={`Sent ${describeItemAge(claim.submittedAt).label} ago`} text={claim.note} />
          {canDecide && (
            <DecisionButtons
              queueName={QueueName.CLAIMS}
              item={claim}
              subjectName={claim.claimant.name}
              rejectionPrompt={CLAIM_REJECTION_PROMPT}
              confirmation={describeClaimApproval(item, claim)}
              approvedText="Claim approved."
            />
          )}
        </Fragment>
      ))}
    </QueueCard>
  );
}
