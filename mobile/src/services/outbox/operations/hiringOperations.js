export const HIRING_OPERATIONS = {};
