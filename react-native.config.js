module.exports = {
  dependencies: {
    // iOS signs in through the browser, so Google's library stays out of that build.
    'react-native-nitro-google-signin': { platforms: { ios: null } },
  },
};
