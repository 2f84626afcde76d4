// Checks of form values against the limits in generated/api-limits.js.
// Each returns the message to show, or undefined for a valid value.
import { formatNumber } from '../formatText';

const REQUIRED_MESSAGE = 'This is required.';

export function validateText(text, { isRequired, minLength, maxLength }) {
  const { length } = [...text.trim()];
  if (length === 0) {
    return isRequired ? REQUIRED_MESSAGE : undefined;
  }
  if (length < minLength) {
    return `Use at least ${minLength} characters.`;
  }
  return length > maxLength ? `Use at most ${formatNumber(maxLength)} characters.` : undefined;
}

export function validateNumber(value, { isRequired, isInteger, minimum, maximum }) {
  if (value == null) {
    return isRequired ? REQUIRED_MESSAGE : undefined;
  }
  if (isInteger && !Number.isInteger(value)) {
    return 'Enter a whole number.';
  }
  if (Number.isNaN(value)) {
    return 'Enter a number, with a point for decimals, such as 2.5.';
  }
  if (value < minimum) {
    return `Enter ${formatNumber(minimum)} or more.`;
  }
  return value > maximum ? `Enter ${formatNumber(maximum)} or less.` : undefined;
}

export function validateChoice(value, { isRequired, maxItems }) {
  if (!Array.isArray(value)) {
    return isRequired && value == null ? 'Choose one.' : undefined;
  }
  if (isRequired && value.length === 0) {
    return 'Choose at least one.';
  }
  return value.length > maxItems ? `Choose at most ${maxItems}.` : undefined;
}
