import { formatTownSummary } from '../cohost/formatCohost';
import { COUNTIES, formatCounty, searchTowns } from '../region/regionData';

/** The `label` and `options` of a ChipGroup for each county with a town that matches. */
export function groupTownOptions(searchText) {
  const towns = searchTowns(searchText);
  return COUNTIES.map((county) => ({
    label: formatCounty(county.name),
    options: towns
      .filter((town) => town.county === county.name)
      .map((town) => ({ value: town.id, label: town.name })),
  })).filter((group) => group.options.length > 0);
}

export function summarizeCountySelection(selectedIds, townCount) {
  if (selectedIds.length === 0) {
    return `${townCount} towns`;
  }
  return selectedIds.length === townCount
    ? `All ${townCount} towns`
    : formatTownSummary(selectedIds);
}
