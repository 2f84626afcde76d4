const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Babel inlines the app config into the web bundle, but Metro's cache key omits it, so a repeated
// build would keep the previous EXPO_PUBLIC_API_URL.
const { version, extra } = getConfig(__dirname, { skipPlugins: true }).exp;
config.cacheVersion = JSON.stringify({ version, extra });

module.exports = config;
