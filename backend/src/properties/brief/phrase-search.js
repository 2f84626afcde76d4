import { buildNameKey, tokenizeAddress } from '../../addresses/address-tokens';
import { CAPITALIZED_WORDS } from './vocabulary';

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['’]\p{L}+)*|&/gu;
const POSSESSIVE_PATTERN = /['’]s$/i;
const CAPITALIZED_PATTERN = /^\p{Lu}\p{Ll}/u;
const UPPERCASE_PHRASE_PATTERN = /\p{Lu}{2} \p{Lu}/u;
const SENTENCE_START_PATTERN = /(^|[.!?:\n•*(–—]|\s-)[^\p{L}\p{N}]*$/u;
const TEXT_END_PATTERN = /^[^\p{L}\p{N}]*$/u;
const NAME_PREFIX_PATTERN =
  /\b(i['’]?m|i am|name is|this is|ask for|call|thanks,|mrs?\.?|ms\.?)\s+$/i;
const NAME_SUFFIX_PATTERN = /^,? (and I|area|family|here|lives|owns|PA)\b/;
// Bounds the text that the patterns above scan for each occurrence.
const CONTEXT_LENGTH = 20;
// Shorter names form ordinary words with an "s": "Ha" and "has".
const MIN_PLURALIZED_LENGTH = 4;

const normalizeWord = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .replace('&', 'and')
    .toLowerCase();

/**
 * Returns each word with its offsets. `key` has no letter case, accents or apostrophes, and
 * `expandedKey` also spells out an abbreviation such as "Rd".
 */
export function splitWords(text) {
  return [...text.matchAll(WORD_PATTERN)].map(({ 0: word, index }) => {
    const key = normalizeWord(word);
    const expandedKey = buildNameKey(tokenizeAddress(key));
    return { text: word, key, expandedKey, start: index, end: index + word.length };
  });
}

function isSameWord(word, { key, expandedKey }) {
  if (word.key === `${key}s`) {
    return key.length >= MIN_PLURALIZED_LENGTH || POSSESSIVE_PATTERN.test(word.text);
  }
  return word.expandedKey === expandedKey;
}

function isProperNoun(text, word) {
  if (!CAPITALIZED_PATTERN.test(word.text)) {
    return false;
  }
  const textBefore = text.slice(Math.max(word.start - CONTEXT_LENGTH, 0), word.start);
  const textAfter = text.slice(word.end, word.end + CONTEXT_LENGTH);
  const isSentenceStart = SENTENCE_START_PATTERN.test(textBefore);
  const isSignature = isSentenceStart && TEXT_END_PATTERN.test(textAfter);
  if (isSignature || NAME_PREFIX_PATTERN.test(textBefore)) {
    return true;
  }
  if (CAPITALIZED_WORDS.has(normalizeWord(word.text.replace(POSSESSIVE_PATTERN, '')))) {
    return false;
  }
  return (
    !isSentenceStart || POSSESSIVE_PATTERN.test(word.text) || NAME_SUFFIX_PATTERN.test(textAfter)
  );
}

function listOccurrences(words, phraseWords) {
  const isMatchAt = (index) =>
    phraseWords.length > 0 &&
    index + phraseWords.length <= words.length &&
    phraseWords.every((phraseWord, offset) => isSameWord(words[index + offset], phraseWord));
  return [...words.keys()]
    .filter(isMatchAt)
    .map((index) => words.slice(index, index + phraseWords.length));
}

/**
 * Returns each occurrence of `phrases` in `text`, as written. A phrase that consists only of
 * `ordinaryWords` and numbers counts only where the text uses it as a name.
 */
export function findPhrases(text, phrases, ordinaryWords = new Set()) {
  const words = splitWords(text);
  const getSourceText = (occurrence) => text.slice(occurrence[0].start, occurrence.at(-1).end);
  const isUsedAsName = (occurrence) =>
    UPPERCASE_PHRASE_PATTERN.test(getSourceText(occurrence)) ||
    occurrence.some((word) => isProperNoun(text, word));

  return [...new Set(phrases)].map(splitWords).flatMap((phraseWords) => {
    const isOrdinary = phraseWords.every(({ key }) => ordinaryWords.has(key) || /^\d+$/.test(key));
    return listOccurrences(words, phraseWords)
      .filter((occurrence) => !isOrdinary || isUsedAsName(occurrence))
      .map(getSourceText);
  });
}
