/** A DTO instance has every declared field; those absent from the request are undefined. */
export const omitUndefined = (object) =>
  Object.fromEntries(Object.entries(object).filter(([, value]) => value !== undefined));
