import region from '../generated/region.json';
import { buildNameKey, buildStreetKey, tokenizeAddress } from './address-tokens';
import { AREA_BY_ZIP, REGION_STATE_CODE } from './postal-areas';

const MAX_NAME_TOKEN_COUNT = 4;
const ZIP_PATTERN = /^(\d{5})([- ]?\d{4})?$/;
const NUMBER_LABELS = new Set(['box', 'building', 'cabin', 'lot', 'route', 'site', 'unit']);
const NAME_PREFIXES = new Set(['new', 'old', 'upper', 'lower']);
const DIRECTIONS = new Set(['north', 'south', 'east', 'west']);
// Each of these also ends a street address: "Ct" for Court, "NE" for Northeast.
const AMBIGUOUS_STATE_CODES = new Set(['al', 'co', 'ct', 'fl', 'la', 'mt', 'ne', 'wy']);
const STREET_TYPES = new Set([
  'avenue',
  'boulevard',
  'drive',
  'highway',
  'lane',
  'road',
  'route',
  'street',
  'turnpike',
]);

const indexByName = (entries) =>
  new Map(entries.map(([name, value]) => [buildNameKey(tokenizeAddress(name)), value]));

const COUNTRY_INDEX = indexByName(
  ['US', 'U.S.', 'USA', 'U.S.A.', 'United States', 'United States of America'].map((name) => [
    name,
    'US',
  ]),
);
const COUNTY_INDEX = indexByName(region.countyNames.map((name) => [`${name} County`, name]));
const STATE_INDEX = indexByName(
  region.states.flatMap(({ code, name }) =>
    [code, [...code].join('.'), name].map((spelling) => [spelling, code]),
  ),
);
const TOWN_INDEX = indexByName([
  ...region.outsideTownNames.map((name) => [name, { id: null, name }]),
  ...region.towns.map(({ id, name }) => [name, { id, name }]),
]);

const hasDigit = (token) => /\d/.test(token.text);

/** Finds the longest name that ends `tokens`. `prefix` is the rest of the name's segment. */
function matchName(tokens, nameIndex) {
  const firstIndex = Math.max(tokens.length - MAX_NAME_TOKEN_COUNT, 0);
  const { segmentIndex } = tokens.at(-1);
  const isInLastSegment = (token) => token.segmentIndex === segmentIndex;
  for (let startIndex = firstIndex; startIndex < tokens.length; startIndex += 1) {
    const value =
      isInLastSegment(tokens[startIndex]) && nameIndex.get(buildNameKey(tokens.slice(startIndex)));
    if (value) {
      return { value, startIndex, prefix: tokens.slice(0, startIndex).filter(isInLastSegment) };
    }
  }
  return null;
}

function matchZip(tokens, { town }) {
  const startIndex = tokens.length - 1;
  const value = tokens[startIndex].text.match(ZIP_PATTERN)?.[1];
  const isHouseNumber = startIndex === 0 && town;
  const isLabeledNumber = NUMBER_LABELS.has(tokens.at(-2)?.word);
  return value && !isHouseNumber && !isLabeledNumber ? { value, startIndex } : null;
}

/** True in "12 Milford", "12 N Delaware" and "5 Main St New Milford". */
function isPartOfLongerName({ prefix }) {
  const isHouseNumberOnly = prefix.every((token) => hasDigit(token) || DIRECTIONS.has(token.word));
  const followsZip = prefix[0]?.segmentIndex > 0 && ZIP_PATTERN.test(prefix.at(-1).text);
  return (
    prefix.length > 0 && !followsZip && (isHouseNumberOnly || NAME_PREFIXES.has(prefix.at(-1).word))
  );
}

function matchTown(tokens) {
  const match = matchName(tokens, TOWN_INDEX);
  if (!match || isPartOfLongerName(match)) {
    return null;
  }
  // Outside towns include ordinary words, such as the last one of "12 Eagle Point".
  const lastPrefixToken = match.prefix.at(-1);
  const isAfterStreet =
    !lastPrefixToken || hasDigit(lastPrefixToken) || STREET_TYPES.has(lastPrefixToken.word);
  return match.value.id || isAfterStreet ? match : null;
}

function matchState(tokens, { town, zip }) {
  const match = town ? null : matchName(tokens, STATE_INDEX);
  if (!match || isPartOfLongerName(match)) {
    return null;
  }
  // "12 Oak Rd in 18337" is not in Indiana.
  const contradictsZip = AREA_BY_ZIP.has(zip) && match.value !== REGION_STATE_CODE;
  const isAmbiguous =
    (contradictsZip || AMBIGUOUS_STATE_CODES.has(match.value.toLowerCase())) &&
    match.prefix.length > 0;
  return !isAmbiguous || matchTown(tokens.slice(0, match.startIndex)) ? match : null;
}

// `town` precedes `stateCode` because "Shawnee on Delaware" ends in a state's name.
const MATCHERS = Object.entries({
  country: (tokens) => matchName(tokens, COUNTRY_INDEX),
  zip: matchZip,
  county: (tokens) => matchName(tokens, COUNTY_INDEX),
  town: matchTown,
  stateCode: matchState,
});

function parseTokens(tokens, components) {
  for (const [name, matchComponent] of MATCHERS) {
    const match = tokens.length > 0 && !components[name] && matchComponent(tokens, components);
    if (match) {
      return parseTokens(tokens.slice(0, match.startIndex), { ...components, [name]: match.value });
    }
  }
  return { ...components, street: buildStreetKey(tokens) };
}

/**
 * Reads an address from its end and stops at the street, so neither a five-digit house number nor
 * a street named after a town is read as the location. `town.id` is null for a Pennsylvania town
 * outside the region. `street` is normalized for comparison.
 *
 * @returns {{ street: string, town?: { id: string|null, name: string }, county?: string,
 *   stateCode?: string, zip?: string }}
 */
export function parseAddressLine(addressLine) {
  const tokens = tokenizeAddress(addressLine);
  const zipIndex = tokens.findIndex(
    (token, index) =>
      STATE_INDEX.get(tokens[index - 1]?.word) === REGION_STATE_CODE &&
      ZIP_PATTERN.test(token.text),
  );
  if (zipIndex === -1) {
    return parseTokens(tokens, {});
  }
  // A unit, a county or the country can follow "PA 18337".
  const suffix = parseTokens(tokens.slice(zipIndex + 1), {});
  const address = parseTokens(tokens.slice(0, zipIndex + 1), { county: suffix.county });
  return { ...address, street: `${address.street} ${suffix.street}`.trim() };
}
