// The loading states, each in the shape of the content that replaces it.
import { sizes } from '../../theme';
import { Card } from './Card';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { Column, Row } from './Stack';

const renderRepeated = (count, renderItem) =>
  Array.from({ length: count }, (value, index) => renderItem(index));

const TitleLines = (columnProps) => (
  <Column gap="sm" {...columnProps}>
    <SkeletonBlock width="70%" height={16} />
    <SkeletonBlock width="45%" />
  </Column>
);

export function CardListSkeleton({ cardCount = 4 }) {
  return (
    <Skeleton>
      {renderRepeated(cardCount, (index) => (
        <Card key={index}>
          <Row>
            <SkeletonBlock width={52} height={52} />
            <TitleLines isFlexible />
          </Row>
          <SkeletonBlock width="60%" height={22} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function PhotoCardListSkeleton() {
  return (
    <Skeleton>
      {renderRepeated(3, (index) => (
        <Card key={index}>
          <SkeletonBlock height={150} />
          <TitleLines />
        </Card>
      ))}
    </Skeleton>
  );
}

export function TextCardListSkeleton() {
  return (
    <Skeleton>
      {renderRepeated(6, (index) => (
        <Card key={index}>
          <TitleLines />
        </Card>
      ))}
    </Skeleton>
  );
}

export function PhotoGridSkeleton() {
  return (
    <Skeleton>
      <TitleLines />
      <SkeletonBlock height={218} />
      <Row gap="sm">
        {renderRepeated(2, (index) => (
          <Column key={index} isFlexible>
            <SkeletonBlock height={142} />
          </Column>
        ))}
      </Row>
    </Skeleton>
  );
}

export function FormSkeleton() {
  return (
    <Skeleton gap="xl">
      {renderRepeated(5, (index) => (
        <Column key={index} gap="sm">
          <SkeletonBlock width="35%" />
          <SkeletonBlock height={sizes.control} />
        </Column>
      ))}
    </Skeleton>
  );
}

function DetailSkeleton({ imageWidth, imageHeight }) {
  return (
    <Skeleton gap="xl">
      <SkeletonBlock width={imageWidth} height={imageHeight} />
      <Column gap="sm">
        <SkeletonBlock width="70%" height={28} />
        <SkeletonBlock width="50%" />
      </Column>
      <SkeletonBlock height={78} />
      <Column gap="sm">
        <SkeletonBlock width="40%" height={20} />
        <SkeletonBlock />
        <SkeletonBlock />
        <SkeletonBlock width="60%" />
      </Column>
    </Skeleton>
  );
}

export const PropertySkeleton = () => <DetailSkeleton imageHeight={210} />;

export const ProfileSkeleton = () => <DetailSkeleton imageWidth={72} imageHeight={72} />;
