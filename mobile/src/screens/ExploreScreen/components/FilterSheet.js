import {
  Button,
  Caption,
  ChipGroup,
  Column,
  Row,
  Sheet,
  Text,
  TextButton,
  ToggleRow,
} from '../../../components/ui';
import { FEE_MODEL_OPTIONS, SERVICE_OPTIONS } from '../../../constants/labels';
import { ResultType } from '../../../hooks/discovery/useSearchResults';
import {
  clearSearchFilters,
  updateSearchFilters,
  useSearchStore,
} from '../../../stores/searchStore';

const BOOLEAN_FILTERS = [
  { name: 'insured', title: 'Insured', subtitle: 'Our team has seen their certificate' },
  { name: 'verified', title: 'Verified', subtitle: 'Our team has checked their ratings' },
  { name: 'hasCapacity', title: 'Has openings', subtitle: 'Can take on another home now' },
];

function ChipFilter({ description, ...chipGroupProps }) {
  return (
    <Column gap="sm">
      <Column gap="none">
        <Text variant="heading">{chipGroupProps.label}</Text>
        {description && <Caption>{description}</Caption>}
      </Column>
      <ChipGroup {...chipGroupProps} />
    </Column>
  );
}

function CohostFilters({ filters }) {
  const toggleFeeModel = (feeModel) =>
    updateSearchFilters({ feeModel: feeModel === filters.feeModel ? null : feeModel });

  return (
    <>
      <ChipFilter
        label="Fee model"
        options={FEE_MODEL_OPTIONS}
        value={filters.feeModel}
        onChange={toggleFeeModel}
      />
      <Column gap="none">
        {BOOLEAN_FILTERS.map(({ name, ...rowProps }) => (
          <ToggleRow
            key={name}
            value={filters[name]}
            onChange={(value) => updateSearchFilters({ [name]: value })}
            {...rowProps}
          />
        ))}
      </Column>
    </>
  );
}

/** Each change applies at once, so the button shows the count of the list behind the sheet. */
export function FilterSheet({ results, isOpen, onClose }) {
  const filters = useSearchStore((state) => state.filters);
  const isCohostSearch = results.type === ResultType.COHOSTS;

  const footer = (
    <Row gap="xxl">
      <TextButton
        label="Clear all"
        isDisabled={results.filterCount === 0}
        onPress={clearSearchFilters}
      />
      <Button label={`Show ${results.countText ?? 'results'}`} isFlexible onPress={onClose} />
    </Row>
  );

  return (
    <Sheet title="Filters" isOpen={isOpen} onClose={onClose} footer={footer}>
      <ChipFilter
        label="Services"
        description={
          isCohostSearch
            ? 'Co-hosts who offer all of your picks'
            : 'Owners who need any of your picks'
        }
        options={SERVICE_OPTIONS}
        value={filters.services}
        onChange={(services) => updateSearchFilters({ services })}
      />
      {isCohostSearch && <CohostFilters filters={filters} />}
    </Sheet>
  );
}
