import region from '../../generated/region.json';

export const TOWNS = region.towns;
export const COUNTIES = region.counties;

const WORD_BY_ABBREVIATION = new Map([
  ['mt', 'mount'],
  ['lk', 'lake'],
]);
const STATE_SUFFIX_PATTERN = /,\s*(pa|pennsylvania)\b|\s(pa|pennsylvania)(?=\s*\d*\s*$)/i;

const townById = new Map(TOWNS.map((town) => [town.id, town]));
const splitWords = (text) =>
  text
    .toLowerCase()
    .replace(/['’]/g, '')
    .match(/[a-z0-9]+/g) ?? [];

export const getTown = (townId) => townById.get(townId);

export const getCounty = (countyName) => COUNTIES.find((county) => county.name === countyName);

export const formatCounty = (countyName) => `${countyName} County`;

/** Finds towns by the start of their words or ZIP codes, forgiving case, "Mt." and ", PA". */
export function searchTowns(searchText) {
  const searchWords = splitWords(searchText.replace(STATE_SUFFIX_PATTERN, ' ')).map(
    (word) => WORD_BY_ABBREVIATION.get(word) ?? word,
  );
  return TOWNS.filter((town) => {
    const townWords = [...splitWords(town.name), ...town.zips];
    return searchWords.every((searchWord) => townWords.some((word) => word.startsWith(searchWord)));
  });
}
