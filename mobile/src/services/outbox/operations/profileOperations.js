export const PROFILE_OPERATIONS = {};
