import { buildNameKey, tokenizeAddress } from '../../addresses/address-tokens';
import { CAPITALIZED_WORDS } from './vocabulary';

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['’]\p{L}+)*|&/gu;
const POSSESSIVE_PATTERN = /['’]s$/i;
const CAPITALIZED_PATTERN = /^\p{Lu}\p{Ll}/u;
const SENTENCE_START_PATTERN = /(^|[.!?:\n•*(–—]|\s-)[^\p{L}\p{N}]*$/u;
const TEXT_END_PATTERN = /^[^\p{L}\p{N}]*$/u;
const NAME_PREFIX_PATTERN =
  /\b(i['’]?m|i am|name is|this is|ask for|call|thanks,|mrs?\.?|ms\.?)\s+$/i;
const NAME_SUFFIX_PATTERN = /^,? (and I|area|family|here|PA)\b/;
// Shorter names form ordinary words with an "s": "Ha" and "has".
const MIN_PLURALIZED_LENGTH = 4;

const normalizeWord = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .replace('&', 'and')
    .toLowerCase();

const expandAbbreviation = (key) => buildNameKey(tokenizeAddress(key));

/** Returns each word with its offsets, and a `key` without letter case, accents or apostrophes. */
export const splitWords = (text) =>
  [...text.matchAll(WORD_PATTERN)].map(({ 0: word, index }) => ({
    text: word,
    key: normalizeWord(word),
    start: index,
    end: index + word.length,
  }));

function isSameWord(word, { key }) {
  const allowsSuffix = POSSESSIVE_PATTERN.test(word.text) || key.length >= MIN_PLURALIZED_LENGTH;
  return (
    expandAbbreviation(word.key) === expandAbbreviation(key) ||
    (allowsSuffix && word.key === `${key}s`)
  );
}

function isProperNoun(text, word) {
  if (!CAPITALIZED_PATTERN.test(word.text)) {
    return false;
  }
  const textBefore = text.slice(0, word.start);
  const textAfter = text.slice(word.end);
  if (NAME_PREFIX_PATTERN.test(textBefore)) {
    return true;
  }
  if (SENTENCE_START_PATTERN.test(textBefore)) {
    const isSignature = TEXT_END_PATTERN.test(textAfter);
    const isPossessive =
      POSSESSIVE_PATTERN.test(word.text) && !CAPITALIZED_WORDS.has(word.key.slice(0, -1));
    return isSignature || isPossessive || NAME_SUFFIX_PATTERN.test(textAfter);
  }
  return !CAPITALIZED_WORDS.has(word.key);
}

/**
 * Returns each occurrence of `phrase` in `text`, as written. When every word of `phrase` is in
 * `ordinaryWords`, an occurrence counts only where the text uses it as a proper noun.
 */
export function findPhrase(text, phrase, ordinaryWords = new Set()) {
  const phraseWords = splitWords(phrase);
  const isOrdinary = phraseWords.every(({ key }) => ordinaryWords.has(key) || /^\d+$/.test(key));
  const words = splitWords(text);
  return words
    .map((word, index) => words.slice(index, index + phraseWords.length))
    .filter((slice) => slice.length > 0 && slice.length === phraseWords.length)
    .filter((slice) => slice.every((word, index) => isSameWord(word, phraseWords[index])))
    .filter((slice) => !isOrdinary || slice.some((word) => isProperNoun(text, word)))
    .map((slice) => text.slice(slice[0].start, slice.at(-1).end));
}
