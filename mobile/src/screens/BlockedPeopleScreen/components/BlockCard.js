import { Avatar, Button, Caption, Card, Column, Row, Text } from '../../../components/ui';
import { useUnblock } from '../../../hooks/account/useBlocks';
import { formatDate } from '../../../utils/formatDate';
import { joinDetails } from '../../../utils/formatText';

export function BlockCard({ block }) {
  const { confirmUnblock, isPending } = useUnblock(block);
  return (
    <Card>
      <Row>
        <Avatar name={block.name} />
        <Column gap="xxs" isFlexible>
          <Text variant="heading">{block.name}</Text>
          <Caption>
            {joinDetails(block.propertyLabel, `Blocked ${formatDate(block.createdAt)}`)}
          </Caption>
        </Column>
      </Row>
      <Button
        label="Unblock"
        aria-label={`Unblock ${block.name}`}
        variant="secondary"
        isCompact
        isLoading={isPending}
        onPress={confirmUnblock}
      />
    </Card>
  );
}
