// Chromium maps these hosts to free loopback ports. The web build contains the API origin, so
// constant origins let every worker share one build and keep Metro's cache valid between runs.
export const API_ORIGIN = 'http://api.pinekey.localhost';
export const WEB_ORIGIN = 'http://app.pinekey.localhost';
