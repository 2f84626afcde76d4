import { formatList } from '../formatText';
import { COUNTIES, formatCounty, getTown, searchTowns } from './regionData';

/**
 * A town, a county or, when empty, the whole region. Its fields are the API's filter parameters.
 *
 * @typedef {{ townId?: string, county?: string }} Location
 */

const COUNTY_NAMES = COUNTIES.map((county) => county.name);

export const COVERAGE_TEXT = `Pinekey covers ${formatList(COUNTY_NAMES)} counties.`;

/** @param {Location} location */
export function describeLocation({ townId, county }) {
  if (townId) {
    const town = getTown(townId);
    return { title: town.name, subtitle: formatCounty(town.county) };
  }
  return county
    ? { title: formatCounty(county), subtitle: 'Every town in the county' }
    : { title: 'All of the Poconos', subtitle: formatList(COUNTY_NAMES) };
}

/** @returns {Location[]} */
export function searchLocations(searchText) {
  const prefix = searchText.trim().toLowerCase();
  const counties = COUNTY_NAMES.filter((name) =>
    formatCounty(name).toLowerCase().startsWith(prefix),
  ).map((county) => ({ county }));
  if (prefix === '') {
    return [{}, ...counties];
  }
  return [...counties, ...searchTowns(searchText).map((town) => ({ townId: town.id }))];
}
