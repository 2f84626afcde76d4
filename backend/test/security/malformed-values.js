// Values are wire text, because JSON.stringify and encodeURIComponent cannot produce all of them.
import { isUUID } from 'class-validator';
import fc from 'fast-check';

const NESTING_DEPTH = 10_000;
const PLACEHOLDER = '<malformed value>';
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const WRONG_TYPES = ['null', 'true', '[[null]]', '{"toString":1,"constructor":1,"length":1}'];
const STRINGS = [
  '',
  'a\0b',
  'lone \ud800 surrogate in a sentence',
  "%_\\' & :* (",
  'x'.repeat(5_000),
];
const DATES = ['0000-01-01', '2027-02-30', '9999-12-31', '2027-06-30T23:59:60+23:59'];
const NUMBERS = ['0', '-1', '0.001', '2147483648', '1e999', '"1"'];

const toJsonTexts = (values) => values.map((value) => JSON.stringify(value));

function listStringExamples(validValue) {
  if (isUUID(validValue)) {
    return [NIL_UUID, `${validValue}\0`];
  }
  return /^\d{4}-\d\d-/.test(validValue) ? DATES : STRINGS;
}

/** Returns the boundary cases for a field whose valid value is `validValue`, as JSON text. */
export function listJsonExamples(validValue) {
  if (typeof validValue === 'number') {
    return ['null', ...NUMBERS];
  }
  if (typeof validValue === 'string') {
    return toJsonTexts([null, 1, ...listStringExamples(validValue)]);
  }
  const nestedArrays = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
  const nestedObjects = `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`;
  return [...WRONG_TYPES, '"text"', '[]', '{}', nestedArrays, nestedObjects];
}

/** Returns the boundary cases for a path or query parameter, as URL text. */
export function listUrlExamples(parameterName) {
  if (parameterName === 'limit') {
    return ['-1', '1e30'];
  }
  if (parameterName === 'cursor') {
    const cursors = [1, 2, 3, 4].map((keyLength) =>
      Array(keyLength).fill('9'.repeat(30)).join('\n'),
    );
    return cursors.map((cursor) => Buffer.from(cursor).toString('base64url'));
  }
  return ['%00', '%ED%A0%80', '%25_%5C%27%26:*(', NIL_UUID, `a&${parameterName}=b`];
}

export const jsonTextArbitrary = fc.json({ maxDepth: 2, stringUnit: 'binary' });
export const urlTextArbitrary = fc.string({ unit: 'binary', minLength: 1 }).map(encodeURIComponent);

/** Returns `{ keys, validValue }` for `value` itself and for everything nested in it. */
export function listJsonNodes(value, keys = []) {
  const children = typeof value === 'object' ? Object.entries(value) : [];
  return [
    { keys, validValue: value },
    ...children.flatMap(([key, child]) => listJsonNodes(child, [...keys, key])),
  ];
}

/** Serializes `value` with `jsonText` at the position that `keys` names. */
export function replaceJsonNode(value, keys, jsonText) {
  const container = JSON.parse(JSON.stringify({ root: value }));
  const path = ['root', ...keys];
  path.slice(0, -1).reduce((parent, key) => parent[key], container)[path.at(-1)] = PLACEHOLDER;
  return JSON.stringify(container.root).replace(`"${PLACEHOLDER}"`, () => jsonText);
}
