module.exports = {
  dependencies: {
    // Only Android signs in with Google. That needs no config plugin, whereas the iOS pods do.
    'react-native-nitro-google-signin': { platforms: { ios: null } },
  },
};
