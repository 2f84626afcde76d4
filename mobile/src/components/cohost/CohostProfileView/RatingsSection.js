import { describePublicRating, describeRatingSource } from '../../../utils/cohost/describeCohost';
import { buildExternalLinkProps, ListCard, ListRow, Section } from '../../ui';

/** The rating from another site, and what "checked" and "reported" mean. */
export function RatingsSection({ cohost }) {
  const { publicRating, ratingCount } = cohost;
  if (!publicRating && ratingCount === 0) {
    return null;
  }
  return (
    <Section title="About the ratings">
      <ListCard>
        {publicRating && (
          <ListRow
            icon="star-outline"
            {...describePublicRating(cohost)}
            {...buildExternalLinkProps(publicRating.url)}
          />
        )}
        <ListRow {...describeRatingSource(cohost)} />
      </ListCard>
    </Section>
  );
}
