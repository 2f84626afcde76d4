import { searchLocations } from './locations';

/**
 * Groups the towns that match `searchText` by county. A county's name matches all of its towns.
 *
 * @param {import('../../generated/api-types').TownDirectoryDto} directory
 */
export function groupTownsByCounty(directory, searchText) {
  const locations = searchLocations(searchText);
  const towns = directory.items.filter((town) =>
    locations.some(({ townId, county }) => townId === town.id || county === town.county),
  );
  return directory.counties
    .map((counts) => ({ ...counts, towns: towns.filter((town) => town.county === counts.county) }))
    .filter((group) => group.towns.length > 0);
}
