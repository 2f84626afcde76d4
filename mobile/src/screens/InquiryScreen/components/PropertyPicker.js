import { ErrorState } from '../../../components/layout';
import {
  Button,
  CardListSkeleton,
  Column,
  IconTile,
  Notice,
  OptionCard,
  Section,
  TextButton,
} from '../../../components/ui';
import { useMayHaveConversation } from '../../../hooks/conversation/useInbox';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { sizes } from '../../../theme';
import {
  describeInquiryDisclosure,
  findInquiryRestriction,
} from '../../../utils/conversation/inquiryRules';
import { joinDetails } from '../../../utils/formatText';
import { formatPropertySummary } from '../../../utils/property/formatOwnProperty';

function PropertyOption({ kind, cohost, property, isSelected, onSelect }) {
  const navigation = useAppNavigation();
  const mayHaveConversation = useMayHaveConversation({
    propertyId: property.id,
    cohostId: cohost.id,
  });
  const restriction = findInquiryRestriction(property, cohost, kind);
  const tile = property.isPrivate ? { icon: 'lock-closed', tone: 'private' } : { icon: 'home' };
  const notice = restriction
    ? {
        tone: 'warning',
        message: restriction.message,
        action: {
          label: restriction.fixLabel,
          onPress: () => navigation.navigate(restriction.fixRouteName, { propertyId: property.id }),
        },
      }
    : describeInquiryDisclosure(property, cohost, { mayHaveConversation });

  return (
    <>
      <OptionCard
        title={property.title}
        subtitle={joinDetails(
          property.isPrivate && 'Private',
          restriction?.title ?? formatPropertySummary(property),
        )}
        leading={<IconTile {...tile} size={sizes.touchTarget} />}
        isSelected={isSelected}
        onSelect={onSelect}
      />
      {isSelected && <Notice {...notice} />}
    </>
  );
}

export function PropertyPicker({ query, selection, ...optionProps }) {
  const { selectedProperty, selectProperty, addProperty } = selection;
  const isEmpty = query.items.length === 0;

  if (isEmpty && !query.data) {
    return query.error ? (
      <ErrorState query={query} isCompact />
    ) : (
      <CardListSkeleton cardCount={1} />
    );
  }
  if (isEmpty) {
    return (
      <Section
        title="Start with your property"
        description="Co-hosts need to know its size and town. You can keep it private, and you’ll come right back here."
      >
        <Button label="Add a property" icon="add" onPress={addProperty} />
      </Section>
    );
  }
  return (
    <Section
      title="Which property?"
      accessory={<TextButton label="Add new" onPress={addProperty} />}
    >
      <Column gap="sm" role="radiogroup" aria-label="Property">
        {query.items.map((property) => (
          <PropertyOption
            key={property.id}
            {...optionProps}
            property={property}
            isSelected={property.id === selectedProperty?.id}
            onSelect={() => selectProperty(property.id)}
          />
        ))}
      </Column>
      {query.hasNextPage && (
        <TextButton label="Show more properties" onPress={query.fetchNextPage} />
      )}
    </Section>
  );
}
