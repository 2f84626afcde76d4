import { tokenizeAddress, WORD_BY_ABBREVIATION } from '../addresses/address-tokens';
import { parseAddressLine } from '../addresses/parse-address-line';

/** A number is a prefix only while it is the last token, so "11 Sawkill" does not match 118. */
function buildTerm({ text, word }, index, tokens) {
  const isLastToken = index === tokens.length - 1;
  // The last token may be incomplete: "Roa" must match "Rd".
  const abbreviations = [...WORD_BY_ABBREVIATION]
    .filter(([, fullWord]) => fullWord === word || (isLastToken && fullWord.startsWith(text)))
    .map(([abbreviation]) => abbreviation);
  const lexemes = [word, ...abbreviations].map((spelling) => `'${spelling}'`);
  if (isLastToken || !/^\d+$/.test(text)) {
    lexemes.push(`'${text}':*`);
  }
  return `(${lexemes.join(' | ')})`;
}

/** Omits the state, county and ZIP after a street or town, since a stored address may lack them. */
function listSearchTokens(address) {
  const { street, town, zip } = parseAddressLine(address);
  // `street` has its abbreviations expanded, but "118 S" may be the start of "118 Sawkill".
  const typedTokenByWord = new Map(tokenizeAddress(address).map((token) => [token.word, token]));
  const streetTokens = tokenizeAddress(street).map(
    (token) => typedTokenByWord.get(token.word) ?? token,
  );
  const tokens = [...streetTokens, ...tokenizeAddress(town?.name ?? '')];
  return tokens.length > 0 ? tokens : tokenizeAddress(zip ?? address);
}

/**
 * Converts a partial address into a tsquery that requires every token, or null if it has none.
 * A token holds no quote or backslash, so it needs no escaping.
 */
export const buildAddressQuery = (address) =>
  listSearchTokens(address).map(buildTerm).join(' & ') || null;
