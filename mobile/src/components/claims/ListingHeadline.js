import { Caption, Column, IconTile, Row, Text } from '../ui';

/** A listing that can no longer be claimed has no title, so its address takes that line. */
export function ListingHeadline({ listing: { title, addressLine }, trailing }) {
  return (
    <Row>
      <IconTile icon="home-outline" />
      <Column gap="xxs" isFlexible>
        <Text variant="heading">{title ?? addressLine}</Text>
        {title !== null && <Caption>{addressLine}</Caption>}
      </Column>
      {trailing}
    </Row>
  );
}
