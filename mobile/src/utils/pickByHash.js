/** Picks the same element of `choices` each time for the same `text`. */
export function pickByHash(text, choices) {
  const hash = [...text].reduce(
    (sum, character) => (sum * 31 + character.codePointAt(0)) % 65_521,
    0,
  );
  return choices[hash % choices.length];
}
