// Each function returns the substrings of `brief` that disclose one value.
import { parseLocation } from 'parse-address';
import { County } from '../../common/enums';
import region from '../../generated/region.json';
import { findPhrases, splitWords } from './phrase-search';
import { NAME_AFFIXES, NAME_WORDS, RENTAL_WORDS, TOWN_WORDS } from './vocabulary';

// Listing titles append amenities to the name: "Hemlock Lodge | Hot tub".
const TITLE_SEPARATOR_PATTERN = /[|:,!(•*~–—]|\s-|-\s|\sw\/|\swith\s/i;

// The parser expects the house number first, unlike "Hemlock Farms, 118 Sawkill Rd".
const COMMUNITY_PREFIX_PATTERN = /^\D+(?=\d+\w? \p{L})/u;

// Only such a full name also occurs in prose: "Will Cook" in "guests will cook".
const MODAL_VERB_PATTERN = /^(will|may)\s/i;

const COMPOUND_LOCATION_PATTERN = new RegExp(
  [
    ...region.towns.map((town) => town.name).filter((name) => name.includes(' ')),
    ...Object.values(County).map((county) => `${county} County`),
  ].join('|'),
  'gi',
);

export function findOwnerName(brief, ownerName) {
  const nameParts = splitWords(ownerName)
    .filter(({ key }) => key.length > 1 && !NAME_AFFIXES.has(key))
    .map((word) => word.text);
  const fullNames = nameParts.length > 1 ? [ownerName] : [];
  // An owner named Jim or Wayne can write "Jim Thorpe" or "Wayne County".
  const briefWithoutLocations = brief.replace(COMPOUND_LOCATION_PATTERN, 'location');
  return [
    ...findPhrases(brief, fullNames, MODAL_VERB_PATTERN.test(ownerName) ? NAME_WORDS : new Set()),
    ...findPhrases(briefWithoutLocations, nameParts, NAME_WORDS),
  ];
}

export function findTitle(brief, title) {
  const [name] = title.replace(/^the\s+/i, '').split(TITLE_SEPARATOR_PATTERN);
  return findPhrases(brief, [title, name], RENTAL_WORDS);
}

/** A street's name counts with its number or its type. Alone it can be any word: "Lake", "Main". */
export function findStreetAddress(brief, addressLine) {
  const address = addressLine.replace(COMMUNITY_PREFIX_PATTERN, '');
  const { number, prefix, street, type } = parseLocation(address) ?? {};
  const phrases = [
    [number && address.split(',')[0]],
    [number, prefix, street, type],
    [number, prefix, street],
    [number, street, type],
    [number, street],
    [street, type],
  ];
  return findPhrases(
    brief,
    phrases.filter((parts) => parts.every(Boolean)).map((parts) => parts.join(' ')),
  );
}

export function findTownName(brief, townName) {
  const spellings = [townName, townName.replace('Mountainhome', 'Mountain Home')];
  return findPhrases(brief, spellings, TOWN_WORDS);
}
