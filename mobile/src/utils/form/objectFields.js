export const pickFields = (source, fields) =>
  Object.fromEntries(fields.map((field) => [field, source[field]]));

/** The fields of `values` that differ from `initialValues`, compared by content. */
export function pickChanges(initialValues, values) {
  const isChanged = (field) =>
    JSON.stringify(values[field]) !== JSON.stringify(initialValues[field]);
  return pickFields(values, Object.keys(values).filter(isChanged));
}
