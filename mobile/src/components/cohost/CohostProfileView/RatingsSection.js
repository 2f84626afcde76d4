import { openBrowserAsync } from 'expo-web-browser';
import { describePublicRating, describeRatingSource } from '../../../utils/describeCohost';
import { Icon, ListCard, ListRow, Section } from '../../ui';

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
            role="link"
            icon="star-outline"
            {...describePublicRating(cohost)}
            trailing={<Icon name="open-outline" size={18} color="textSubtle" />}
            onPress={() => openBrowserAsync(publicRating.url)}
          />
        )}
        <ListRow {...describeRatingSource(cohost)} />
      </ListCard>
    </Section>
  );
}
