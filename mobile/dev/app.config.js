const { expo: sharedConfig } = require('../app.json');

// Expo Go needs no icons or config plugins, and brings its own Google Maps key.
module.exports = {
  ...sharedConfig,
  extra: {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    apiPort: process.env.PORT ?? 3000,
    webUrl: process.env.EXPO_PUBLIC_WEB_URL,
    hasGoogleMapsKey: true,
  },
};
