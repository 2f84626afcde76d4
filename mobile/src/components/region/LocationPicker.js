import { useState } from 'react';
import { View } from 'react-native';
import { COVERAGE_TEXT, describeLocation, searchLocations } from '../../utils/region/locations';
import { SearchBox } from '../form';
import { Icon, ListRow, Sheet, Text } from '../ui';

function LocationResults({ onSelect }) {
  const [searchText, setSearchText] = useState('');
  const locations = searchLocations(searchText);
  return (
    <>
      <SearchBox
        label="Town, county or ZIP code"
        value={searchText}
        onChangeText={setSearchText}
        onSubmitEditing={() => locations.length > 0 && onSelect(locations[0])}
      />
      <View>
        {locations.map((location) => {
          const { title, subtitle } = describeLocation(location);
          return (
            <ListRow
              key={title}
              label={title}
              title={title}
              subtitle={subtitle}
              icon={location.townId ? 'location-outline' : 'map-outline'}
              trailing={null}
              onPress={() => onSelect(location)}
            />
          );
        })}
        {locations.length === 0 && (
          <Text color="textSubtle">No place matches that. {COVERAGE_TEXT}</Text>
        )}
      </View>
    </>
  );
}

/**
 * A row that shows the chosen place and opens a type-ahead sheet.
 *
 * @param {{ location: import('../../utils/region/locations').Location, onChange: Function }} props
 */
export function LocationPicker({ location, onChange, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, subtitle } = describeLocation(location);

  function selectLocation(selectedLocation) {
    setIsOpen(false);
    onChange(selectedLocation);
  }

  return (
    <>
      <ListRow
        label={`Where: ${title}`}
        title={title}
        subtitle={subtitle}
        leading={<Icon name="location" size={22} color="brand" />}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Where?" isFullHeight>
        <LocationResults onSelect={selectLocation} />
      </Sheet>
    </>
  );
}
