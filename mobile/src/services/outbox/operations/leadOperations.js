export const LEAD_OPERATIONS = {};
