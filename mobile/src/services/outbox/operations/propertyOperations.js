export const PROPERTY_OPERATIONS = {};
