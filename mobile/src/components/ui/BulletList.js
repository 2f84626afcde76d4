import { Column, Row } from './Stack';
import { Text } from './Text';

/** @param {{ items: string[] }} props */
export function BulletList({ items }) {
  return (
    <Column gap="xs" role="list">
      {items.map((item) => (
        <Row key={item} gap="sm" align="flex-start" role="listitem">
          <Text color="textSubtle" aria-hidden>
            •
          </Text>
          <Column isFlexible>
            <Text>{item}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
