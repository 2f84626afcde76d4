export const WORD_BY_ABBREVIATION = new Map(
  Object.entries({
    north: ['n'],
    south: ['s', 'so'],
    east: ['e'],
    west: ['w'],
    mount: ['mt'],
    mountain: ['mtn'],
    lake: ['lk'],
    center: ['ctr', 'centre'],
    avenue: ['av', 'ave'],
    boulevard: ['blvd'],
    circle: ['cir'],
    court: ['ct'],
    drive: ['dr'],
    highway: ['hwy'],
    lane: ['ln'],
    parkway: ['pkwy'],
    place: ['pl'],
    road: ['rd'],
    route: ['rt', 'rte', 'sr'],
    street: ['st'],
    terrace: ['ter', 'terr'],
    trail: ['trl'],
    turnpike: ['tpke'],
    unit: ['#', 'apt', 'apartment', 'ste', 'suite'],
    pennsylvania: ['penna'],
    county: ['co', 'cty'],
  }).flatMap(([word, abbreviations]) => abbreviations.map((abbreviation) => [abbreviation, word])),
);

const TOKEN_PATTERN = /#|\d{5}[- ]\d{4}\b|[\p{L}\p{N}]+/gu;

/**
 * Splits an address into lowercase tokens. `word` is `text` with its abbreviation expanded.
 * A segment is the text between commas or line breaks.
 *
 * @returns {Array<{ text: string, word: string, segmentIndex: number }>}
 */
export function tokenizeAddress(addressLine) {
  const segments = addressLine
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[,;\n]/);
  const tokens = [];
  segments.forEach((segment, segmentIndex) => {
    for (const text of segment.match(TOKEN_PATTERN) ?? []) {
      tokens.push({ text, word: WORD_BY_ABBREVIATION.get(text) ?? text, segmentIndex });
    }
  });
  return tokens;
}

/** Omits spaces, so that "Mountain Home" equals "Mountainhome" and "P.A." equals "PA". */
export const buildNameKey = (tokens) => tokens.map((token) => token.word).join('');

/** "State Route 590, Apt #2" equals "Rt 590 #2". */
export const buildStreetKey = (tokens) =>
  tokens
    .map((token) => token.word)
    .join(' ')
    .replace(/\b(state|pa|us) route\b/, 'route')
    .replace('unit unit', 'unit');
