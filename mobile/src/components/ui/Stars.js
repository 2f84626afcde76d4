import { Icon } from './Icon';
import { Row } from './Stack';

export const STAR_VALUES = [1, 2, 3, 4, 5];

export function Stars({ rating }) {
  return (
    <Row gap="xxs" accessible role="img" aria-label={`${rating} out of 5 stars`}>
      {STAR_VALUES.map((value) => (
        <Icon key={value} name={value <= rating ? 'star' : 'star-outline'} size={15} color="star" />
      ))}
    </Row>
  );
}
