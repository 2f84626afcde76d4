import { AccountSummary } from '../../../components/staff/AccountSummary';
import { ConflictNotice } from '../../../components/staff/ConflictNotice';
import { Quote } from '../../../components/staff/Quote';
import { Avatar, DefinitionList, Stars } from '../../../components/ui';
import { REVIEW_REJECTION_PROMPT } from '../../../constants/reasonPrompts';
import { QueueName } from '../../../constants/staffLabels';
import { formatCount } from '../../../utils/formatText';
import { listReviewFacts } from '../../../utils/staff/describeModeration';
import { DecisionButtons } from './DecisionButtons';
import { QueueCard } from './QueueCard';

export function ReviewItem({ item: review, ...cardProps }) {
  const businessName = review.businessName ?? 'Deleted account';
  return (
    <QueueCard
      leading={<Avatar name={businessName} />}
      title={businessName}
      subtitle={`${formatCount(review.rating, 'star')} from ${review.author.name}`}
      {...cardProps}
    >
      <Stars rating={review.rating} />
      <Quote text={review.text} />
      <AccountSummary label="Written by" account={review.author} />
      <DefinitionList entries={listReviewFacts(review)} />
      {review.canDecide ? (
        <DecisionButtons
          queueName={QueueName.REVIEWS}
          item={review}
          subjectName={`${review.author.name} on ${businessName}`}
          rejectionPrompt={REVIEW_REJECTION_PROMPT}
          approvedText="Review published."
        />
      ) : (
        <ConflictNotice title="This review is by you or about you" />
      )}
    </QueueCard>
  );
}
