import { formatFee } from '../cohost/formatCohost';
import { parseNumber } from '../form/parseNumber';
import { formatList, formatMoney, formatPercent } from '../formatText';
import { joinPitchSentences } from './pitchSentences';

const AMOUNT_PATTERN = /\$ ?\d+(?:,\d{3})*(?:\.\d+)?k?|\d+(?:\.\d+)? ?%/gi;

// A reworded greeting or closing cannot contradict the pitch, so those have no entry.
const TOPIC_BY_SENTENCE_NAME = {
  credentials: 'insurance or openings',
  services: 'services',
  startDate: 'start date',
  fee: 'fee',
  setupFee: 'setup fee',
  cleaning: 'cleaning terms',
  notice: 'notice period',
};

const listAmounts = (text) =>
  (text.match(AMOUNT_PATTERN) ?? []).map((amount) =>
    amount.endsWith('%') ? formatPercent(parseNumber(amount)) : formatMoney(parseNumber(amount)),
  );

/** The dollar amounts and percentages of the text that a fresh draft would not have. */
function findUnmatchedAmounts({ body, sentences }) {
  const draftedAmounts = listAmounts(joinPitchSentences(sentences));
  return [...new Set(listAmounts(body))].filter((amount) => !draftedAmounts.includes(amount));
}

export const listStaleSentenceWarnings = ({ staleSentenceNames, sentences }) =>
  staleSentenceNames
    .filter((name) => name in TOPIC_BY_SENTENCE_NAME)
    .map((name) => {
      const detail = sentences[name]
        ? `It should now say: “${sentences[name]}”`
        : 'It no longer applies.';
      return `Your ${TOPIC_BY_SENTENCE_NAME[name]} changed after you reworded that part. ${detail}`;
    });

export function getAmountWarning(values) {
  const amounts = findUnmatchedAmounts(values);
  return amounts.length > 0
    ? `The text mentions ${formatList(amounts)}. Your fee is ${formatFee(values)}.`
    : undefined;
}

/** Returns a message for each way in which the form's text may disagree with its terms. */
export const listPitchWarnings = (values) =>
  [...listStaleSentenceWarnings(values), getAmountWarning(values)].filter(Boolean);
