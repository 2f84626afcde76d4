const NUMBER_PATTERN = /^\$?\s*((?:\d{1,3}(?:[, ]\d{3})+|\d+)(?:\.\d*)?|\.\d+)\s*(k|%)?$/i;

/**
 * Reads a number as people type it: `$64,000`, `64k`, `18%`, `2.5`.
 * Returns null for blank text, and NaN for anything unclear, such as `2,5`.
 */
export function parseNumber(text) {
  if (text.trim() === '') {
    return null;
  }
  const [, digits, suffix] = NUMBER_PATTERN.exec(text.trim()) ?? [];
  if (!digits) {
    return NaN;
  }
  const exponent = suffix?.toLowerCase() === 'k' ? 3 : 0;
  return Number(`${digits.replace(/[, ]/g, '')}e${exponent}`);
}
