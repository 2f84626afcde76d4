// Keeps an edited pitch in agreement with its terms without losing the edits.
import { joinPitchSentences, listParagraphSentenceNames } from './pitchSentences';

/**
 * @typedef {object} PitchText
 * @property {string} body The text as the co-host edited it.
 * @property {Record<string, string>} sentences The drafted sentences that it is based on.
 * @property {string[]} staleSentenceNames Changed sentences that the co-host has to check.
 */

// A function as the replacement keeps the `$` of an amount literal.
const replaceText = (body, oldText, newText) => body.replace(oldText, () => newText);

/** Puts a sentence beside an unedited one of its paragraph, or returns undefined without one. */
function insertSentence(body, sentences, name) {
  const names = listParagraphSentenceNames(name);
  const listUnedited = (someNames) =>
    someNames.map((other) => sentences[other]).filter((text) => text && body.includes(text));
  const previous = listUnedited(names.slice(0, names.indexOf(name))).at(-1);
  const [next] = listUnedited(names.slice(names.indexOf(name) + 1));
  if (previous) {
    return replaceText(body, previous, `${previous} ${sentences[name]}`);
  }
  return next && replaceText(body, next, `${sentences[name]} ${next}`);
}

/** Replaces or removes a sentence, or returns undefined when the co-host has reworded it. */
function replaceSentence(body, oldSentence, newSentence) {
  const candidates = newSentence
    ? [oldSentence]
    : [` ${oldSentence}`, `${oldSentence} `, oldSentence];
  const oldText = candidates.find((text) => body.includes(text));
  return oldText && replaceText(body, oldText, newSentence);
}

/** @returns {PitchText} */
export const createPitchText = (sentences) => ({
  body: joinPitchSentences(sentences),
  sentences,
  staleSentenceNames: [],
});

/**
 * A three-way merge of newly drafted `sentences` into an edited text.
 *
 * @param {PitchText} text
 * @returns {PitchText}
 */
export function revisePitchText(text, sentences) {
  if (text.body.trim() === '') {
    return createPitchText(sentences);
  }
  const changedNames = Object.keys(sentences).filter(
    (name) => sentences[name] !== text.sentences[name],
  );
  // Insertions come last, so that they can find the sentences that were just replaced.
  const replacedNames = changedNames.filter((name) => text.sentences[name]);
  const insertedNames = changedNames.filter((name) => !text.sentences[name]);
  const staleNames = new Set(text.staleSentenceNames);
  let { body } = text;

  for (const name of [...replacedNames, ...insertedNames]) {
    const revisedBody = text.sentences[name]
      ? replaceSentence(body, text.sentences[name], sentences[name])
      : insertSentence(body, sentences, name);
    if (revisedBody === undefined) {
      staleNames.add(name);
    }
    body = revisedBody ?? body;
  }
  return { body, sentences, staleSentenceNames: [...staleNames] };
}
