const SUGGESTED_SPECIALTIES = [
  'Hot tubs',
  'Snow removal',
  'Septic',
  'Gated-community registration',
  'Township local contact',
];

const findSpecialty = (specialties, text) =>
  specialties.find((specialty) => specialty.toLowerCase() === text.toLowerCase());

/** The suggestions, in the co-host's own letter case where it differs, then their own entries. */
export function listSpecialtyOptions(specialties) {
  const suggestions = SUGGESTED_SPECIALTIES.map((text) => findSpecialty(specialties, text) ?? text);
  return [...new Set([...suggestions, ...specialties])].map((value) => ({ value, label: value }));
}

/** Ignores blank text and a repeated entry. */
export function addSpecialty(specialties, typedText) {
  const text = typedText.trim().replace(/\s+/g, ' ');
  if (text === '' || findSpecialty(specialties, text)) {
    return specialties;
  }
  return [...specialties, findSpecialty(SUGGESTED_SPECIALTIES, text) ?? text];
}
