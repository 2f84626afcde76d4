import { Avatar, Button, Caption, Column, Divider, Row, Text } from '../../../components/ui';
import { useRevealEnding } from '../../../hooks/conversation/useReveal';

export function RevealRow({ property }) {
  const { confirmRevealEnd, isEnding } = useRevealEnding(property);
  const { businessName, logoUrl } = property.revealedCohost;
  return (
    <>
      <Divider />
      <Row>
        <Avatar name={businessName} imageUrl={logoUrl} size={44} />
        <Column gap="none" isFlexible>
          <Text weight="semibold">Revealed to {businessName}</Text>
          <Caption>They see the full property and your name.</Caption>
        </Column>
      </Row>
      <Button
        label="End reveal"
        variant="secondary"
        isCompact
        isLoading={isEnding}
        onPress={confirmRevealEnd}
      />
    </>
  );
}
