module.exports = {
  dependencies: {
    '@react-native-firebase/crashlytics': {
      platforms: {
        // The library's build phase fails without GoogleService-Info.plist.
        // ios/scripts/configure-firebase.sh replaces it.
        ios: {scriptPhases: []},
      },
    },
  },
};
