export const HIRING_ROUTES = [];
