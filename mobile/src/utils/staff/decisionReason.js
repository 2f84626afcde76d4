// The rules of the reason form, whose values are `{ preset, note }`.
import { DecisionLimits } from '../../generated/api-limits';

const CUSTOM_PRESET = 'Something else';
const SEPARATOR = ' ';

export const buildDefaultReasonValues = ({ isPresetRequired }) => ({
  preset: isPresetRequired ? null : CUSTOM_PRESET,
  note: '',
});

export const listPresetOptions = ({ presets, isPresetRequired }) =>
  Object.keys(presets)
    .concat(isPresetRequired ? [] : CUSTOM_PRESET)
    .map((label) => ({ value: label, label }));

/** The preset's text and the note share the server's limit on `reason`. */
export const getNoteLimits = (presetText) => ({
  maxLength: DecisionLimits.reason.maxLength - (presetText ? (presetText + SEPARATOR).length : 0),
});

export const composeReason = (presetText, note) =>
  [presetText, note.trim()].filter(Boolean).join(SEPARATOR) || undefined;
