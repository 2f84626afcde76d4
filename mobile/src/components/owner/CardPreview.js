import { PropertyCardView } from '../property/PropertyCardView';
import { CardListSkeleton, Column, Icon, Row, Text } from '../ui';
import { LoadErrorNotice } from './LoadErrorNotice';

function PreviewContent({ query, children }) {
  if (query.error) {
    return <LoadErrorNotice title="We couldn’t load the preview" query={query} />;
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
