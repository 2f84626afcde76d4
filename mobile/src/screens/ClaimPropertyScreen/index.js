import { useState } from 'react';
import { View } from 'react-native';
import { ClaimSheet } from '../../components/claims/ClaimSheet';
import { OwnClaims } from '../../components/claims/OwnClaims';
import { SearchBox } from '../../components/form';
import { Screen, ScrollBody } from '../../components/layout';
import { CreateUnclaimedPropertyLimits } from '../../generated/api-limits';
import { isSearchableAddress } from '../../hooks/property/useClaims';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useStyles } from './ClaimPropertyScreen.styles';
import { ClaimSteps } from './components/ClaimSteps';
import { ListingResults } from './components/ListingResults';

export function ClaimPropertyScreen() {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const address = useDebouncedValue(searchText.trim());
  const [sheet, setSheet] = useState({ isOpen: false });
  const closeSheet = () => setSheet({ ...sheet, isOpen: false });

  function openSheet({ id, title, addressLine }) {
    setSheet({ claim: { propertyId: id, title, addressLine }, isOpen: true });
  }

  function showOwnClaims() {
    closeSheet();
    setSearchText('');
  }

  return (
    <Screen title="Claim a property">
      <View style={styles.search}>
        <SearchBox
          label="Search by address"
          value={searchText}
          onChangeText={setSearchText}
          autoComplete="street-address"
          maxLength={CreateUnclaimedPropertyLimits.addressLine.maxLength}
        />
      </View>
      {isSearchableAddress(searchText) && isSearchableAddress(address) ? (
        <ListingResults address={address} onSelect={openSheet} />
      ) : (
        <ScrollBody gap="xxl">
          <OwnClaims includesApproved />
          <ClaimSteps />
        </ScrollBody>
      )}
      <ClaimSheet {...sheet} onClose={closeSheet} onSubmitted={showOwnClaims} />
    </Screen>
  );
}
