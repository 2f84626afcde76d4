export const DISCOVERY_OPERATIONS = {};
