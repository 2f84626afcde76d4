export const DISCOVERY_ROUTES = [];
