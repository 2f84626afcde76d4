const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });
const centsFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export const formatNumber = (value) => numberFormat.format(value);

/** `$650`, `$32.50` */
export const formatMoney = (value) =>
  Number.isInteger(value) ? `$${formatNumber(value)}` : centsFormat.format(value);

export const formatPercent = (value) => `${formatNumber(value)}%`;

/** `1 opening`, `2 openings` */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

/** `a, b and c` */
export const formatList = (words) =>
  words.length <= 1 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;

/** `a · b`, without the parts that are empty. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Keeps a short phrase on one line, with no-break spaces. */
export const preventLineBreaks = (text) => text.replaceAll(' ', '\u00A0');
