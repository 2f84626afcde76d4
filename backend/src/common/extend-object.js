/**
 * Adds `fields` to `object`, for mappers that run once for each row of a list. In Node 20,
 * `{ ...object, field }` is many times slower.
 */
export const extendObject = (object, fields) => Object.assign(object, fields);
