// Each function returns the substrings of `brief` that disclose one value.
import { parseLocation } from 'parse-address';
import { County } from '../../common/enums';
import region from '../../generated/region.json';
import { findPhrases, splitWords } from './phrase-search';
import { NAME_AFFIXES, NAME_WORDS, RENTAL_WORDS, ROAD_WORDS, TOWN_WORDS } from './vocabulary';

// Listing titles append amenities to the name: "Hemlock Lodge | Hot tub".
const TITLE_SEPARATOR_PATTERN = /[|:,!(•*~–—]|\s-|-\s|\sw\/|\swith\s/i;

// The parser expects the house number first, unlike "Hemlock Farms, 118 Sawkill Rd".
const COMMUNITY_PREFIX_PATTERN = /^\D+(?=\d+\w? \p{L})/u;

// Only such a full name also occurs in prose: "Will Cook" in "guests will cook".
const MODAL_VERB_PATTERN = /^(will|may)\s/i;

// Prose uses these words without meaning the street: "Lake Dr", "Bushkill Rd", "Route 209".
const GENERIC_STREET_WORDS = new Set([
  ...RENTAL_WORDS,
  ...ROAD_WORDS,
  ...region.towns.flatMap((town) => splitWords(town.name).map((word) => word.key)),
]);

const STREET_PREPOSITIONS = ['on', 'off', 'along'];
const ORDINARY_STREET_WORDS = new Set([...NAME_WORDS, ...STREET_PREPOSITIONS]);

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

/** Finds a street's name without its number or type: "on Sawkill", "our Sawkill house". */
function findStreetName(brief, street = '') {
  const keys = splitWords(street).map((word) => word.key);
  if (/\d/.test(street) || keys.every((key) => GENERIC_STREET_WORDS.has(key))) {
    return [];
  }
  const phrases = STREET_PREPOSITIONS.map((preposition) => `${preposition} ${street}`);
  const isDistinctive = keys.some((key) => !ORDINARY_STREET_WORDS.has(key));
  return [
    ...findPhrases(brief, phrases, ORDINARY_STREET_WORDS),
    ...(isDistinctive ? findPhrases(brief, [street], new Set(keys)) : []),
  ];
}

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
  ]
    .filter((parts) => parts.every(Boolean))
    .map((parts) => parts.join(' '));
  return [...findPhrases(brief, phrases), ...findStreetName(brief, street)];
}

export function findTownName(brief, townName) {
  const spellings = [townName, townName.replace('Mountainhome', 'Mountain Home')];
  return findPhrases(brief, spellings, TOWN_WORDS);
}
