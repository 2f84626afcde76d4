export const PROPERTY_ROUTES = [];
