import { LocationPicker } from '../../../components/region/LocationPicker';
import { Card, ChipGroup, Column, Row, SegmentedControl, Text } from '../../../components/ui';
import { SERVICE_OPTIONS, toOptions } from '../../../constants/labels';
import { ResultType } from '../../../hooks/discovery/useSearchResults';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import {
  SearchTarget,
  setSearchLocation,
  setSearchTarget,
  updateSearchFilters,
  useSearchStore,
} from '../../../stores/searchStore';
import { useStyles } from '../ExploreScreen.styles';
import { CountLine } from './CountLine';
import { FilterButton } from './FilterButton';

const TARGET_OPTIONS = toOptions({
  [SearchTarget.COHOSTS]: 'I need a co-host',
  [SearchTarget.OWNERS]: 'I’m seeking owners',
});

const HEADLINE_BY_TARGET = {
  [SearchTarget.COHOSTS]: 'Find a local co-host',
  [SearchTarget.OWNERS]: 'Find local owners',
};

export function SearchHeader({ results }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { target, location, filters } = useSearchStore();
  const isFilterable = results.type !== ResultType.OWNER_COUNT;

  return (
    <>
      <Text variant="display" role="heading">
        {HEADLINE_BY_TARGET[target]}
        {isLargeText ? ' ' : '\n'}in the Poconos
      </Text>
      <Card style={styles.searchCard}>
        <SegmentedControl
          label="Who are you looking for?"
          options={TARGET_OPTIONS}
          value={target}
          onChange={setSearchTarget}
        />
        <Row>
          <Column isFlexible>
            <LocationPicker location={location} onChange={setSearchLocation} trailing={null} />
          </Column>
          {isFilterable && <FilterButton results={results} />}
        </Row>
      </Card>
      {isFilterable && (
        <ChipGroup
          label="Services"
          options={SERVICE_OPTIONS}
          value={filters.services}
          onChange={(services) => updateSearchFilters({ services })}
          isScrolling
        />
      )}
      <CountLine results={results} townId={location.townId} />
    </>
  );
}
