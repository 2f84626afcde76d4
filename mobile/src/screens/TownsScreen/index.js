import { useState } from 'react';
import { SearchBox } from '../../components/form';
import { EmptyState, PagedList, Screen } from '../../components/layout';
import { TextCardListSkeleton } from '../../components/ui';
import { useTownDirectory } from '../../hooks/discovery/useTowns';
import { COVERAGE_TEXT } from '../../utils/region/locations';
import { groupTownsByCounty } from '../../utils/region/townDirectory';
import { CountySection } from './components/CountySection';

export function TownsScreen() {
  const [searchText, setSearchText] = useState('');
  const directoryQuery = useTownDirectory();

  return (
    <Screen title="Towns" query={directoryQuery}>
      <PagedList
        query={directoryQuery}
        items={directoryQuery.data ? groupTownsByCounty(directoryQuery.data, searchText) : []}
        header={
          <SearchBox
            label="Town, county or ZIP code"
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        getItemKey={(group) => group.county}
        renderItem={(group) => <CountySection group={group} />}
        skeleton={<TextCardListSkeleton />}
        emptyState={
          <EmptyState
            subject="signpost"
            title="No town matches that"
            message={COVERAGE_TEXT}
            action={{ label: 'Show all towns', onPress: () => setSearchText('') }}
            isCompact
          />
        }
      />
    </Screen>
  );
}
