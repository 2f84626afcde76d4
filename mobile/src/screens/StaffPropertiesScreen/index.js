import { useState } from 'react';
import { SearchBox } from '../../components/form';
import { EmptyState, Screen, ScrollBody } from '../../components/layout';
import { FilterBar } from '../../components/staff/FilterBar';
import { ImportButton } from '../../components/staff/ImportButton';
import { Button } from '../../components/ui';
import { ImportType } from '../../constants/importFormats';
import { RouteName } from '../../constants/routeNames';
import { CreateUnclaimedPropertyLimits } from '../../generated/api-limits';
import { isSearchableAddress } from '../../hooks/property/useClaims';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { UnclaimedResults } from './components/UnclaimedResults';

export function StaffPropertiesScreen() {
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const address = useDebouncedValue(searchText.trim());
  return (
    <Screen
      title="Unclaimed properties"
      headerAction={<ImportButton importType={ImportType.PROPERTIES} />}
      footer={
        <Button
          label="Add a property"
          icon="add"
          onPress={() => navigation.navigate(RouteName.STAFF_NEW_PROPERTY)}
        />
      }
    >
      <FilterBar>
        <SearchBox
          label="Street, town or ZIP code"
          value={searchText}
          onChangeText={setSearchText}
          maxLength={CreateUnclaimedPropertyLimits.addressLine.maxLength}
        />
      </FilterBar>
      {isSearchableAddress(address) ? (
        <UnclaimedResults address={address} />
      ) : (
        <ScrollBody>
          <EmptyState
            subject="cabin"
            title="Find one by its address"
            message="These are the homes that the team has added and no owner has claimed yet."
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
