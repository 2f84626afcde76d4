/** Keeps a short phrase on one line, with no-break spaces. */
export const preventLineBreaks = (text) => text.replaceAll(' ', '\u00A0');
