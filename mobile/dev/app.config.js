const {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  extra,
} = require('../app.config');

// Expo Go needs no icons or config plugins, whose paths are relative to the parent directory.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  extra: { ...extra, apiPort: process.env.PORT ?? 3000 },
};
