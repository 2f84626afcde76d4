// A cell parser takes non-empty text and returns `{ value }`, or `{ reason }` for the user.
import { plainToInstance } from 'class-transformer';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { UrlField } from '../../common/fields';

dayjs.extend(customParseFormat);

const NUMBER_FORMATS = [
  {
    pattern: /^-?(\d+|[1-9]\d{0,2}(,\d{3})+|[1-9]\d{0,2}( \d{3})+|(?=\.))(\.\d+)?(e[+-]?\d+)?$/i,
    groupSeparator: /[, ]/g,
  },
  { pattern: /^-?(\d+|[1-9]\d{0,2}([. ]\d{3})+),\d+$/, groupSeparator: /[. ]/g },
];
const DOT_GROUPED_PATTERN = /^[1-9]\d?\.\d{3}$/;

const DATE_FORMATS = ['YYYY M D', 'M D YYYY', 'M D YY', 'MMM D YYYY', 'D MMM YYYY', 'D MMM YY'];
const TIME_SUFFIX_PATTERN = /[T ]\d{1,2}:\d{2}.*$/;
const DOTTED_DATE_PATTERN = /^\d{1,2}\.\d/;

export const parseText = (text) => ({ value: text });

class UrlCell {
  @UrlField()
  value;
}

export const parseUrl = (text) => plainToInstance(UrlCell, { value: text });

export function parseNumber(text) {
  const format = NUMBER_FORMATS.find(({ pattern }) => pattern.test(text));
  return format
    ? { value: Number(text.replace(format.groupSeparator, '').replace(',', '.')) }
    : { reason: 'Enter a number.' };
}

/** For a column whose values reach the thousands, where "1.204" has two plausible readings. */
export function parseLargeNumber(text) {
  return DOT_GROUPED_PATTERN.test(text)
    ? {
        reason: `The dot could mark thousands or decimals. Write ${text.replace('.', '')}, or use at most two decimals.`,
      }
    : parseNumber(text);
}

export const parseDollarAmount = (text) =>
  parseLargeNumber(text.replace(/US\$|USD|\$/i, '').trim());

export function parsePercentage(text) {
  const result = parseNumber(text.replace(/ ?%$/, ''));
  const mayBeFraction = !text.endsWith('%') && result.value > 0 && result.value <= 1;
  if (mayBeFraction) {
    const percentage = Number((result.value * 100).toFixed(2));
    return {
      reason: `This could mean ${percentage}% or ${result.value}%. Write it with a % sign.`,
    };
  }
  return result;
}

/** Reads ISO and US dates. A dotted date is refused, because it usually has the day first. */
export function parseDate(text) {
  const normalizedText = text
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(/[-/., ]+/g, ' ')
    .replace(/\b0(?=\d\b)/g, '')
    .replace(/[a-z]{3,}/i, (month) => month[0].toUpperCase() + month.slice(1, 3).toLowerCase());
  const date = dayjs(normalizedText, DATE_FORMATS, true);
  return date.isValid() && !DOTTED_DATE_PATTERN.test(text)
    ? { value: date.format('YYYY-MM-DD') }
    : { reason: 'Enter a date as month/day/year (6/30/2026) or year-month-day (2026-06-30).' };
}

/** @param {object} enumObject A result of defineEnum. */
export function parseEnumValue(text, enumObject) {
  const values = Object.values(enumObject);
  const value = values.find((candidate) => candidate.toLowerCase() === text.toLowerCase());
  return value ? { value } : { reason: `Use one of: ${values.join(', ')}.` };
}
