import { getErrorReason } from '../../utils/errors';
import { PropertyCardView } from '../property/PropertyCardView';
import { CardListSkeleton, Column, Icon, Notice, Row, Text } from '../ui';

function PreviewContent({ query, children }) {
  if (query.error) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title="We couldn’t load the preview"
        message={getErrorReason(query.error)}
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    );
  }
  return query.data ? (
    <PropertyCardView card={query.data}>{children}</PropertyCardView>
  ) : (
    <CardListSkeleton cardCount={1} />
  );
}

/** Draws a useCardPreview result. `children` go at the end of the card. */
export function CardPreview(props) {
  return (
    <Column>
      <Row gap="sm">
        <Icon name="eye-outline" />
        <Text variant="title" role="heading" aria-level={2}>
          What co-hosts see
        </Text>
      </Row>
      <PreviewContent {...props} />
    </Column>
  );
}
